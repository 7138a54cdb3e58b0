import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { Text } from '@tidystamp/ui';
import { changePassword } from '../../services/authentication';
import { renderScreen } from '../../testSupport/renderScreen';
import { fillField, pressButton } from '../../testSupport/userActions';
import { PasswordFormScreen } from './PasswordFormScreen';

jest.mock('../../services/authentication');

const Stack = createNativeStackNavigator();
const routes = [{ name: 'Sites' }, { name: 'Settings' }, { name: 'PasswordForm' }];

function RouteName({ route }) {
  return <Text>{route.name}</Text>;
}

function FormStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Sites" component={RouteName} />
      <Stack.Screen name="Settings" component={RouteName} />
      <Stack.Screen name="PasswordForm" component={PasswordFormScreen} />
    </Stack.Navigator>
  );
}

async function submitPasswords() {
  renderScreen(FormStack, { params: { state: { routes } } });
  await fillField('Current password', 'old password');
  await fillField('New password', 'new password');
  await pressButton('Save password');
}

beforeEach(() => jest.useFakeTimers());

test('returns to the previous screen after saving', async () => {
  changePassword.mockResolvedValue();

  await submitPasswords();

  expect(screen.getByText('Settings')).toBeOnTheScreen();
});

test('names a wrong current password', async () => {
  changePassword.mockRejectedValue({ code: 'auth/invalid-credential' });

  await submitPasswords();

  expect(screen.getByText("That password isn't right.")).toBeOnTheScreen();
});

test('a save that finishes after the form was closed closes no other screen', async () => {
  let resolveSave;
  changePassword.mockReturnValue(new Promise((resolve) => (resolveSave = resolve)));
  await submitPasswords();
  await pressButton('Close');
  await pressButton('Discard');

  await act(async () => resolveSave());

  expect(screen.getByText('Settings')).toBeOnTheScreen();
});
