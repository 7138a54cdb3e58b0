import { NavigationRoot } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { JoinScreen, type JoinScreenProps } from '../screens/auth/JoinScreen';
import { AuthStack } from './authStack';

export function JoinNavigator(props: JoinScreenProps): ReactNode {
  return (
    <NavigationRoot>
      <AuthStack.Navigator screenOptions={{ headerShown: false }}>
        <AuthStack.Screen name="Join">{() => <JoinScreen {...props} />}</AuthStack.Screen>
        <AuthStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </AuthStack.Navigator>
    </NavigationRoot>
  );
}
