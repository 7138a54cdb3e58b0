import {
  AccountQueryProvider,
  getDeviceLanguage,
  reportError,
  startDeviceStateTracking,
} from '@tidystamp/client';
import { AppShell, createI18n } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useOpenedInvite } from './hooks/account/useOpenedInvite';
import { useAuthAccount, useAuthSubscription } from './hooks/account/useSession';
import { usePushTokenRelease } from './hooks/device/usePushToken';
import { useSharedFileCleanup } from './hooks/documents/useSharedFileCleanup';
import { DependenciesContext, type Dependencies } from './hooks/useDependencies';
import { managerAreas } from './i18n/managerAreas';
import { JoinNavigator } from './navigation/JoinNavigator';
import { SignedInRoot } from './navigation/SignedInRoot';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';

startDeviceStateTracking();
const i18n = createI18n('manager', managerAreas, getDeviceLanguage());

/** The opened invite outlives a change of account, which remounts the navigators. */
function RootNavigator({ authUid }: { authUid: string | null }): ReactNode {
  const { openedInvite, dismissInvite } = useOpenedInvite();

  function renderNavigator(): ReactNode {
    if (openedInvite) return <JoinNavigator openedInvite={openedInvite} onClose={dismissInvite} />;
    return authUid ? <SignedInRoot authUid={authUid} /> : <SignedOutNavigator />;
  }

  return <AccountQueryProvider accountId={authUid}>{renderNavigator()}</AccountQueryProvider>;
}

function SessionRoot(): ReactNode {
  useAuthSubscription();
  const authAccount = useAuthAccount();
  const authUid = authAccount && authAccount.uid;
  usePushTokenRelease(authUid);
  useSharedFileCleanup(authUid);

  return (
    <AppShell i18n={i18n} isReady={authUid !== undefined} onError={reportError}>
      <RootNavigator authUid={authUid ?? null} />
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
