import { formatDateTime, formatSlotWindow, type Scan } from '@tidystamp/domain';
import { listScanMarkers, type ScanMarker } from '@tidystamp/domain/scanMarkers';
import {
  Column,
  Icon,
  radii,
  Row,
  Sheet,
  spacing,
  Text,
  TONES,
  useLanguage,
  usePalette,
  type DisclosureProps,
  type Tone,
} from '@tidystamp/ui';
import { uniq } from 'es-toolkit/array';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCompletedSlots, useIsRapidScan } from '../../hooks/resources/useScans';
import { useSiteLookup } from '../../hooks/resources/useSiteLookup';
import { useIsOffline } from '../../hooks/useConnection';
import { getMethodKey } from './scanMethods';
import { useMarkerLabel } from './useMarkerLabel';

const MARKER_ICONS: Record<ScanMarker['type'], LucideIcon> = {
  clock_ahead: Clock,
  clock_behind: Clock,
  rapid_scans: Timer,
  late_upload: CloudUpload,
};

export interface ScanSelection {
  scan: Scan;
  /** Whether the scans known to the list put this one in a rapid-scan window. */
  isRapid: boolean;
  timeZone: string;
}

interface CalloutProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

function Callout({ icon, tone, title, message }: CalloutProps): ReactNode {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  return (
    <View accessible style={[styles.callout, { backgroundColor: palette[background] }]}>
      <Icon icon={icon} color={foreground} size={22} />
      <Column grow>
        <Text variant="strong" color={tone === 'neutral' ? 'text' : foreground}>
          {title}
        </Text>
        <Text variant="caption" color="text">
          {message}
        </Text>
      </Column>
    </View>
  );
}

function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible gap="lg" align="flex-start" style={styles.detailRow}>
      <Text color="textSecondary" style={styles.detailLabel}>
        {label}
      </Text>
      <Text variant="medium" align="right" style={styles.detailValue}>
        {value}
      </Text>
    </Row>
  );
}

/** The cleanings that `scan` completed, or why it did not count. */
function useScanOutcome(scan: Scan, timeZone: string): CalloutProps {
  const { t } = useTranslation(['manager', 'common']);
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { data: slots, failureReason } = useCompletedSlots(scan);

  function describeSlots(): string {
    if (!slots) {
      return t(isOffline || failureReason ? 'scans.cleaningUnavailable' : 'scans.cleaningLoading');
    }
    if (slots.length === 0) return t('scans.extraCleaning');
    return uniq(slots.map((slot) => formatSlotWindow(slot, timeZone, 'full', language)))
      .map((window) => t('scans.completedCleaning', { window }))
      .join('\n');
  }

  if (scan.rejectReason) {
    return {
      icon: Ban,
      tone: 'missed',
      title: t(`common:rejectReasons.${scan.rejectReason}`),
      message: t(`scans.rejections.${scan.rejectReason}`),
    };
  }
  return { icon: CircleCheck, tone: 'done', title: t('scans.counted'), message: describeSlots() };
}

export function ScanSheet({
  scan,
  isRapid,
  timeZone,
  ...disclosure
}: ScanSelection & DisclosureProps): ReactNode {
  const { t } = useTranslation('manager');
  const language = useLanguage();
  const getMarkerLabel = useMarkerLabel();
  const outcome = useScanOutcome(scan, timeZone);
  const markers = listScanMarkers(scan, useIsRapidScan(scan).data ?? isRapid);
  const { siteName } = useSiteLookup()(scan.siteId);
  const formatInstant = (instant: Date): string => formatDateTime(instant, timeZone, language);

  return (
    <Sheet {...disclosure} title={scan.zoneName ?? t('scans.unknownZone')}>
      <ScrollView contentContainerStyle={styles.content}>
        <Callout {...outcome} />
        <View>
          <DetailRow label={t('scans.member')} value={scan.memberName} />
          {siteName !== undefined && <DetailRow label={t('shell.site')} value={siteName} />}
          <DetailRow label={t('scans.scannedAt')} value={formatInstant(scan.scannedAt)} />
          <DetailRow label={t('scans.receivedAt')} value={formatInstant(scan.receivedAt)} />
          <DetailRow
            label={t('scans.method')}
            value={t(`scans.methodNames.${getMethodKey(scan)}`)}
          />
        </View>
        {markers.map((marker) => (
          <Callout
            key={marker.type}
            icon={MARKER_ICONS[marker.type]}
            tone="neutral"
            title={getMarkerLabel(marker)}
            message={t(`scans.markerDetails.${marker.type}`)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  callout: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  detailRow: { paddingVertical: spacing.sm },
  detailLabel: { maxWidth: '40%' },
  detailValue: { flex: 1 },
});
