import { useQuery } from '@tanstack/react-query';
import { useToast } from '@tidystamp/ui';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { NfcAvailability } from '../device/deviceAdapters';
import { playHaptic } from '../device/haptics';
import { useDependencies } from './useDependencies';
import { useScanRecorder } from './useScanRecorder';

export function useNfcAvailability(): NfcAvailability | undefined {
  const { nfcReader } = useDependencies().deviceAdapters;
  return useQuery({
    queryKey: ['nfcAvailability'],
    queryFn: () => nfcReader.getAvailability(),
    networkMode: 'always',
    meta: { persistence: 'none' },
  }).data;
}

export function useTagRecorder(): (payload: string) => Promise<void> {
  const { t } = useTranslation('companion');
  const recordScan = useScanRecorder();
  const showToast = useToast();
  return async (payload) => {
    if (await recordScan(payload, 'nfc')) return;
    playHaptic('Error');
    showToast(t('scanner.foreignTag'));
  };
}

/** On a phone that delivers tags without a prompt, records them on every screen. */
export function useContinuousTagReading(): void {
  const { nfcReader } = useDependencies().deviceAdapters;
  const availability = useNfcAvailability();
  const recordTag = useEffectEvent(useTagRecorder());

  useEffect(() => {
    if (nfcReader.mode !== 'continuous' || availability !== 'enabled') return;
    return nfcReader.subscribeToTags((payload) => void recordTag(payload));
  }, [nfcReader, availability]);
}
