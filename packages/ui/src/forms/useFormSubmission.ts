import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

export interface FormSubmission {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** What `onValid` last threw, or null. */
  error: unknown;
}

/** Validates the form and calls `onValid` once at a time, so that a double tap submits once. */
export function useFormSubmission<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onValid: (values: Values) => Promise<unknown>,
): FormSubmission {
  const isRunning = useRef(false);
  const [error, setError] = useState<unknown>(null);

  async function submitForm(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setError(null);
    try {
      await form.handleSubmit((values) => onValid(values))();
    } catch (submissionError) {
      setError(submissionError);
    } finally {
      isRunning.current = false;
    }
  }

  return { submitForm, isSubmitting: form.formState.isSubmitting, error };
}
