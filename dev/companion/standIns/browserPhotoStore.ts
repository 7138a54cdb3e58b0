import type { PhotoStore } from '@tidystamp/companion/device/deviceAdapters';

const CACHE_NAME = 'photos';

async function readPhoto(name: string): Promise<string | null> {
  const response = await caches.match(`/${name}`, { cacheName: CACHE_NAME });
  if (!response) return null;
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Keeps photos in the browser's Cache Storage, which survives a reload. */
export const browserPhotoStore: PhotoStore = {
  readPhoto,
  getPhotoUri: async (name) => `data:image/jpeg;base64,${await readPhoto(name)}`,
  async savePhoto(name, temporaryUri) {
    const photo = await (await fetch(temporaryUri)).blob();
    await (await caches.open(CACHE_NAME)).put(`/${name}`, new Response(photo));
  },
  async deletePhoto(name) {
    await (await caches.open(CACHE_NAME)).delete(`/${name}`);
  },
};
