import { getFirstName, type Member } from '@tidystamp/domain';
import Unlink from 'lucide-react-native/icons/unlink';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { useDestructiveAction } from '../../hooks/useDestructiveAction';

const ACTION_ICONS = { revoke: Unlink, disable: UserX };

interface EndAccessRowProps {
  action: keyof typeof ACTION_ICONS;
  member: Member;
  onConfirm: () => Promise<void>;
}

export function EndAccessRow({ action, member, onConfirm }: EndAccessRowProps): ReactNode {
  const { t } = useTranslation('manager');
  const firstName = getFirstName(member.name);
  const { label, ...actionProps } = useDestructiveAction({
    label: t(`team.${action}.title`),
    title: t(`team.${action}.question`, { firstName }),
    message: t(`team.${action}.consequence`, { firstName }),
    onConfirm,
  });

  return (
    <ActionRow
      icon={ACTION_ICONS[action]}
      tone="missed"
      title={label}
      subtitle={t(`team.${action}.subtitle`, { firstName })}
      {...actionProps}
    />
  );
}
