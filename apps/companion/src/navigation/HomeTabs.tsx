import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useContinuousTagReading } from '../hooks/useNfc';
import { useDraftRestoration } from '../hooks/useReportForm';
import { useAutomaticUploads } from '../hooks/useUploads';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabParams } from './routeParams';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

/** Stays mounted under every other screen while a member is signed in. */
export function HomeTabs(): ReactNode {
  useAutomaticUploads();
  useContinuousTagReading();
  useDraftRestoration();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
