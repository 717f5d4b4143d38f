import { execFile } from 'node:child_process';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { createBackup } from '../../src/services/backup.js';
import { createApiClient, createTestStay } from '../support/factories.js';
import { listPhotoFiles, setUpPhotos } from '../support/photos.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { startTestServer } from '../support/testServer.js';

async function setUpBackup() {
  const { server, owner, property, addPhoto } = await setUpPhotos();
  const outputDirectory = path.join(createTemporaryDirectory(), 'backup');

  /** Starts a second server on the backup and returns the owner's client for it. */
  async function restoreBackup() {
    const restoredServer = await startTestServer({ config: { dataDirectory: outputDirectory } });
    return createApiClient(restoredServer, owner.token);
  }

  const photoDirectory = path.join(server.dataDirectory, 'photos');
  return {
    server,
    owner,
    property,
    photo: await addPhoto(),
    photoDirectory,
    outputDirectory,
    restoreBackup,
  };
}

function runBackupCommand(dataDirectory: string, outputDirectory: string) {
  const args = ['--import', 'tsx', 'src/backup.ts', outputDirectory];
  return promisify(execFile)(process.execPath, args, { env: { DATA_DIRECTORY: dataDirectory } });
}

describe('the backup command', () => {
  it("restores a running server's sessions, properties, stays and photo files", async () => {
    const { server, owner, property, photo, outputDirectory, restoreBackup } = await setUpBackup();
    const stay = createTestStay(server, property);

    await runBackupCommand(server.dataDirectory, outputDirectory);

    const restoredApi = await restoreBackup();
    for (const url of [
      `/properties/${property.id}`,
      `/stays/${stay.id}`,
      photo.url,
      photo.thumbnailUrl,
    ]) {
      const { body: expectedBody } = await owner.api.get(url).expect(200);
      expect((await restoredApi.get(url)).body).toEqual(expectedBody);
    }
  });

  it('exits with 1 and names a photo whose files are missing', async () => {
    const { server, photo, photoDirectory, outputDirectory } = await setUpBackup();
    rmSync(photoDirectory, { recursive: true });

    await expect(runBackupCommand(server.dataDirectory, outputDirectory)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(photo.id),
    });
  });
});

describe('createBackup', () => {
  it('succeeds during a write transaction and omits its uncommitted rows', async () => {
    const { server, property, outputDirectory, restoreBackup } = await setUpBackup();
    const committedStay = createTestStay(server, property);
    server.db.$client.exec('BEGIN IMMEDIATE');
    createTestStay(server, property, { startDate: '2027-08-01', endDate: '2027-08-02' });

    await createBackup(server.dataDirectory, outputDirectory);

    const restoredApi = await restoreBackup();
    expect((await restoredApi.get(`/properties/${property.id}/stays`)).body).toEqual([
      committedStay,
    ]);
  });

  it('keeps the paths of photo files, so that the database can be restored alone', async () => {
    const { server, outputDirectory } = await setUpBackup();

    await createBackup(server.dataDirectory, outputDirectory);

    expect(listPhotoFiles({ dataDirectory: outputDirectory })).toEqual(listPhotoFiles(server));
  });

  it('reports and omits a photo whose files are missing', async () => {
    const { server, property, photo, photoDirectory, outputDirectory, restoreBackup } =
      await setUpBackup();
    rmSync(photoDirectory, { recursive: true });

    const result = await createBackup(server.dataDirectory, outputDirectory);

    const restoredApi = await restoreBackup();
    expect(result.missingPhotoIds).toEqual([photo.id]);
    expect((await restoredApi.get(`/properties/${property.id}`)).body.photos).toEqual([]);
  });

  it('leaves no partial backup when photos cannot be read', async () => {
    const { server, photoDirectory, outputDirectory } = await setUpBackup();
    rmSync(photoDirectory, { recursive: true });
    writeFileSync(photoDirectory, '');

    await expect(createBackup(server.dataDirectory, outputDirectory)).rejects.toThrow('ENOTDIR');
    expect(readdirSync(path.dirname(outputDirectory))).toEqual([]);
  });

  it('does not overwrite an existing directory', async () => {
    const { dataDirectory } = await startTestServer();

    await expect(createBackup(dataDirectory, dataDirectory)).rejects.toThrow('already exists');
  });

  it('rejects a data directory without a database', async () => {
    const directory = createTemporaryDirectory();

    await expect(createBackup(directory, path.join(directory, 'backup'))).rejects.toThrow(
      'contains no database',
    );
  });
});
