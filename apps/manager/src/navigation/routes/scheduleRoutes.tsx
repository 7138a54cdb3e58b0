import { AlertsScreen } from '../../screens/alerts/AlertsScreen';
import { ClosedDatesScreen } from '../../screens/schedules/ClosedDatesScreen';
import { ScheduleFormScreen } from '../../screens/schedules/ScheduleFormScreen';
import { WriteNfcTagScreen } from '../../screens/tags/WriteNfcTagScreen';
import { Drawer, FORM_OPTIONS, Stack } from '../navigators';

export const scheduleRoutes = {
  drawer: <Drawer.Screen name="Alerts" component={AlertsScreen} />,
  stack: (
    <Stack.Group screenOptions={FORM_OPTIONS}>
      <Stack.Screen name="ScheduleForm" component={ScheduleFormScreen} />
      <Stack.Screen name="ClosedDates" component={ClosedDatesScreen} />
      <Stack.Screen name="WriteNfcTag" component={WriteNfcTagScreen} />
    </Stack.Group>
  ),
};
