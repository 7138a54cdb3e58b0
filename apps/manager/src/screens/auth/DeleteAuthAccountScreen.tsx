import { Text } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountForm } from '../../components/DeleteAccountForm';
import { useAuthAccount } from '../../hooks/account/useSession';
import { AuthFormScreen } from './AuthFormScreen';

/** Deletes an account that belongs to no organization. */
export function DeleteAuthAccountScreen(): ReactNode {
  const { t } = useTranslation('manager');
  const email = useAuthAccount()?.email;
  return (
    <AuthFormScreen title={t('settings.deletion.title')}>
      <Text color="textSecondary">{t('settings.deletion.accountOnly', { email })}</Text>
      <DeleteAccountForm />
    </AuthFormScreen>
  );
}
