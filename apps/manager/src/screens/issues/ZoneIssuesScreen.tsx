import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from '../../components/ManagerScreen';
import { useZone } from '../../hooks/resources/useRecords';
import type { StackScreenProps } from '../../navigation/routeParams';
import { IssueList } from './IssueList';

export function ZoneIssuesScreen({ route }: StackScreenProps<'ZoneIssues'>): ReactNode {
  const { t } = useTranslation('manager');
  const { siteId, zoneId } = route.params;
  const zone = useZone(siteId, zoneId).data;
  return (
    <ManagerScreen
      title={zone ? t('issues.zoneIssues', { name: zone.name }) : t('shell.entries.Issues')}
      navigationButton="back"
    >
      <IssueList location={{ siteId, zoneId }} />
    </ManagerScreen>
  );
}
