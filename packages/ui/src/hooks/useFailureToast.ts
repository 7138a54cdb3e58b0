import { useFailureMessage } from '../i18n/useFailureMessage';
import { useToast } from '../overlays/ToastProvider';

/** Reports the failure of an action that has no form to show it in. */
export function useFailureToast(): (error: unknown) => void {
  const showToast = useToast();
  const getFailureMessage = useFailureMessage();
  return (error) => showToast(getFailureMessage(error));
}
