import { formatTime, getLocalDate, type Issue } from '@tidystamp/domain';
import {
  Card,
  IconTile,
  Row,
  RowContent,
  StatusBadge,
  Text,
  useLanguage,
  useTimeFormatters,
  ZONE_TYPE_ICONS,
} from '@tidystamp/ui';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface IssueCardProps {
  issue: Issue;
  siteName: string | undefined;
  timeZone: string;
  now: Date;
  onPress: () => void;
}

export function IssueCard({ issue, siteName, timeZone, now, onPress }: IssueCardProps): ReactNode {
  const { t } = useTranslation('manager');
  const language = useLanguage();
  const { formatDayLabel } = useTimeFormatters();
  const today = getLocalDate(now, timeZone);
  const createdDate = getLocalDate(issue.createdAt, timeZone);
  const timeLabel =
    createdDate === today
      ? formatTime(issue.createdAt, timeZone, language)
      : formatDayLabel(createdDate, today);
  const photoCount = issue.photoKeys.length;

  return (
    <Card onPress={onPress}>
      <RowContent
        leading={<IconTile icon={ZONE_TYPE_ICONS[issue.zoneType]} />}
        title={issue.zoneName}
        subtitle={siteName}
        hasChevron
      />
      <Text numberOfLines={3}>{issue.text}</Text>
      <Row gap="sm" justify="space-between">
        <Text variant="caption">{`${issue.memberName} · ${timeLabel}`}</Text>
        {photoCount > 0 && (
          <StatusBadge
            icon={ImageIcon}
            tone="neutral"
            label={t('issues.photoCount', { count: photoCount })}
          />
        )}
      </Row>
    </Card>
  );
}
