import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { PasswordFormScreen } from '../../screens/settings/PasswordFormScreen';
import { ProfileFormScreen } from '../../screens/settings/ProfileFormScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SupervisorFormScreen } from '../../screens/supervisors/SupervisorFormScreen';
import { SupervisorsScreen } from '../../screens/supervisors/SupervisorsScreen';
import { Drawer, FORM_OPTIONS, Stack } from '../navigators';

export const accountRoutes = {
  drawer: <Drawer.Screen name="Settings" component={SettingsScreen} />,
  stack: (
    <>
      <Stack.Screen name="ProfileForm" component={ProfileFormScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="PasswordForm" component={PasswordFormScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="Supervisors" component={SupervisorsScreen} />
      <Stack.Screen name="SupervisorForm" component={SupervisorFormScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} options={FORM_OPTIONS} />
    </>
  ),
};
