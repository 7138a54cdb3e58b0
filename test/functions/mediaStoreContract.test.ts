import { randomBytes, randomUUID } from 'node:crypto';
import { LIMITS } from '@tidystamp/domain';
import { createFirestoreMediaStore } from '@tidystamp/functions/adapters/firestoreMediaStore';
import { MEDIA_DIRECTORY } from '../../dev/backend/paths';
import { createDirectoryMediaStore } from '../../dev/functions/directoryMediaStore';
import { database } from '../support/backend/testBackend';

describe.each([
  ['Firestore', createFirestoreMediaStore(database.firestore)],
  ['directory', createDirectoryMediaStore(MEDIA_DIRECTORY)],
])('the %s MediaStore', (_storeName, mediaStore) => {
  let key;

  beforeEach(() => {
    key = `${randomUUID()}.jpg`;
  });

  test('returns the bytes and content type of a photo of the largest size', async () => {
    const bytes = randomBytes(LIMITS.photoBytes);
    await mediaStore.put(key, bytes, 'image/jpeg');

    const response = await fetch(await mediaStore.getUrl(key));

    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  test('overwrites an existing key', async () => {
    await mediaStore.put(key, Buffer.from('first'), 'text/plain');
    await mediaStore.put(key, Buffer.from('second'), 'text/plain');

    const response = await fetch(await mediaStore.getUrl(key));

    expect(await response.text()).toBe('second');
  });

  test('rejects a deleted key', async () => {
    await mediaStore.put(key, Buffer.from('first'), 'text/plain');

    await mediaStore.deleteObject(key);

    await expect(mediaStore.getUrl(key)).rejects.toMatchObject({
      message: expect.stringContaining(key),
    });
  });

  test('deletes a missing key without an error', async () => {
    await expect(mediaStore.deleteObject(key)).resolves.toBeUndefined();
  });
});
