import { NavigationRoot } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AuthStack } from './authStack';

export function SignedOutNavigator(): ReactNode {
  return (
    <NavigationRoot>
      <AuthStack.Navigator screenOptions={{ headerShown: false }}>
        <AuthStack.Screen name="SignIn" component={SignInScreen} />
        <AuthStack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <AuthStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </AuthStack.Navigator>
    </NavigationRoot>
  );
}
