import type { Member, MemberStatus } from '@tidystamp/domain';
import { Avatar, StatusBadge, type Tone } from '@tidystamp/ui';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardHeader } from '../../components/CardHeader';

const STATUS_BADGES: Record<MemberStatus, { icon: LucideIcon; tone: Tone }> = {
  invited: { icon: Clock, tone: 'due' },
  active: { icon: CircleCheck, tone: 'done' },
  disabled: { icon: Ban, tone: 'neutral' },
};

interface MemberSummaryProps {
  member: Member;
  caption: string;
  avatarSize?: 'regular' | 'large';
}

export function MemberSummary({ member, caption, avatarSize }: MemberSummaryProps): ReactNode {
  const { t } = useTranslation('manager');
  const { name, status } = member;
  return (
    <CardHeader
      leading={<Avatar name={name} size={avatarSize} />}
      title={name}
      subtitle={caption}
      badge={<StatusBadge {...STATUS_BADGES[status]} label={t(`team.statuses.${status}`)} />}
    />
  );
}
