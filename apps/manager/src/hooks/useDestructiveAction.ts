import { useMutation } from '@tanstack/react-query';
import { useConfirmation, useFailureToast } from '@tidystamp/ui';
import { useOnlineAction, type OnlineActionProps } from './useConnection';

interface DestructiveActionOptions {
  /** The label of the control and of the dialog's confirm button. */
  label: string;
  title: string;
  message: string;
  onConfirm: () => Promise<unknown>;
}

export interface DestructiveActionProps extends OnlineActionProps {
  label: string;
  isLoading: boolean;
}

/** Props for a button or menu entry that asks first, needs a connection, and reports a failure. */
export function useDestructiveAction({
  label,
  onConfirm,
  ...dialogTexts
}: DestructiveActionOptions): DestructiveActionProps {
  const requireOnline = useOnlineAction();
  const requestConfirmation = useConfirmation();
  const showFailureToast = useFailureToast();
  const mutation = useMutation({ mutationFn: onConfirm, onError: showFailureToast });

  async function confirmAction(): Promise<void> {
    const options = { ...dialogTexts, confirmLabel: label, isDestructive: true };
    if (!mutation.isPending && (await requestConfirmation(options))) mutation.mutate();
  }

  return { label, isLoading: mutation.isPending, ...requireOnline(confirmAction) };
}
