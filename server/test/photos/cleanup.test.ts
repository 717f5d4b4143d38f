import { cpSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { deletedPhotos } from '../../src/db/schema/properties.js';
import { createBackup } from '../../src/services/backup.js';
import { cleanUpPhotoFiles } from '../../src/services/photoCleanup.js';
import { listPhotoFiles, sampleJpeg, setUpPhotos } from '../support/photos.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { startTestServer } from '../support/testServer.js';

const files = { full: sampleJpeg, thumbnail: sampleJpeg };

async function runCleanup(server, { minutesLater = 60 } = {}) {
  // File modification times come from the system clock.
  server.clock.set(new Date().toISOString());
  server.clock.advance({ minutes: minutesLater });
  await cleanUpPhotoFiles(server.context);
  await server.drainTasks();
}

function failNextStorageCall({ context }, methodName) {
  vi.spyOn(context.photoStorage, methodName).mockRejectedValueOnce(new Error('EIO'));
}

/** Starts a server on the database in `dataDirectory` and a copy of the photos of `server`. */
function startServerWithPhotosOf(server, dataDirectory) {
  const sourceDirectory = path.join(server.dataDirectory, 'photos');
  cpSync(sourceDirectory, path.join(dataDirectory, 'photos'), { recursive: true });
  return startTestServer({ config: { dataDirectory } });
}

describe('cleanUpPhotoFiles', () => {
  it.each([
    ['a photo', ({ id }) => `/photos/${id}`],
    ['a property', ({ propertyId }) => `/properties/${propertyId}?confirmName=Solbakken`],
    ['an account', () => '/account'],
  ])('completes the interrupted deletion of %s', async (_resource, getUrl) => {
    const { server, owner, addPhoto } = await setUpPhotos();
    failNextStorageCall(server, 'removePhoto');
    await owner.api.delete(getUrl(await addPhoto())).expect(204);
    await server.drainTasks();

    await runCleanup(server, { minutesLater: 0 });

    expect(listPhotoFiles(server)).toEqual([]);
    expect(await server.db.$count(deletedPhotos)).toBe(0);
  });

  it('removes an upload that was interrupted before its row was inserted', async () => {
    const server = await startTestServer();
    await server.context.photoStorage.savePhoto('interrupted', files);

    await runCleanup(server);

    expect(listPhotoFiles(server)).toEqual([]);
  });

  it('confirms an upload that was interrupted after its row was inserted', async () => {
    const { server, postPhoto } = await setUpPhotos();
    failNextStorageCall(server, 'confirmPhoto');
    await postPhoto();

    await runCleanup(server);

    expect(listPhotoFiles(server).map(path.extname)).toEqual(['.jpg', '.jpg']);
  });

  it('keeps an upload in progress', async () => {
    const server = await startTestServer();
    await server.context.photoStorage.savePhoto('in-progress', files);

    await runCleanup(server, { minutesLater: 1 });

    expect(await server.context.photoStorage.readPhoto('in-progress', 'full')).toEqual(sampleJpeg);
  });

  it('keeps every photo when the database is missing', async () => {
    const { server, addPhoto } = await setUpPhotos();
    await addPhoto();
    const emptyServer = await startServerWithPhotosOf(server, createTemporaryDirectory());

    await runCleanup(emptyServer);

    expect(listPhotoFiles(emptyServer)).toHaveLength(2);
  });

  it('keeps a photo that is newer than the database', async () => {
    const { server, addPhoto } = await setUpPhotos();
    const backupDirectory = path.join(createTemporaryDirectory(), 'backup');
    await createBackup(server.dataDirectory, backupDirectory);
    await addPhoto();
    const restoredServer = await startServerWithPhotosOf(server, backupDirectory);

    await runCleanup(restoredServer);

    expect(listPhotoFiles(restoredServer)).toHaveLength(2);
  });

  it('succeeds before the first upload', async () => {
    const server = await startTestServer();

    await expect(cleanUpPhotoFiles(server.context)).resolves.toBeUndefined();
  });
});
