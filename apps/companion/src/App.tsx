import {
  AccountQueryProvider,
  getDeviceLanguage,
  reportError,
  startDeviceStateTracking,
} from '@tidystamp/client';
import { AppShell, createI18n } from '@tidystamp/ui';
import { useLayoutEffect, type ReactNode } from 'react';
import type { Dependencies } from './dependencies';
import { DependenciesContext } from './hooks/useDependencies';
import { useSessionMemberId } from './hooks/useSession';
import { companionAreas } from './i18n/companionAreas';
import { RootNavigator } from './navigation/RootNavigator';
import { useSessionStore } from './store/sessionStore';

startDeviceStateTracking();
const i18n = createI18n('companion', companionAreas, getDeviceLanguage());

function SessionRoot(): ReactNode {
  const memberId = useSessionMemberId();
  const language = useSessionStore((state) => state.language);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language ?? getDeviceLanguage());
  }, [language]);

  return (
    <AppShell i18n={i18n} isReady={memberId !== undefined} onError={reportError}>
      <AccountQueryProvider accountId={memberId ?? null}>
        <RootNavigator memberId={memberId ?? null} />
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
