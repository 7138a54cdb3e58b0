import { useNavigation } from '@react-navigation/native';
import { useHasConnection } from '@tidystamp/client';
import { getLocalDate } from '@tidystamp/domain';
import {
  Button,
  EmptyState,
  ErrorState,
  Notice,
  Screen,
  ScreenHeader,
  Skeleton,
  useCurrentTime,
  useTimeFormatters,
  useToast,
} from '@tidystamp/ui';
import { groupBy, orderBy } from 'es-toolkit/array';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import History from 'lucide-react-native/icons/history';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { SectionedList, type Section } from '../../components/SectionedList';
import {
  useItemCount,
  useUnsentCount,
  useUploadQueue,
  useUploadState,
} from '../../hooks/useUploads';
import { useZoneDirectory } from '../../hooks/useZoneDirectory';
import type { StackNavigation } from '../../navigation/routeParams';
import { HistoryRow, type HistoryEntry } from './HistoryRow';

/** Items by day in their site's time zone, newest first. */
function useHistorySections(): Section<HistoryEntry>[] {
  const { formatDayLabel } = useTimeFormatters();
  const { findItemZone, defaultTimeZone } = useZoneDirectory();
  const now = useCurrentTime();
  // This tab stays mounted, and regrouping a long history must not delay a scan's confirmation.
  const items = useDeferredValue(useUploadState((state) => state.items));

  const entriesByDate = useMemo(() => {
    const entries = orderBy(items, ['createdAtMs'], ['desc']).map((item) => {
      const zone = findItemZone(item);
      return { item, zone, timeZone: zone?.timeZone ?? defaultTimeZone };
    });
    return groupBy(entries, ({ item, timeZone }) =>
      getLocalDate(new Date(item.createdAtMs), timeZone),
    );
  }, [items, findItemZone, defaultTimeZone]);

  return Object.entries(entriesByDate).map(([localDate, entries]) => {
    const today = getLocalDate(now, entries[0]?.timeZone ?? defaultTimeZone);
    return { key: localDate, title: formatDayLabel(localDate, today), items: entries };
  });
}

function EmptyHistory(): ReactNode {
  const { t } = useTranslation('companion');
  const navigation = useNavigation<StackNavigation>();
  const queue = useUploadQueue();
  const loadStatus = useUploadState((state) => state.loadStatus);

  if (loadStatus === 'loading') return <Skeleton variant="rows" />;
  if (loadStatus === 'failed') {
    return <ErrorState message={t('history.loadFailed')} onRetry={queue.sendWaitingItems} />;
  }
  return (
    <EmptyState
      icon={History}
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={{
        icon: ScanLine,
        label: t('today.scanZone'),
        onPress: () => navigation.navigate('Scanner'),
      }}
    />
  );
}

function SendButton(): ReactNode {
  const { t } = useTranslation('companion');
  const queue = useUploadQueue();
  const hasConnection = useHasConnection();
  const showToast = useToast();
  const waitingCount = useItemCount('waiting');
  const isRetrying = useUploadState((state) => state.isRetrying);
  const isSending = hasConnection && waitingCount > 0 && !isRetrying;

  return (
    <Button
      icon={CloudUpload}
      label={isSending ? t('history.sending', { count: waitingCount }) : t('history.sendNow')}
      isLoading={isSending}
      isDimmed={!hasConnection}
      onPress={hasConnection ? queue.sendUnsentItems : () => showToast(t('history.offlineToast'))}
    />
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation('companion');
  const queue = useUploadQueue();
  const sections = useHistorySections();
  const unsentCount = useUnsentCount();
  const unreadableCount = useUploadState((state) => state.unreadableCount);

  const banners = (
    <>
      <ConnectionBanner />
      {unreadableCount > 0 && (
        <Notice variant="banner" message={t('history.unreadable', { count: unreadableCount })} />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('history.title')} />} banner={banners}>
      <SectionedList
        sections={sections}
        getItemKey={(entry) => entry.item.id}
        renderRow={(entry) => <HistoryRow {...entry} />}
        onRefresh={queue.sendUnsentItems}
        emptyState={<EmptyHistory />}
        action={unsentCount > 0 && <SendButton />}
      />
    </Screen>
  );
}
