import { Card, IconTile, Text } from '@tidystamp/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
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
      <Card>
        <IconTile icon={TriangleAlert} tone="missed" />
        <Text>{t('settings.deletion.accountOnly', { email })}</Text>
      </Card>
      <DeleteAccountForm />
    </AuthFormScreen>
  );
}
