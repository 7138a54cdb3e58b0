import { Button, Notice } from '@tidystamp/ui';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthAccount } from '../../hooks/account/useSession';
import type { AuthScreenProps } from '../../navigation/authStack';
import { AccountExitButtons } from './AccountExitButtons';
import { BrandedScreen } from './BrandedScreen';

export function AccessRemovedScreen({ navigation }: AuthScreenProps<'AccessRemoved'>): ReactNode {
  const { t } = useTranslation('manager');
  const email = useAuthAccount()?.email;
  return (
    <BrandedScreen title={t('auth.removed.title')} subtitle={t('auth.removed.message', { email })}>
      <Notice tone="primary" icon={MailOpen} message={t('auth.removed.rejoinHint')} />
      <Button
        variant="secondary"
        label={t('auth.removed.createOrganization')}
        onPress={() => navigation.navigate('CreateOrganization')}
      />
      <AccountExitButtons onDelete={() => navigation.navigate('DeleteAuthAccount')} />
    </BrandedScreen>
  );
}
