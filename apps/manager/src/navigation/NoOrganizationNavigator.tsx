import { NavigationRoot } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useRemovalClaim } from '../hooks/account/useSession';
import { AccessRemovedScreen } from '../screens/auth/AccessRemovedScreen';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { CreateOrganizationScreen } from '../screens/auth/CreateOrganizationScreen';
import { DeleteAuthAccountScreen } from '../screens/auth/DeleteAuthAccountScreen';
import { AuthStack } from './authStack';

/** For a signed-in account without a user record: a removed supervisor or an unfinished sign-up. */
export function NoOrganizationNavigator(): ReactNode {
  const claimQuery = useRemovalClaim();
  const wasRemoved = claimQuery.data;
  if (wasRemoved === undefined) return <AccountLoadingScreen query={claimQuery} />;
  return (
    <NavigationRoot>
      <AuthStack.Navigator screenOptions={{ headerShown: false }}>
        {wasRemoved && <AuthStack.Screen name="AccessRemoved" component={AccessRemovedScreen} />}
        <AuthStack.Screen name="CreateOrganization" component={CreateOrganizationScreen} />
        <AuthStack.Screen name="DeleteAuthAccount" component={DeleteAuthAccountScreen} />
      </AuthStack.Navigator>
    </NavigationRoot>
  );
}
