import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { createCallError } from '../../testSupport/createTestPhone';
import { presentCode, pressButton, renderApp, setOnline } from '../../testSupport/renderApp';
import { buildLabel, NOW } from '../../testSupport/sampleAssignments';

const { playHaptic } = jest.requireMock('../../device/haptics');

async function scanCode(payload) {
  await pressButton('Scan zone');
  await presentCode(payload);
}

describe('result', () => {
  test('names the zone, says that it was sent and suggests the next zone', async () => {
    await renderApp();

    await scanCode(buildLabel('Lobby'));

    for (const text of [
      'Lobby cleaned',
      'Gym North · 2:41 PM',
      'Sent to your manager',
      'Next: Kitchen',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('plays one success haptic', async () => {
    await renderApp();

    await scanCode(buildLabel('Lobby'));

    expect(playHaptic.mock.calls).toEqual([['Success']]);
  });

  test('says that an offline scan is saved on the phone', async () => {
    await renderApp();
    await setOnline(false);

    await scanCode(buildLabel('Lobby'));

    expect(screen.getByText('Lobby cleaned')).toBeOnTheScreen();
    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
  });

  test('says why a scan was not counted', async () => {
    const { server } = await renderApp();
    server.submitScan.mockResolvedValue({ valid: false, rejectReason: 'stale_code' });

    await scanCode(buildLabel('Lobby'));

    expect(screen.getByText('Not counted')).toBeOnTheScreen();
    expect(screen.getByText(/This is an old label/)).toBeOnTheScreen();
  });

  test('is a failure when storage refuses the write', async () => {
    await renderApp();
    await pressButton('Scan zone');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

    await presentCode(buildLabel('Lobby'));

    expect(screen.getByText('Scan not saved')).toBeOnTheScreen();
    expect(playHaptic.mock.calls).toEqual([['Error']]);
  });

  test('is "already recorded" for the tag of a zone that was just scanned', async () => {
    const { server, tapTag } = await renderApp();
    await scanCode(buildLabel('Lobby'));

    await tapTag(buildLabel('Lobby'));

    expect(screen.getByText('Already recorded')).toBeOnTheScreen();
    expect(server.submitScan).toHaveBeenCalledTimes(1);
  });
});

describe('scanner', () => {
  test('queues a well-formed label that the phone does not know', async () => {
    const { server } = await renderApp();
    await setOnline(false);
    await scanCode(buildLabel('Annex'));
    expect(screen.getByText('Scan saved')).toBeOnTheScreen();

    await setOnline(true);

    expect(server.submitScan).toHaveBeenCalledTimes(1);
  });

  test('explains a foreign code and records nothing', async () => {
    const { server } = await renderApp();

    await scanCode('https://example.com/menu');

    expect(screen.getByRole('alert')).toHaveTextContent(/isn't a zone's code/);
    expect(server.submitScan).not.toHaveBeenCalled();
  });

  test('confirms once a code that the camera reports 20 times', async () => {
    const { server } = await renderApp();
    await pressButton('Scan zone');
    const { onPayload } = screen.getByTestId('viewfinder').props;

    for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
      onPayload(buildLabel('Lobby'));
      await act(() => jest.advanceTimersByTimeAsync(150));
    }

    expect(screen.getByText('Lobby cleaned')).toBeOnTheScreen();
    expect(server.submitScan).toHaveBeenCalledTimes(1);
  });

  test("opens for a tag's link, which records nothing", async () => {
    const { server, openLink } = await renderApp();

    await openLink(buildLabel('Lobby'));

    expect(screen.getByText('Scan the zone code')).toBeOnTheScreen();
    expect(server.submitScan).not.toHaveBeenCalled();
  });

  test('turns the torch on', async () => {
    await renderApp();
    await pressButton('Scan zone');

    await pressButton('Turn on the flashlight');

    expect(screen.getByTestId('viewfinder')).toHaveProp('isTorchOn', true);
  });

  test('asks for the camera when it first opens', async () => {
    const { deviceAdapters } = await renderApp({ cameraPermission: 'requestable' });

    await pressButton('Scan zone');

    expect(deviceAdapters.camera.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
  });

  test("starts after a blocked camera is allowed in the phone's settings", async () => {
    const { deviceAdapters } = await renderApp({ cameraPermission: 'blocked' });
    deviceAdapters.openAppSettings.mockImplementation(() => {
      deviceAdapters.camera.getPermission.mockResolvedValue('granted');
      focusManager.onFocus();
    });
    await pressButton('Scan zone');

    await pressButton('Open phone settings');

    expect(screen.getByTestId('viewfinder')).toBeOnTheScreen();
  });
});

describe('Today and History', () => {
  test('a tag tapped on Today is recorded as an NFC scan', async () => {
    const { server, memberId, tapTag } = await renderApp();

    await tapTag(buildLabel('Lobby'));

    expect(server.submitScan.mock.calls).toMatchObject([[{ method: 'nfc', memberId }]]);
  });

  test('a queued scan moves its zone to Done', async () => {
    await renderApp();
    await setOnline(false);
    await scanCode(buildLabel('Lobby'));

    await pressButton('Done');

    expect(screen.getByTestId('agenda-row-done')).toHaveTextContent(/Lobby.*Waiting/);
    expect(screen.getByText('1 of 2 cleanings done today')).toBeOnTheScreen();
  });

  test('a rejected scan leaves its zone due', async () => {
    const { server } = await renderApp();
    server.submitScan.mockResolvedValue({ valid: false, rejectReason: 'clock' });
    await scanCode(buildLabel('Lobby'));

    await pressButton('Done');

    expect(screen.getAllByTestId('agenda-row-due')).toHaveLength(2);
  });

  test.each([
    [23, 0],
    [25, 1],
  ])('a scan that has waited %d hours causes %d warnings', async (hours, warningCount) => {
    const { remountApp } = await renderApp();
    await setOnline(false);
    await scanCode(buildLabel('Lobby'));

    jest.setSystemTime(addHours(NOW, hours));
    await remountApp();

    expect(screen.queryAllByText(/waited over 24 hours/)).toHaveLength(warningCount);
  });

  test('"Send now" sends a failed scan again', async () => {
    const { server } = await renderApp();
    server.submitScan.mockRejectedValueOnce(createCallError('invalid-argument', 'invalid_request'));
    await scanCode(buildLabel('Lobby'));
    await pressButton('Done');
    await pressButton('History, 1 not sent', 'tab');
    expect(screen.getByText('Not sent')).toBeOnTheScreen();

    await pressButton('Send now');

    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });
});
