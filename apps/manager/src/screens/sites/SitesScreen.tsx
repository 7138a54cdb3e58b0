import {
  Card,
  EmptyState,
  FloatingButton,
  IconTile,
  List,
  RowContent,
  ScrollContent,
} from '@tidystamp/ui';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from '../../components/ManagerScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { useAccount } from '../../hooks/useAccount';
import { useOnlineAction } from '../../hooks/useConnection';
import { useSites } from '../../hooks/useRecords';
import type { DrawerEntryProps } from '../../navigation/routeParams';

export function SitesScreen({ navigation }: DrawerEntryProps<'Sites'>): ReactNode {
  const { t } = useTranslation('manager');
  const { isManager } = useAccount();
  const requireOnline = useOnlineAction();
  const sitesQuery = useSites();
  const addSiteAction = {
    label: t('sites.addSite'),
    icon: Plus,
    ...requireOnline(() => navigation.navigate('SiteForm', {})),
  };

  function renderBody(): ReactNode {
    const sites = sitesQuery.data;
    if (!sites) return <QueryFallback queries={[sitesQuery]} />;
    if (sites.length === 0) {
      return (
        <ScrollContent>
          <EmptyState
            icon={Building2}
            title={t('sites.emptyTitle')}
            message={t('sites.emptyMessage')}
            action={isManager ? addSiteAction : undefined}
          />
        </ScrollContent>
      );
    }
    return (
      <>
        <List
          data={sites}
          keyExtractor={(site) => site.id}
          renderItem={({ item: site }) => (
            <Card onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}>
              <RowContent leading={<IconTile icon={Building2} />} title={site.name} />
            </Card>
          )}
          onRefresh={sitesQuery.refetch}
          hasFloatingButton={isManager}
        />
        {isManager && <FloatingButton {...addSiteAction} />}
      </>
    );
  }

  return (
    <ManagerScreen title={t('shell.entries.Sites')} navigationButton="menu">
      {renderBody()}
    </ManagerScreen>
  );
}
