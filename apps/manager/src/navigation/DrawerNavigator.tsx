import { createDrawerNavigator } from '@react-navigation/drawer';
import { usePalette } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePushTokenRegistration } from '../hooks/device/usePushToken';
import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { IssuesScreen } from '../screens/issues/IssuesScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SitesScreen } from '../screens/sites/SitesScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { DrawerContent } from './DrawerContent';
import type { DrawerParams } from './routeParams';
import { usePushTapNavigation } from './usePushTapNavigation';

const MAX_DRAWER_WIDTH = 304;

const Drawer = createDrawerNavigator<DrawerParams>();

export function DrawerNavigator(): ReactNode {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  usePushTokenRegistration();
  usePushTapNavigation();

  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: Math.min(MAX_DRAWER_WIDTH, width * 0.85) },
        overlayColor: palette.backdrop,
      }}
    >
      <Drawer.Screen name="Sites" component={SitesScreen} />
      <Drawer.Screen name="Alerts" component={AlertsScreen} />
      <Drawer.Screen name="Issues" component={IssuesScreen} />
      <Drawer.Screen name="Team" component={TeamScreen} />
      <Drawer.Screen name="Reports" component={ReportsScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}
