import { getFailureReason, type FailureReason } from '@tidystamp/domain';
import {
  Button,
  FailureNotice,
  Notice,
  type ButtonProps,
  type FormSubmission,
} from '@tidystamp/ui';
import type { ReactNode } from 'react';

interface SubmitButtonProps extends Partial<ButtonProps> {
  label: string;
  submission: FormSubmission;
  /** Replaces the default sentence of a reason that means something else in this form. */
  failureMessages?: Partial<Record<FailureReason, string>>;
}

/** A form's submit button, under the failure of its last attempt. */
export function SubmitButton({
  submission,
  failureMessages,
  ...buttonProps
}: SubmitButtonProps): ReactNode {
  const { error, isSubmitting, submitForm } = submission;
  const failureMessage = error ? failureMessages?.[getFailureReason(error)] : undefined;
  return (
    <>
      {failureMessage ? <Notice message={failureMessage} /> : <FailureNotice error={error} />}
      <Button isLoading={isSubmitting} onPress={submitForm} {...buttonProps} />
    </>
  );
}
