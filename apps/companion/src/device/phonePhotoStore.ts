import { File, Paths } from 'expo-file-system';
import type { PhotoStore } from './deviceAdapters';

/** Resolved on each use: iOS changes the documents path when the app is updated. */
function getPhotoFile(name: string): File {
  return new File(Paths.document, 'photos', name);
}

export const phonePhotoStore: PhotoStore = {
  async savePhoto(name, temporaryUri) {
    const file = getPhotoFile(name);
    file.parentDirectory.create({ idempotent: true });
    await new File(temporaryUri).move(file);
  },
  async getPhotoUri(name) {
    return getPhotoFile(name).uri;
  },
  async readPhoto(name) {
    const file = getPhotoFile(name);
    return file.exists ? file.base64() : null;
  },
  async deletePhoto(name) {
    const file = getPhotoFile(name);
    if (file.exists) file.delete();
  },
};
