import { createFakeServer, createTestPhone } from '../../testSupport/createTestPhone';
import storedItemsV1 from '../../testSupport/storedItems.v1.json';

function createAcceptedPhone() {
  return createTestPhone({ callFunction: jest.fn(createFakeServer()) });
}

test('uploads items that were stored in format version 1', async () => {
  const phone = createAcceptedPhone();
  phone.photos.set('sink.jpg', 'base64-sink');
  for (const [key, value] of Object.entries(storedItemsV1)) {
    phone.storedValues.set(key, JSON.stringify(value));
  }

  await phone.launchApp();

  expect(phone.callFunction.mock.calls).toMatchObject([
    [
      'submitScan',
      {
        tokenScanned: 'Qp4sT9aB3cD5eF7gH1jK2m',
        method: 'nfc',
        scannedAt: '2027-03-01T09:00:00.000Z',
      },
    ],
    ['submitIssue', { zoneId: 'lobby', text: 'Falta jabón', photos: ['base64-sink'] }],
  ]);
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"item":{"ki'],
  ['null', 'null'],
  ['an item without its fields', '{"formatVersion":1,"item":{"kind":"scan"}}'],
  [
    'a newer format version',
    JSON.stringify({ ...Object.values(storedItemsV1)[0], formatVersion: 2 }),
  ],
])('keeps %s in storage and uploads the items around it', async (_description, storedText) => {
  const phone = createAcceptedPhone();
  phone.isOnline = false;
  await phone.scanToken('first');
  phone.storedValues.set('upload:rosa:unreadable', storedText);
  await phone.scanToken('last');
  await phone.launchApp();

  await phone.reconnect();

  expect(phone.listStatuses()).toEqual(['sent', 'sent']);
  expect(phone.getState().unreadableCount).toBe(1);
  expect(phone.storedValues.get('upload:rosa:unreadable')).toBe(storedText);
});

test('rejects a scan that storage refuses, and uploads nothing', async () => {
  const phone = createAcceptedPhone();
  phone.storage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  await expect(phone.scanToken('lobby')).rejects.toThrow('disk is full');

  expect(phone.listStatuses()).toEqual([]);
  expect(phone.callFunction).not.toHaveBeenCalled();
});

test('does not treat the repeat of an unstored scan as a duplicate', async () => {
  const phone = createAcceptedPhone();
  phone.storage.setItem.mockRejectedValueOnce(new Error('disk is full'));
  await expect(phone.scanToken('lobby')).rejects.toThrow();

  expect(await phone.scanToken('lobby')).toMatchObject({ isDuplicate: false });
});

test("keeps an issue's photos when its verdict cannot be stored", async () => {
  const phone = createAcceptedPhone();
  phone.isOnline = false;
  phone.photos.set('sink.jpg', 'base64-sink');
  await phone.reportIssue({ photoNames: ['sink.jpg'] });
  phone.storage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  await phone.reconnect();

  expect(phone.photos.has('sink.jpg')).toBe(true);
});

test('stores new scans while the earlier ones cannot be read, then uploads all', async () => {
  const phone = createAcceptedPhone();
  phone.isOnline = false;
  await phone.scanToken('earlier');
  const readError = new Error('database is locked');
  phone.storage.getAllKeys.mockRejectedValueOnce(readError).mockRejectedValueOnce(readError);
  await phone.launchApp();
  await phone.scanToken('later');
  expect(phone.getState().loadStatus).toBe('failed');

  await phone.reconnect();

  expect(phone.listStatuses()).toEqual(['sent', 'sent']);
});

test("does not read another member's items", async () => {
  const phone = createAcceptedPhone();
  await phone.scanToken('lobby');

  await phone.launchApp('ros');

  expect(phone.listStatuses()).toEqual([]);
});
