import { requestSchemas, type CallableRequest } from '@tidystamp/domain';
import {
  useDiscardGuard,
  useFormSubmission,
  useSchemaForm,
  useToast,
  type FormSubmission,
} from '@tidystamp/ui';
import { useEffect } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount';
import { useCallable } from '../../hooks/queries/useCallable';

/** Every screen is unmounted, without a question, when a supervisor loses any of their sites. */
const draftNotesByKey = new Map<string, string>();

interface ResolutionForm {
  control: Control<CallableRequest<'resolveIssue'>>;
  submission: FormSubmission;
}

/** A note that was neither sent nor discarded returns when the issue is opened again. */
export function useResolutionForm(issueId: string, isOpen: boolean): ResolutionForm {
  const { t } = useTranslation('manager');
  const showToast = useToast();
  const resolveIssue = useCallable('resolveIssue');
  const draftKey = `${useAccount().user.id}:${issueId}`;
  const deleteDraft = (): boolean => draftNotesByKey.delete(draftKey);

  const form = useSchemaForm(requestSchemas.resolveIssue, () => ({ issueId, resolutionNote: '' }));
  const { control, formState, setValue, subscribe } = form;
  const { disableGuard } = useDiscardGuard(formState.isDirty && isOpen, deleteDraft);

  useEffect(() => {
    setValue('resolutionNote', draftNotesByKey.get(draftKey) ?? '', { shouldDirty: true });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => draftNotesByKey.set(draftKey, values.resolutionNote ?? ''),
    });
  }, [draftKey, setValue, subscribe]);

  const submission = useFormSubmission(form, async (request) => {
    await resolveIssue.mutateAsync(request);
    deleteDraft();
    disableGuard();
    showToast(t('issues.resolvedToast'));
  });
  return { control, submission };
}
