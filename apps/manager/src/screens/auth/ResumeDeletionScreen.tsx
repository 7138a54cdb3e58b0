import { Button } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteAccountForm } from '../../components/DeleteAccountForm';
import { useSignOut } from '../../hooks/account/useSession';
import { BrandedScreen } from './BrandedScreen';

export function ResumeDeletionScreen(): ReactNode {
  const { t } = useTranslation('manager');
  const signOut = useSignOut();
  return (
    <BrandedScreen
      title={t('settings.deletion.resumeTitle')}
      subtitle={t('settings.deletion.resumeMessage')}
    >
      <DeleteAccountForm />
      <Button variant="text" label={t('auth.signOut')} onPress={signOut} />
    </BrandedScreen>
  );
}
