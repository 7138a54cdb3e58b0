import { useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NavigationRoot, useToast } from '@tidystamp/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenedLinks } from '../hooks/useOpenedLinks';
import { MemberIdContext } from '../hooks/useSession';
import { ReportProblemScreen } from '../screens/reports/ReportProblemScreen';
import { ScannerScreen } from '../screens/scanning/ScannerScreen';
import { ScanResultScreen } from '../screens/scanning/ScanResultScreen';
import { LinkScannerScreen } from '../screens/signIn/LinkScannerScreen';
import { WelcomeScreen } from '../screens/signIn/WelcomeScreen';
import { HomeTabs } from './HomeTabs';
import type { StackParams } from './routeParams';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator({ memberId }: { memberId: string | null }): ReactNode {
  const { t } = useTranslation('companion');
  const navigationRef = useNavigationContainerRef<StackParams>();
  const showToast = useToast();
  const [isReady, setIsReady] = useState(false);

  useOpenedLinks({
    isEnabled: isReady,
    onTagLink: () =>
      memberId === null ? showToast(t('signIn.signInFirst')) : navigationRef.navigate('Scanner'),
  });

  return (
    <MemberIdContext value={memberId}>
      <NavigationRoot<StackParams> ref={navigationRef} onReady={() => setIsReady(true)}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'slide_from_bottom' }}>
          {memberId === null ? (
            <>
              <Stack.Screen name="Welcome" component={WelcomeScreen} />
              <Stack.Screen name="LinkScanner" component={LinkScannerScreen} />
            </>
          ) : (
            <>
              <Stack.Screen name="Home" component={HomeTabs} />
              <Stack.Screen name="Scanner" component={ScannerScreen} />
              <Stack.Screen
                name="ScanResult"
                component={ScanResultScreen}
                options={{ animation: 'none' }}
              />
              <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
            </>
          )}
        </Stack.Navigator>
      </NavigationRoot>
    </MemberIdContext>
  );
}
