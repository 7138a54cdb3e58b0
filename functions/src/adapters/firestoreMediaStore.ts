import type { Firestore } from 'firebase-admin/firestore';
import type { MediaStore } from '../dependencies';

export function buildDataUrl(bytes: Buffer, contentType: string): string {
  return `data:${contentType};base64,${bytes.toString('base64')}`;
}

/** Keeps each object in a server-only document, so that no photo has a public address. */
export function createFirestoreMediaStore(firestore: Firestore): MediaStore {
  const mediaObjects = firestore.collection('mediaObjects');
  return {
    async put(key, bytes, contentType) {
      await mediaObjects.doc(key).set({ id: key, bytes, contentType });
    },
    async getUrl(key) {
      const mediaObject = (await mediaObjects.doc(key).get()).data();
      if (!mediaObject) throw new Error(`No media object has key ${key}`);
      return buildDataUrl(mediaObject.bytes, mediaObject.contentType);
    },
    async deleteObject(key) {
      await mediaObjects.doc(key).delete();
    },
  };
}
