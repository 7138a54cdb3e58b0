import { ScrollContent, spacing, type FormSubmission } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useOnlineAction } from '../hooks/useConnection';
import { ManagerScreen } from './ManagerScreen';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps {
  title: string;
  submitLabel: string;
  submission: FormSubmission;
  children: ReactNode;
}

/** Scrolling fields above a fixed footer that holds the failure and the submit button. */
export function FormScreen({
  title,
  submitLabel,
  submission,
  children,
}: FormScreenProps): ReactNode {
  const requireOnline = useOnlineAction();
  return (
    <ManagerScreen
      title={title}
      navigationButton="close"
      footer={
        <SubmitButton
          label={submitLabel}
          submission={submission}
          {...requireOnline(submission.submitForm)}
        />
      }
    >
      <ScrollContent style={{ gap: spacing.lg }}>{children}</ScrollContent>
    </ManagerScreen>
  );
}
