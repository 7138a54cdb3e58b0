import { getDeviceLanguage, reportError } from '@tidystamp/client';
import { AppShell, createI18n, Logo } from '@tidystamp/ui';
import type { ReactNode } from 'react';

const i18n = createI18n('companion', {}, getDeviceLanguage());

export function App(): ReactNode {
  return (
    <AppShell i18n={i18n} isReady onError={reportError}>
      <Logo size={72} />
    </AppShell>
  );
}
