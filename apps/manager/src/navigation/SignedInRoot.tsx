import { NavigationRoot, useToast } from '@tidystamp/ui';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserContext } from '../hooks/account/useAccount';
import { useRecordBeforeDeletion } from '../hooks/account/useAccountDeletion';
import { useCacheScope } from '../hooks/account/useCacheScope';
import { useUserRecord } from '../hooks/account/useUserRecord';
import { useFirestoreReconnection } from '../hooks/queries/useFirestoreReconnection';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { ResumeDeletionScreen } from '../screens/auth/ResumeDeletionScreen';
import { MainNavigator } from './MainNavigator';
import { NoOrganizationNavigator } from './NoOrganizationNavigator';

export function SignedInRoot({ authUid }: { authUid: string }): ReactNode {
  const { t, i18n } = useTranslation('manager');
  const showToast = useToast();
  const userQuery = useUserRecord(authUid);
  const user = useRecordBeforeDeletion(userQuery.data);
  const { isCacheOutOfScope } = useCacheScope(user);
  const hasLostSite = isCacheOutOfScope && user !== null;
  const language = user?.language;

  useFirestoreReconnection();

  useLayoutEffect(() => {
    if (language && language !== i18n.language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => {
    if (hasLostSite) showToast(t('supervisors.sitesChanged'));
  }, [hasLostSite, showToast, t]);

  // A cached null is out of date after an invite was accepted.
  const hasNoUserRecord = user === null && userQuery.isFetchedAfterMount;
  if (isCacheOutOfScope) return <AccountLoadingScreen query={userQuery} />;
  if (hasNoUserRecord) return <NoOrganizationNavigator />;
  if (!user) return <AccountLoadingScreen query={userQuery} />;
  if ('deletionStartedAt' in user) return <ResumeDeletionScreen />;
  return (
    <UserContext value={user}>
      <NavigationRoot>
        <MainNavigator />
      </NavigationRoot>
    </UserContext>
  );
}
