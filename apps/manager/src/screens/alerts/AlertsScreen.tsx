import { Chip, FilterChip, IconButton, useDisclosure } from '@tidystamp/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../components/FilterBar';
import { ManagerScreen } from '../../components/ManagerScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { useAccount } from '../../hooks/account/useAccount';
import { useAlertReadMarker, useAlerts, useOpenAlertCount } from '../../hooks/resources/useAlerts';
import { useSitesIncludingArchived } from '../../hooks/resources/useRecords';
import { useOnlineAction } from '../../hooks/useConnection';
import type { DrawerEntryProps } from '../../navigation/routeParams';
import type { AlertStatus } from '../../services/alerts';
import { AcknowledgeAllSheet } from './AcknowledgeAllSheet';
import { AcknowledgeSheet } from './AcknowledgeSheet';
import { AlertList } from './AlertList';
import type { Alert } from './alertRows';
import { AlertsEmptyState } from './AlertsEmptyState';

export function AlertsScreen({ route }: DrawerEntryProps<'Alerts'>): ReactNode {
  const { t } = useTranslation('manager');
  const { isManager } = useAccount();
  const requireOnline = useOnlineAction();
  const sitesQuery = useSitesIncludingArchived();
  const sites = sitesQuery.data;
  const [status, setStatus] = useState<AlertStatus>('open');
  const [siteId, setSiteId] = useState(route.params?.siteId ?? null);
  const site = sites?.find(({ id }) => id === siteId);

  // A tapped push navigates here again while the screen is still mounted.
  useEffect(() => {
    setStatus('open');
    setSiteId(route.params?.siteId ?? null);
  }, [route.params]);

  const alerts = useAlerts({ status, siteId });
  const slots = alerts.query.data;
  const openCount = useOpenAlertCount(siteId);
  useAlertReadMarker({ status, siteId });

  const acknowledgeSheet = useDisclosure();
  const acknowledgeAllSheet = useDisclosure();
  const [selectedAlert, setSelectedAlert] = useState<Alert | null>(null);

  const siteOptions = (sites ?? [])
    .filter(
      ({ id, archived }) => !archived || id === siteId || slots?.some((slot) => slot.siteId === id),
    )
    .map(({ id, name, archived }) => ({
      value: id,
      label: archived ? t('alerts.deletedSite', { siteName: name }) : name,
    }));

  function openAcknowledgeSheet(alert: Alert): void {
    setSelectedAlert(alert);
    acknowledgeSheet.onOpen();
  }

  function renderBody(): ReactNode {
    if (!slots || !sites) return <QueryFallback queries={[alerts.query, sitesQuery]} />;
    if (slots.length === 0) {
      return (
        <AlertsEmptyState status={status} site={site} onClearFilters={() => setSiteId(null)} />
      );
    }
    return (
      <AlertList
        key={`${status} ${siteId}`}
        alerts={alerts}
        sites={sites}
        onAcknowledge={openAcknowledgeSheet}
      />
    );
  }

  const canAcknowledgeAll = isManager && status === 'open' && Boolean(slots?.length);
  return (
    <ManagerScreen
      title={t('shell.entries.Alerts')}
      navigationButton="menu"
      actions={
        canAcknowledgeAll && (
          <IconButton
            icon={CheckCheck}
            label={t('alerts.acknowledgeAll')}
            {...requireOnline(acknowledgeAllSheet.onOpen)}
          />
        )
      }
    >
      <FilterBar>
        <Chip
          label={openCount ? t('alerts.openWithCount', { count: openCount }) : t('alerts.open')}
          isSelected={status === 'open'}
          onPress={() => setStatus('open')}
        />
        <Chip
          label={t('alerts.acknowledgedFilter')}
          isSelected={status === 'acknowledged'}
          onPress={() => setStatus('acknowledged')}
        />
        <FilterChip
          title={t('shell.site')}
          allLabel={t('shell.allSites')}
          options={siteOptions}
          value={siteId}
          onChange={setSiteId}
        />
      </FilterBar>
      {renderBody()}
      {selectedAlert && (
        <AcknowledgeSheet
          {...acknowledgeSheet}
          slot={selectedAlert.slot}
          site={selectedAlert.site}
        />
      )}
      <AcknowledgeAllSheet {...acknowledgeAllSheet} site={site} />
    </ManagerScreen>
  );
}
