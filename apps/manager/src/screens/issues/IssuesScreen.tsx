import { FilterChip } from '@tidystamp/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ManagerScreen } from '../../components/ManagerScreen';
import { useSites } from '../../hooks/resources/useRecords';
import { IssueList } from './IssueList';

export function IssuesScreen(): ReactNode {
  const { t } = useTranslation('manager');
  const sites = useSites().data ?? [];
  const [selectedSiteId, setSelectedSiteId] = useState<string | null>(null);
  // The selected site can be archived or unassigned while this screen stays mounted.
  const siteId = sites.some((site) => site.id === selectedSiteId) ? selectedSiteId : null;

  return (
    <ManagerScreen title={t('shell.entries.Issues')} navigationButton="menu">
      <IssueList
        location={{ siteId, zoneId: null }}
        siteFilter={
          <FilterChip
            title={t('shell.site')}
            allLabel={t('shell.allSites')}
            options={sites.map((site) => ({ value: site.id, label: site.name }))}
            value={siteId}
            onChange={setSelectedSiteId}
          />
        }
        onClearFilters={siteId ? () => setSelectedSiteId(null) : undefined}
      />
    </ManagerScreen>
  );
}
