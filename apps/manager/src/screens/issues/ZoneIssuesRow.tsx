import { useNavigation } from '@react-navigation/native';
import type { Zone } from '@tidystamp/domain';
import { IconTile, ListRow, Notice, RowGroup } from '@tidystamp/ui';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIssues, useOpenIssueCount } from '../../hooks/resources/useIssues';

/** Renders nothing while the zone has no open issue. */
export function ZoneIssuesRow({ zone }: { zone: Zone }): ReactNode {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const location = { siteId: zone.siteId, zoneId: zone.id };
  const openCount = useOpenIssueCount(location);
  const { query } = useIssues(location, 'open');

  if (!openCount) return query.failureReason && <Notice message={t('issues.zoneLoadFailed')} />;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={MessageSquareWarning} tone="due" />}
        title={t('issues.openIssues', { count: openCount })}
        hasChevron
        onPress={() => navigation.navigate('ZoneIssues', location)}
      />
    </RowGroup>
  );
}
