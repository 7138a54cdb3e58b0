import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { IssueDetailScreen } from '../screens/issues/IssueDetailScreen';
import { PhotoViewerScreen } from '../screens/issues/viewer/PhotoViewerScreen';
import { ZoneIssuesScreen } from '../screens/issues/ZoneIssuesScreen';
import { PrintLabelsScreen } from '../screens/labels/PrintLabelsScreen';
import { MemberScansScreen } from '../screens/log/MemberScansScreen';
import { ClosedDatesScreen } from '../screens/schedules/ClosedDatesScreen';
import { ScheduleFormScreen } from '../screens/schedules/ScheduleFormScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { PasswordFormScreen } from '../screens/settings/PasswordFormScreen';
import { ProfileFormScreen } from '../screens/settings/ProfileFormScreen';
import { SiteDetailScreen } from '../screens/sites/SiteDetailScreen';
import { SiteFormScreen } from '../screens/sites/SiteFormScreen';
import { SupervisorFormScreen } from '../screens/supervisors/SupervisorFormScreen';
import { SupervisorsScreen } from '../screens/supervisors/SupervisorsScreen';
import { WriteNfcTagScreen } from '../screens/tags/WriteNfcTagScreen';
import { MemberDetailScreen } from '../screens/team/MemberDetailScreen';
import { MemberFormScreen } from '../screens/team/MemberFormScreen';
import { ZoneDetailScreen } from '../screens/zones/ZoneDetailScreen';
import { ZoneFormScreen } from '../screens/zones/ZoneFormScreen';
import { ZoneListFormScreen } from '../screens/zones/ZoneListFormScreen';
import { DrawerNavigator } from './DrawerNavigator';
import type { StackParams } from './routeParams';

const Stack = createNativeStackNavigator<StackParams>();

export function MainNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Main" component={DrawerNavigator} />
      <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
      <Stack.Screen name="ZoneDetail" component={ZoneDetailScreen} />
      <Stack.Screen name="PrintLabels" component={PrintLabelsScreen} />
      <Stack.Screen name="ZoneIssues" component={ZoneIssuesScreen} />
      <Stack.Screen name="IssueDetail" component={IssueDetailScreen} />
      <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
      <Stack.Screen name="MemberScans" component={MemberScansScreen} />
      <Stack.Screen name="Supervisors" component={SupervisorsScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        // The iOS back gesture would take the swipe to the previous photo.
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      {/* Not native modals: on iOS those would cover the sheets, dialogs and toasts. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="SiteForm" component={SiteFormScreen} />
        <Stack.Screen name="ClosedDates" component={ClosedDatesScreen} />
        <Stack.Screen name="ZoneForm" component={ZoneFormScreen} />
        <Stack.Screen name="ZoneListForm" component={ZoneListFormScreen} />
        <Stack.Screen name="WriteNfcTag" component={WriteNfcTagScreen} />
        <Stack.Screen name="ScheduleForm" component={ScheduleFormScreen} />
        <Stack.Screen name="MemberForm" component={MemberFormScreen} />
        <Stack.Screen name="SupervisorForm" component={SupervisorFormScreen} />
        <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
        <Stack.Screen name="PasswordForm" component={PasswordFormScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
