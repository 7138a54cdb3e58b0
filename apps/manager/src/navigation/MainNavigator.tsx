import { usePalette } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePushTokenRegistration } from '../hooks/usePushToken';
import { DrawerContent } from './DrawerContent';
import { Drawer, Stack } from './navigators';
import { accountRoutes } from './routes/accountRoutes';
import { issueRoutes } from './routes/issueRoutes';
import { reportRoutes } from './routes/reportRoutes';
import { scheduleRoutes } from './routes/scheduleRoutes';
import { siteRoutes } from './routes/siteRoutes';
import { teamRoutes } from './routes/teamRoutes';
import { usePushTapNavigation } from './usePushTapNavigation';

const MAX_DRAWER_WIDTH = 304;

function DrawerNavigator(): ReactNode {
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
      {siteRoutes.drawer}
      {scheduleRoutes.drawer}
      {issueRoutes.drawer}
      {teamRoutes.drawer}
      {reportRoutes.drawer}
      {accountRoutes.drawer}
    </Drawer.Navigator>
  );
}

export function MainNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={DrawerNavigator} />
      {siteRoutes.stack}
      {scheduleRoutes.stack}
      {issueRoutes.stack}
      {teamRoutes.stack}
      {reportRoutes.stack}
      {accountRoutes.stack}
    </Stack.Navigator>
  );
}
