import { rename, writeFile } from 'node:fs/promises';
import { describe, expect, it, vi } from 'vitest';
import { createDiskPhotoStorage } from '../../src/gateways/photoStorage.js';
import { listPhotoFiles } from '../support/photos.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';

vi.mock('node:fs/promises', { spy: true });

const files = { full: Buffer.from('full'), thumbnail: Buffer.from('thumbnail') };

function setUpStorage() {
  const dataDirectory = createTemporaryDirectory();
  return { dataDirectory, storage: createDiskPhotoStorage(dataDirectory) };
}

describe('disk photo storage', () => {
  it.each(['full', 'thumbnail'])('reads the %s variant after a restart', async (variant) => {
    const { dataDirectory, storage } = setUpStorage();
    const storagePath = await storage.savePhoto('property', files);

    const content = await createDiskPhotoStorage(dataDirectory).readPhoto(storagePath, variant);

    expect(content).toEqual(files[variant]);
  });

  it.each([
    ['writeFile', writeFile],
    ['rename', rename],
  ])('leaves no file when %s fails', async (_name, operation) => {
    const { dataDirectory, storage } = setUpStorage();
    vi.mocked(operation).mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(storage.savePhoto('property', files)).rejects.toThrow('ENOSPC');

    expect(listPhotoFiles({ dataDirectory })).toEqual([]);
  });

  it('removes the photos of one property only', async () => {
    const { dataDirectory, storage } = setUpStorage();
    await storage.savePhoto('deleted', files);
    const keptPath = await storage.savePhoto('kept', files);

    await storage.removePropertyPhotos('deleted');

    expect(listPhotoFiles({ dataDirectory })).toHaveLength(2);
    expect(await storage.readPhoto(keptPath, 'full')).toEqual(files.full);
  });

  it('succeeds in removing a property that has no photos', async () => {
    const { storage } = setUpStorage();

    await expect(storage.removePropertyPhotos('property')).resolves.toBeUndefined();
  });
});
