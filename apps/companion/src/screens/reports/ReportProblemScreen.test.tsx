import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { pressButton, renderApp, settleApp } from '../../testSupport/renderApp';
import { buildLabel } from '../../testSupport/sampleAssignments';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('../../device/compressPhoto', () => ({ compressPhoto: async (uri) => `${uri}.jpg` }));

function buildPickerResult(photoCount) {
  const assets = Array.from({ length: photoCount }, (_, index) => ({
    uri: `file:///${index}.heic`,
  }));
  return { canceled: false, assets };
}

async function openReportForm(text = 'The sink leaks') {
  const app = await renderApp();
  await app.tapTag(buildLabel('Lobby'));
  await pressButton('Report a problem here');
  fireEvent.changeText(screen.getByLabelText("What's wrong?"), text);
  await settleApp();
  return app;
}

async function choosePhotos(photoCount) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(buildPickerResult(photoCount));
  await pressButton('Choose photos');
}

function countPhotos() {
  return screen.queryAllByLabelText(/^Photo \d$/).length;
}

test('sends the scanned zone, a phrase and the photos that were kept', async () => {
  const { server } = await openReportForm('No soap.');
  await pressButton('Out of supplies');
  await choosePhotos(2);
  await pressButton('Remove photo 1');

  await pressButton('Send report');

  expect(server.submitIssue.mock.calls).toMatchObject([
    [{ zoneId: 'Lobby', text: 'No soap. Out of supplies.', photos: ['base64-photo'] }],
  ]);
});

test('refuses a fifth photo', async () => {
  await openReportForm();

  await choosePhotos(5);

  expect(countPhotos()).toBe(4);
  expect(screen.getByRole('alert')).toHaveTextContent(/can have 4 photos/);
});

test('refuses 1,001 characters', async () => {
  const { server } = await openReportForm('a'.repeat(1_001));

  await pressButton('Send report');

  expect(screen.getByRole('alert')).toHaveTextContent(/at most 1,?000 characters/);
  expect(server.submitIssue).not.toHaveBeenCalled();
});

test('adds nothing when the camera is cancelled', async () => {
  await openReportForm();
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  await pressButton('Take photo');

  expect(countPhotos()).toBe(0);
  expect(screen.queryByRole('alert')).toBeNull();
});

test("offers the phone's settings when the camera is denied", async () => {
  await openReportForm();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await pressButton('Take photo');

  expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

test('keeps the form when storage refuses the report', async () => {
  await openReportForm();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  await pressButton('Send report');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn't save the report/);
  expect(screen.getByDisplayValue('The sink leaks')).toBeOnTheScreen();
});

test('restores the draft and the new photo after the app is killed under the camera', async () => {
  const { remountApp } = await openReportForm();
  await choosePhotos(1);
  ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Take photo');
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(buildPickerResult(1));

  await remountApp();
  await settleApp();

  expect(screen.getByDisplayValue('The sink leaks')).toBeOnTheScreen();
  expect(countPhotos()).toBe(2);
});

test('deletes the photos of a discarded report', async () => {
  const { deviceAdapters } = await openReportForm();
  await choosePhotos(2);
  await pressButton('Close');

  await pressButton('Discard');

  expect(deviceAdapters.photoStore.deletePhoto).toHaveBeenCalledTimes(2);
});

test.each([
  ['sent', 'The sink leaks', ['Send report']],
  ['discarded', 'The sink leaks', ['Close', 'Discard']],
  ['closed empty', '', ['Close']],
])('restores no draft of a report that was %s', async (_description, text, buttonNames) => {
  const { remountApp } = await openReportForm(text);
  for (const buttonName of buttonNames) await pressButton(buttonName);

  await remountApp();

  expect(screen.queryByLabelText("What's wrong?")).toBeNull();
});
