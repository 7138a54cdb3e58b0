import { Directory, File, Paths } from 'expo-file-system';
import { createTestPhone } from '../testSupport/createTestPhone';
import { phonePhotoStore } from './phonePhotoStore';

// expo-file-system runs over the in-memory native module that it ships for Jest.

const PHOTO_BASE64 = '/9j/2Q==';

async function queueIssueWithPhoto(name) {
  const temporaryFile = new File(Paths.cache, 'compressed.jpg');
  temporaryFile.write(PHOTO_BASE64, { encoding: 'base64' });
  await phonePhotoStore.savePhoto(name, temporaryFile.uri);

  const phone = createTestPhone({ callFunction: jest.fn(), photoStore: phonePhotoStore });
  phone.isOnline = false;
  await phone.reportIssue({ photoNames: [name] });
  return phone;
}

async function uploadAfterRestart(phone) {
  await phone.launchApp();
  await phone.reconnect();
  return phone.callFunction.mock.calls[0][1].photos;
}

afterEach(() => jest.restoreAllMocks());

test('a queued photo survives a cleared cache', async () => {
  const phone = await queueIssueWithPhoto('cleared.jpg');

  Paths.cache.list().forEach((entry) => entry.delete());

  expect(await uploadAfterRestart(phone)).toEqual([PHOTO_BASE64]);
});

test('an uploaded photo is deleted', async () => {
  await uploadAfterRestart(await queueIssueWithPhoto('uploaded.jpg'));

  expect(await phonePhotoStore.readPhoto('uploaded.jpg')).toBeNull();
});

test('a queued photo survives a changed documents path', async () => {
  const phone = await queueIssueWithPhoto('moved.jpg');
  const movedDirectory = new Directory('file:///updated-container/Documents');
  movedDirectory.create({ intermediates: true });

  for (const entry of Paths.document.list()) await entry.move(movedDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  expect(await uploadAfterRestart(phone)).toEqual([PHOTO_BASE64]);
});
