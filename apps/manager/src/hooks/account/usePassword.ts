import { useLanguage } from '@tidystamp/ui';
import { changePassword, requestPasswordReset } from '../../services/authentication';
import { useDependencies } from '../useDependencies';

export function useRequestPasswordReset(): (email: string) => Promise<void> {
  const { auth } = useDependencies().firebaseClient;
  const language = useLanguage();
  return (email) => requestPasswordReset(auth, email, language);
}

export function useChangePassword(): (
  currentPassword: string,
  newPassword: string,
) => Promise<void> {
  const { auth } = useDependencies().firebaseClient;
  return (currentPassword, newPassword) => changePassword(auth, currentPassword, newPassword);
}
