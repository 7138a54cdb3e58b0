import { formatDateTime, type Issue } from '@tidystamp/domain';
import {
  Avatar,
  Card,
  IconTile,
  Row,
  RowContent,
  StatusBadge,
  Text,
  useLanguage,
  ZONE_TYPE_ICONS,
} from '@tidystamp/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSiteLookup } from '../../hooks/resources/useSiteLookup';

const STATUS_STYLES = {
  open: { icon: CircleAlert, tone: 'due' },
  resolved: { icon: CircleCheck, tone: 'done' },
} as const;

/** The report's card, followed by the resolution's when there is one. */
export function IssueSummary({ issue }: { issue: Issue }): ReactNode {
  const { t } = useTranslation('manager');
  const language = useLanguage();
  const { siteName, timeZone } = useSiteLookup()(issue.siteId);
  return (
    <>
      <Card>
        <Row>
          <StatusBadge
            {...STATUS_STYLES[issue.status]}
            label={t(`issues.statuses.${issue.status}`)}
          />
        </Row>
        <Text variant="large" selectable>
          {issue.text}
        </Text>
        <RowContent
          leading={<IconTile icon={ZONE_TYPE_ICONS[issue.zoneType]} />}
          title={issue.zoneName}
          subtitle={siteName}
        />
        <RowContent
          leading={<Avatar name={issue.memberName} />}
          title={issue.memberName}
          subtitle={formatDateTime(issue.createdAt, timeZone, language)}
        />
      </Card>
      {issue.resolvedAt && (
        <Card>
          <RowContent
            leading={<IconTile {...STATUS_STYLES.resolved} />}
            title={t('issues.resolvedBy', { name: issue.resolvedByName })}
            subtitle={formatDateTime(issue.resolvedAt, timeZone, language)}
          />
          {Boolean(issue.resolutionNote) && <Text selectable>{issue.resolutionNote}</Text>}
        </Card>
      )}
    </>
  );
}
