import { Tabs } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from '../../components/ManagerScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useSite } from '../../hooks/resources/useRecords';
import type { SiteTab, StackScreenProps } from '../../navigation/routeParams';
import { LogTab } from '../log/LogTab';
import { SchedulesTab } from '../schedules/SchedulesTab';
import { ZonesTab } from '../zones/ZonesTab';
import { SiteMenu } from './SiteMenu';

const SITE_TABS: SiteTab[] = ['zones', 'log', 'schedules'];

export function SiteDetailScreen({ navigation, route }: StackScreenProps<'SiteDetail'>): ReactNode {
  const { t } = useTranslation('manager');
  const { siteId, tab: selectedTab = 'zones' } = route.params;
  const siteQuery = useSite(siteId);
  const site = siteQuery.data;

  if (!site || site.archived) {
    return (
      <UnavailableScreen
        title={site?.name ?? t('shell.site')}
        navigationButton="back"
        queries={[siteQuery]}
      />
    );
  }
  return (
    <ManagerScreen
      title={site.name}
      navigationButton="back"
      actions={<SiteMenu site={site} />}
      headerContent={
        <Tabs
          tabs={SITE_TABS.map((value) => ({ value, label: t(`sites.tabs.${value}`) }))}
          value={selectedTab}
          onChange={(tab) => navigation.setParams({ tab })}
        />
      }
    >
      {selectedTab === 'zones' && <ZonesTab site={site} />}
      {selectedTab === 'log' && <LogTab site={site} />}
      {selectedTab === 'schedules' && <SchedulesTab site={site} />}
    </ManagerScreen>
  );
}
