import { getFailureReason } from '@tidystamp/domain';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates an error from a callable, Auth or Firestore. */
export function useFailureMessage(): (error: unknown) => string {
  const { t } = useTranslation('common');
  return (error) => t(`failures.${getFailureReason(error)}`);
}
