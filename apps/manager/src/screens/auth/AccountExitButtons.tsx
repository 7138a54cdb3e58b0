import { Button, Column } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/account/useSession';

export function AccountExitButtons({ onDelete }: { onDelete: () => void }): ReactNode {
  const { t } = useTranslation('manager');
  const signOut = useSignOut();
  return (
    <Column>
      <Button variant="text" label={t('auth.signOut')} onPress={signOut} />
      <Button variant="destructiveText" label={t('settings.deletion.title')} onPress={onDelete} />
    </Column>
  );
}
