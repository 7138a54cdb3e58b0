import { useNavigation } from '@react-navigation/native';
import { reportError } from '@tidystamp/client';
import { requestSchemas } from '@tidystamp/domain';
import {
  useDiscardGuard,
  useFormSubmission,
  useSchemaForm,
  type FormSubmission,
} from '@tidystamp/ui';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { StackNavigation, StackParams } from '../navigation/routeParams';
import { readDraft, removeDraft, writeDraft, type ReportDraft } from '../services/reportDrafts';
import { useDependencies } from './useDependencies';
import { useMemberId } from './useSession';
import { useUploadQueue, useUploadState } from './useUploads';
import { useZoneDirectory } from './useZoneDirectory';

const reportSchema = requestSchemas.submitIssue.pick(['issueId', 'zoneId', 'text', 'photos']);

interface ReportForm {
  form: UseFormReturn<ReportDraft>;
  submission: FormSubmission;
  saveDraft: () => Promise<void>;
}

/** The state of the report form, which is stored as a draft until it is queued or discarded. */
export function useReportForm(
  { zoneId: initialZoneId = '', draft }: StackParams['ReportProblem'],
  onQueued: () => void,
): ReportForm {
  const memberId = useMemberId();
  const queue = useUploadQueue();
  const { zones } = useZoneDirectory();
  const { photoStore } = useDependencies().deviceAdapters;
  const form = useSchemaForm(
    reportSchema,
    () => draft ?? { issueId: randomUUID(), zoneId: initialZoneId, text: '', photos: [] },
  );
  const [issueId, zoneId, text, photos] = useWatch({
    control: form.control,
    name: ['issueId', 'zoneId', 'text', 'photos'],
  });
  const hasContent = text !== '' || photos.length > 0;

  useEffect(() => {
    writeDraft(memberId, { issueId, zoneId, text, photos }).catch(reportError);
  }, [memberId, issueId, zoneId, text, photos]);

  function discardDraft(): void {
    removeDraft(memberId)
      .then(() => Promise.all(photos.map((name) => photoStore.deletePhoto(name))))
      .catch(reportError);
  }

  const navigation = useNavigation<StackNavigation>();
  const { disableGuard } = useDiscardGuard(hasContent, discardDraft);
  // An empty form closes without a question.
  useEffect(() => (hasContent ? undefined : navigation.addListener('beforeRemove', discardDraft)));

  const submission = useFormSubmission(form, async (values) => {
    const zone = zones.find(({ id }) => id === values.zoneId);
    if (!zone) return form.setError('zoneId', { message: 'id_invalid' });
    await queue.addIssue({ id: issueId, zone, text: values.text, photoNames: values.photos });
    await removeDraft(memberId).catch(reportError);
    disableGuard();
    onQueued();
  });

  return { form, submission, saveDraft: () => writeDraft(memberId, form.getValues()) };
}

/** Reopens the report that was being written when the app was killed. */
export function useDraftRestoration(): void {
  const navigation = useNavigation<StackNavigation>();
  const memberId = useMemberId();
  const { store } = useUploadQueue();
  const isQueueLoaded = useUploadState((state) => state.loadStatus === 'loaded');

  useEffect(() => {
    async function restoreDraft(): Promise<void> {
      const draft = await readDraft(memberId);
      // The app can be killed between queueing a report and removing its draft.
      const isQueued = store.getState().items.some((item) => item.id === draft?.issueId);
      if (isQueued) await removeDraft(memberId);
      else if (draft) navigation.navigate('ReportProblem', { draft });
    }
    if (isQueueLoaded) restoreDraft().catch(reportError);
  }, [isQueueLoaded, memberId, navigation, store]);
}
