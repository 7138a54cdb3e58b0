import {
  AccountQueryProvider,
  getDeviceLanguage,
  reportError,
  startDeviceStateTracking,
} from '@tidystamp/client';
import { AppShell, createI18n } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { DependenciesContext, type Dependencies } from './hooks/useDependencies';
import { useAuthAccount, useAuthSubscription } from './hooks/useSession';
import { managerAreas } from './i18n/managerAreas';
import { SignedInRoot } from './navigation/SignedInRoot';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';

startDeviceStateTracking();
const i18n = createI18n('manager', managerAreas, getDeviceLanguage());

function SessionRoot(): ReactNode {
  useAuthSubscription();
  const authAccount = useAuthAccount();
  const authUid = authAccount && authAccount.uid;
  return (
    <AppShell i18n={i18n} isReady={authUid !== undefined} onError={reportError}>
      <AccountQueryProvider accountId={authUid ?? null}>
        {authUid ? <SignedInRoot authUid={authUid} /> : <SignedOutNavigator />}
      </AccountQueryProvider>
    </AppShell>
  );
}

export function App(dependencies: Dependencies): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <SessionRoot />
    </DependenciesContext>
  );
}
