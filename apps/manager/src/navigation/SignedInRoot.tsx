import { NavigationRoot, Screen } from '@tidystamp/ui';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../components/QueryFallback';
import { UserContext } from '../hooks/useAccount';
import { useUserRecord } from '../hooks/useUserRecord';
import { MainNavigator } from './MainNavigator';

export function SignedInRoot({ authUid }: { authUid: string }): ReactNode {
  const { i18n } = useTranslation();
  const userQuery = useUserRecord(authUid);
  const user = userQuery.data;
  const language = user?.language;

  useLayoutEffect(() => {
    if (language && language !== i18n.language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  if (!user) {
    return (
      <Screen>
        <QueryFallback queries={[userQuery]} />
      </Screen>
    );
  }
  return (
    <UserContext value={user}>
      <NavigationRoot>
        <MainNavigator />
      </NavigationRoot>
    </UserContext>
  );
}
