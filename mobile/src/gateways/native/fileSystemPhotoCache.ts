import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoCache } from '../PhotoCache';

function openPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

export const fileSystemPhotoCache: PhotoCache = {
  async loadPhoto({ key, url, headers }) {
    const file = new File(openPhotoDirectory(), key);
    if (!file.exists) {
      // An interrupted download leaves a partial file, so it goes to a temporary path first.
      const temporaryFile = new File(Paths.cache, randomUUID());
      await File.downloadFileAsync(url, temporaryFile, { headers });
      await temporaryFile.move(file, { overwrite: true });
    }
    return file.uri;
  },

  retainPhotos(keys) {
    for (const entry of openPhotoDirectory().list()) {
      if (!keys.includes(entry.name)) entry.delete();
    }
    return Promise.resolve();
  },
};
