import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { useDisclosure } from '../hooks/useDisclosure';
import { renderWithUi } from '../testSupport/renderWithUi';
import { useConfirmation } from './ConfirmProvider';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';
import { useToast } from './ToastProvider';

function SheetExample() {
  const sheet = useDisclosure();
  return (
    <SheetHost>
      <Button label="Open" onPress={sheet.onOpen} />
      <Sheet {...sheet} title="Zones">
        <Text>Lobby</Text>
      </Sheet>
    </SheetHost>
  );
}

function DialogExample({ onAnswer = jest.fn() }) {
  const requestConfirmation = useConfirmation();
  const options = { title: 'Delete?', message: 'Lobby', confirmLabel: 'Delete' };
  return <Button label="Open" onPress={() => requestConfirmation(options).then(onAnswer)} />;
}

function ToastExample() {
  const showToast = useToast();
  return <Button label="Open" onPress={() => showToast('Lobby')} />;
}

async function openOverlay(element) {
  renderWithUi(element);
  fireEvent.press(screen.getByText('Open'));
  await screen.findByText('Lobby');
}

/** Android calls the most recently added handler first. */
async function pressHardwareBack() {
  await act(async () => jest.mocked(BackHandler.addEventListener).mock.lastCall[1]());
}

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener');
});

test.each([
  ['sheet', SheetExample],
  ['dialog', DialogExample],
])('limits the height of a %s in points, since iOS clips a percentage', async (_, Example) => {
  await openOverlay(<Example />);

  const style = StyleSheet.flatten(screen.getByTestId('modal-surface').props.style);

  expect(style.maxHeight).toEqual(expect.any(Number));
});

test('an open sheet hides the screen under it from screen readers', async () => {
  await openOverlay(<SheetExample />);

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('Android back closes a sheet', async () => {
  await openOverlay(<SheetExample />);

  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

test('a sheet closes when its screen loses focus', async () => {
  const listeners = new Map();
  const navigation = { addListener: (type, listener) => void listeners.set(type, listener) };
  await openOverlay(
    <NavigationContext value={navigation}>
      <SheetExample />
    </NavigationContext>,
  );

  act(() => listeners.get('blur')());

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

test('Android back cancels a confirmation', async () => {
  const onAnswer = jest.fn();
  await openOverlay(<DialogExample onAnswer={onAnswer} />);

  await pressHardwareBack();

  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('a toast is spoken', async () => {
  await openOverlay(<ToastExample />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Lobby');
});
