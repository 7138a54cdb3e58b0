import { getLocalDate, matchesSearch } from '@tidystamp/domain';
import {
  EmptyState,
  FloatingButton,
  IconButton,
  List,
  NoResultsState,
  ScrollContent,
  SearchInput,
  useCurrentTime,
} from '@tidystamp/ui';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from '../../components/ManagerScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { useAccount } from '../../hooks/account/useAccount';
import { useSites } from '../../hooks/resources/useRecords';
import { useRefreshSiteCounts } from '../../hooks/resources/useSiteCounts';
import { useOnlineAction } from '../../hooks/useConnection';
import type { DrawerEntryProps } from '../../navigation/routeParams';
import { SiteCard } from './SiteCard';
import { SummaryCard } from './SummaryCard';

/** Each mounted card runs ten queries, so few are mounted outside the view. */
const DRAW_DISTANCE = 120;

export function SitesScreen({ navigation }: DrawerEntryProps<'Sites'>): ReactNode {
  const { t } = useTranslation('manager');
  const { isManager } = useAccount();
  const requireOnline = useOnlineAction();
  const now = useCurrentTime();
  const sitesQuery = useSites();
  const refreshCounts = useRefreshSiteCounts();
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const sites = sitesQuery.data;
  const hasSites = Boolean(sites?.length);
  const isSearching = hasSites && searchQuery !== null;
  const addSiteAction = {
    label: t('sites.addSite'),
    icon: Plus,
    ...requireOnline(() => {
      setSearchQuery(null);
      navigation.navigate('SiteForm', {});
    }),
  };

  function renderBody(): ReactNode {
    if (!sites) return <QueryFallback queries={[sitesQuery]} />;
    if (!hasSites) {
      return (
        <ScrollContent>
          <EmptyState
            icon={Building2}
            title={t(isManager ? 'sites.emptyTitle' : 'sites.unassignedTitle')}
            message={t(isManager ? 'sites.emptyMessage' : 'sites.unassignedMessage')}
            action={isManager ? addSiteAction : undefined}
          />
        </ScrollContent>
      );
    }
    return (
      <>
        <List
          data={
            searchQuery
              ? sites.filter(({ name, address }) =>
                  matchesSearch(`${name} ${address ?? ''}`, searchQuery),
                )
              : sites
          }
          drawDistance={DRAW_DISTANCE}
          keyExtractor={(site) => site.id}
          renderItem={({ item: site }) => (
            <SiteCard site={site} today={getLocalDate(now, site.timeZone)} />
          )}
          ListHeaderComponent={isSearching ? null : <SummaryCard sites={sites} now={now} />}
          ListEmptyComponent={<NoResultsState onClearFilters={() => setSearchQuery(null)} />}
          maintainVisibleContentPosition={{ disabled: true }}
          onRefresh={() => Promise.all([sitesQuery.refetch(), refreshCounts()])}
          hasFloatingButton={isManager}
        />
        {isManager && <FloatingButton {...addSiteAction} />}
      </>
    );
  }

  return (
    <ManagerScreen
      title={t('shell.entries.Sites')}
      navigationButton="menu"
      actions={
        hasSites && (
          <IconButton
            icon={isSearching ? X : Search}
            label={t(isSearching ? 'sites.closeSearch' : 'sites.search')}
            onPress={() => setSearchQuery(isSearching ? null : '')}
          />
        )
      }
      headerContent={
        isSearching && (
          <SearchInput
            autoFocus
            label={t('sites.search')}
            value={searchQuery}
            onChange={setSearchQuery}
          />
        )
      }
    >
      {renderBody()}
    </ManagerScreen>
  );
}
