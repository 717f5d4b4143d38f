import { writeFileSync } from 'node:fs';
import { open, writeFile } from 'node:fs/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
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
    await storage.savePhoto('photo', files);

    const content = await createDiskPhotoStorage(dataDirectory).readPhoto('photo', variant);

    expect(content).toEqual(files[variant]);
  });

  it('leaves no file when the thumbnail cannot be written', async () => {
    const { dataDirectory, storage } = setUpStorage();
    vi.mocked(writeFile).mockImplementation(async (filePath, content) => {
      if (content === files.thumbnail) throw new Error('ENOSPC');
      writeFileSync(filePath, content);
    });
    onTestFinished(() => vi.mocked(writeFile).mockReset());

    await expect(storage.savePhoto('photo', files)).rejects.toThrow('ENOSPC');

    expect(listPhotoFiles({ dataDirectory })).toEqual([]);
  });

  it('leaves no file when the directory cannot be flushed', async () => {
    const { dataDirectory, storage } = setUpStorage();
    vi.mocked(open).mockRejectedValueOnce(new Error('EIO'));

    await expect(storage.savePhoto('photo', files)).rejects.toThrow('EIO');

    expect(listPhotoFiles({ dataDirectory })).toEqual([]);
  });

  it('removes one photo only', async () => {
    const { storage } = setUpStorage();
    await storage.savePhoto('deleted', files);
    await storage.savePhoto('kept', files);

    await storage.removePhoto('deleted');

    expect(await storage.readPhoto('deleted', 'full')).toBeUndefined();
    expect(await storage.readPhoto('kept', 'full')).toEqual(files.full);
  });

  it('succeeds in removing a photo that does not exist', async () => {
    const { storage } = setUpStorage();

    await expect(storage.removePhoto('photo')).resolves.toBeUndefined();
  });
});
