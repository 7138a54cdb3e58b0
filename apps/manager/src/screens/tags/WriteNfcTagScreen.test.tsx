import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { site, zones } from '../../testSupport/records';
import { renderScreen } from '../../testSupport/renderScreen';
import { pressButton } from '../../testSupport/userActions';
import { WriteNfcTagScreen } from './WriteNfcTagScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

/** Each write resolves to the next of `results`; a write after the last one keeps waiting. */
function renderWriter({ results = [], availability = 'enabled', callFunction } = {}) {
  const nfcWriter = {
    getAvailability: async () => availability,
    subscribeToAvailability: () => () => {},
    writeUri: jest.fn(async () => results.shift() ?? new Promise(() => {})),
  };
  const view = renderScreen(WriteNfcTagScreen, {
    params: { siteId: site.id, zoneId: 'lobby' },
    records: { sites: [site], zones },
    deviceAdapters: { nfcWriter },
    callFunction,
  });
  return { ...view, nfcWriter };
}

beforeEach(() => {
  jest.useFakeTimers();
  notificationAsync.mockClear();
});

test('records a written tag with its token version', async () => {
  const { callFunction } = renderWriter({ results: ['written'] });

  await screen.findByText('Tag written');

  expect(callFunction.mock.calls).toEqual([
    ['recordNfcWrite', { zoneId: 'lobby', tokenVersion: 3 }],
  ]);
});

test.each([
  ['read_only', 'This tag is locked'],
  ['too_small', 'This tag is too small'],
  ['unsupported_tag', "This tag can't be used"],
  ['connection_lost', 'The tag moved away'],
  ['cancelled', 'Nothing was written'],
])('explains the result %s and records nothing', async (result, expectedTitle) => {
  const { callFunction } = renderWriter({ results: [result] });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
});

test.each([
  ['written', 'success', 'Tag written'],
  ['read_only', 'error', 'This tag is locked'],
])('the result %s plays the %s haptic', async (result, expectedFeedback, title) => {
  renderWriter({ results: [result] });

  await screen.findByText(title);

  expect(notificationAsync.mock.calls).toEqual([[expectedFeedback]]);
});

test('retries a failed record without another write', async () => {
  const callFunction = jest.fn().mockRejectedValueOnce({ code: 'functions/internal' });
  const { nfcWriter } = renderWriter({ results: ['written'], callFunction });

  await pressButton('Mark as tagged');

  expect(await screen.findByText('Next: Kitchen')).toBeOnTheScreen();
  expect(callFunction).toHaveBeenCalledTimes(2);
  expect(nfcWriter.writeUri).toHaveBeenCalledTimes(1);
});

test('a code regenerated during the write is not reported as a success', async () => {
  const callFunction = jest
    .fn()
    .mockRejectedValue({ details: { reason: 'token_version_changed' } });

  renderWriter({ results: ['written'], callFunction });

  expect(await screen.findByText("The zone's code just changed")).toBeOnTheScreen();
});

test('closing the screen stops waiting for a tag', async () => {
  const { nfcWriter } = renderWriter();
  await screen.findByText('Hold the phone to the tag');

  screen.unmount();

  expect(nfcWriter.writeUri.mock.lastCall[1].signal.aborted).toBe(true);
});

test.each(['disabled', 'unsupported'])(
  'offers the QR code when NFC is %s',
  async (availability) => {
    const { nfcWriter } = renderWriter({ availability });

    expect(await screen.findByRole('button', { name: 'Print the QR code' })).toBeOnTheScreen();
    expect(nfcWriter.writeUri).not.toHaveBeenCalled();
  },
);
