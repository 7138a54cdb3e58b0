import { Button, Screen, spacing, Text, useCurrentTime } from '@tidystamp/ui';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import ScanLine from 'lucide-react-native/icons/scan-line';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { playHaptic } from '../../device/haptics';
import { useAssignmentsRefresh } from '../../hooks/useAssignments';
import { useSiteAgenda } from '../../hooks/useSiteAgenda';
import { useUploadState } from '../../hooks/useUploads';
import { useZoneDirectory } from '../../hooks/useZoneDirectory';
import type { StackScreenProps } from '../../navigation/routeParams';
import { NextZoneCard } from './NextZoneCard';
import { ResultSummary } from './ResultSummary';
import { ScanOutcome } from './ScanOutcome';

export function ScanResultScreen({ navigation, route }: StackScreenProps<'ScanResult'>): ReactNode {
  const { scanId, isDuplicate } = route.params;
  const { t } = useTranslation(['companion', 'common']);
  const now = useCurrentTime();
  const agenda = useSiteAgenda(now);
  const { findItemZone } = useZoneDirectory();
  const refreshAssignments = useAssignmentsRefresh();
  const scan = useUploadState(({ items }) => items.find((item) => item.id === scanId));

  const zone = scan ? findItemZone(scan) : null;
  const isAccepted = scan?.status === 'waiting' || scan?.status === 'sent';
  const areAssignmentsOutdated = zone ? scan?.status === 'rejected' : scan?.status === 'sent';
  const nextEntry = agenda?.entries.find(
    (entry) => entry.group === 'due' && entry.zone.id !== zone?.id,
  );

  useEffect(() => playHaptic(isAccepted ? 'Success' : 'Error'), [isAccepted]);

  useEffect(() => {
    if (areAssignmentsOutdated) void refreshAssignments();
  }, [areAssignmentsOutdated, refreshAssignments]);

  const footer = (
    <>
      <Button
        size="large"
        icon={ScanLine}
        label={t(isAccepted ? 'result.scanNext' : 'result.scanAgain')}
        onPress={() => navigation.replace('Scanner')}
      />
      {zone && (
        <Button
          variant="secondary"
          icon={MessageSquareWarning}
          label={t('result.reportProblem')}
          // `pop` returns to a report that an NFC tag interrupted, so that only one draft exists.
          onPress={() => navigation.navigate('ReportProblem', { zoneId: zone.id }, { pop: true })}
        />
      )}
      <Button variant="text" label={t('common:actions.done')} onPress={navigation.goBack} />
    </>
  );

  return (
    <Screen variant="plain" footer={footer}>
      <ScrollView contentContainerStyle={styles.content}>
        {scan ? (
          <ScanOutcome scan={scan} zone={zone} isDuplicate={isDuplicate} />
        ) : (
          <ResultSummary icon={X} tone="missed" title={t('result.notSaved')}>
            <Text variant="large" align="center">
              {t('result.notSavedMessage')}
            </Text>
          </ResultSummary>
        )}
        {isAccepted && zone && nextEntry?.zone.siteId === zone.siteId && (
          <NextZoneCard entry={nextEntry} timeZone={zone.timeZone} now={now} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingBottom: 0 },
});
