import type { UseQueryResult } from '@tanstack/react-query';
import { Button, Screen, ScreenHeader } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { useSignOut } from '../../hooks/account/useSession';

/** The loading, offline and error states of a signed-in account, each with a way to sign out. */
export function AccountLoadingScreen({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation('manager');
  const signOut = useSignOut();
  const signOutButton = <Button variant="text" label={t('auth.signOut')} onPress={signOut} />;
  return (
    <Screen header={<ScreenHeader title="Tidystamp" actions={signOutButton} />}>
      <QueryFallback queries={[query]} />
    </Screen>
  );
}
