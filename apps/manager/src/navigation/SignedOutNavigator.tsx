import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NavigationRoot } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { SignInScreen } from '../screens/auth/SignInScreen';

const Stack = createNativeStackNavigator<{ SignIn: undefined }>();

export function SignedOutNavigator(): ReactNode {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
