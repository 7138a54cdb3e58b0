import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { buildTagUri, getFailureReason, type Zone } from '@tidystamp/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NfcAvailability, NfcWriteStatus } from '../../device/nfcWriter';
import { useCallable } from '../queries/useCallable';
import { useDependencies } from '../useDependencies';

const AVAILABILITY_QUERY_KEY = ['nfcAvailability'];

/** Undefined until the phone has answered. */
export function useNfcAvailability(): NfcAvailability | undefined {
  const { nfcWriter } = useDependencies().deviceAdapters;
  const { data, isError } = useQuery({
    queryKey: AVAILABILITY_QUERY_KEY,
    queryFn: () => nfcWriter.getAvailability(),
    networkMode: 'always',
    meta: { persistence: 'none' },
  });
  return isError ? 'unsupported' : data;
}

/** Android's quick settings turn NFC on and off while the app stays in the foreground. */
export function useLiveNfcAvailability(): NfcAvailability | undefined {
  const { nfcWriter } = useDependencies().deviceAdapters;
  const queryClient = useQueryClient();
  useEffect(
    () =>
      nfcWriter.subscribeToAvailability(
        () => void queryClient.invalidateQueries({ queryKey: AVAILABILITY_QUERY_KEY }),
      ),
    [nfcWriter, queryClient],
  );
  return useNfcAvailability();
}

/** `stale_code` means that the zone's code was regenerated, so the written tag does not count. */
export type TagWriteStatus = NfcWriteStatus | 'stale_code';

interface TagWrite {
  status: TagWriteStatus;
  restartWrite: () => void;
  isRecording: boolean;
  hasRecordFailed: boolean;
  retryRecord: () => void;
}

/** Waits for a tag while in view, writes the zone's URI to it and records that on the server. */
export function useTagWrite({ id: zoneId, tagToken, tokenVersion }: Zone): TagWrite {
  const { t } = useTranslation('manager');
  const { nfcWriter } = useDependencies().deviceAdapters;
  const {
    mutate: recordWrite,
    reset: resetRecord,
    isPending,
    error,
  } = useCallable('recordNfcWrite');
  const [status, setStatus] = useState<NfcWriteStatus>('waiting');
  const isWaiting = useIsFocused() && status === 'waiting';

  useEffect(() => {
    if (!isWaiting) return undefined;
    const abortController = new AbortController();
    const { signal } = abortController;

    async function writeTag(): Promise<void> {
      const result = await nfcWriter.writeUri(buildTagUri(tagToken), {
        signal,
        getStatusMessage: (writeStatus) => t(`tags.statuses.${writeStatus}.title`),
      });
      // A write can complete just after the screen closes, and is recorded then too.
      if (result === 'written') recordWrite({ zoneId, tokenVersion });
      if (signal.aborted) return;

      setStatus(result);
      if (result === 'cancelled') return;
      await notificationAsync(
        result === 'written' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
      );
    }

    void writeTag();
    return () => abortController.abort();
  }, [isWaiting, nfcWriter, recordWrite, t, tagToken, tokenVersion, zoneId]);

  return {
    status: getFailureReason(error) === 'token_version_changed' ? 'stale_code' : status,
    restartWrite: () => {
      resetRecord();
      setStatus('waiting');
    },
    isRecording: isPending,
    hasRecordFailed: error !== null,
    retryRecord: () => recordWrite({ zoneId, tokenVersion }),
  };
}
