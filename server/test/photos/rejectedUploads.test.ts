import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { photos } from '../../src/db/schema/properties.js';
import { createTestMember } from '../support/factories.js';
import { createImage, listPhotoFiles, sampleJpeg, setUpPhotos } from '../support/photos.js';

const MEGABYTE = 1024 * 1024;

function padJpeg(byteCount) {
  return Buffer.concat([sampleJpeg], byteCount);
}

async function expectStoredPhotoCount(server, expectedCount) {
  expect(await server.db.$count(photos)).toBe(expectedCount);
  expect(listPhotoFiles(server)).toHaveLength(2 * expectedCount);
}

function runBeforeNextSave({ context: { photoStorage } }, action) {
  const { savePhoto } = photoStorage;
  vi.spyOn(photoStorage, 'savePhoto').mockImplementationOnce(async (storagePath, files) => {
    await action();
    return savePhoto(storagePath, files);
  });
}

describe('photo limits', () => {
  it('rejects the 21st photo', async () => {
    const { server, addPhotos, postPhoto } = await setUpPhotos();
    await addPhotos(20);

    const { body } = await postPhoto().expect(422);

    expect(body).toMatchObject({ code: 'photo_limit_reached', details: { limit: 20 } });
    await expectStoredPhotoCount(server, 20);
  });

  it('stores 20 of 25 concurrent uploads', async () => {
    const { server, postPhoto } = await setUpPhotos();

    const responses = await Promise.all(Array.from({ length: 25 }, () => postPhoto()));

    expect(responses.filter(({ body }) => body.code === 'photo_limit_reached')).toHaveLength(5);
    await expectStoredPhotoCount(server, 20);
  });

  it('accepts exactly 10 MB', async () => {
    const { postPhoto } = await setUpPhotos();

    expect((await postPhoto({ content: padJpeg(10 * MEGABYTE) })).status).toBe(201);
  });

  it.each([10 * MEGABYTE + 1, 11 * MEGABYTE])('rejects %i bytes', async (byteCount) => {
    const { server, postPhoto } = await setUpPhotos();

    const { body } = await postPhoto({ content: padJpeg(byteCount) }).expect(413);

    expect(body).toMatchObject({ code: 'photo_too_large', details: { limit: 10 * MEGABYTE } });
    await expectStoredPhotoCount(server, 0);
  });

  it('accepts exactly 50 megapixels', async () => {
    const { postPhoto } = await setUpPhotos();
    const content = await createImage(10_000, 5_000).jpeg().toBuffer();

    expect((await postPhoto({ content })).status).toBe(201);
  });

  it('rejects one row more than 50 megapixels', async () => {
    const { server, postPhoto } = await setUpPhotos();
    const content = await createImage(10_000, 5_001).jpeg().toBuffer();

    const { body } = await postPhoto({ content }).expect(422);

    expect(body).toMatchObject({ code: 'photo_too_many_pixels', details: { limit: 50_000_000 } });
    await expectStoredPhotoCount(server, 0);
  });
});

describe('photo content check', async () => {
  const largeJpeg = await createImage(800, 600).jpeg().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>';

  it.each([
    ['text', Buffer.from('Shopping list')],
    ['an empty file', Buffer.alloc(0)],
    ['SVG', Buffer.from(svg)],
    ['half of a JPEG', largeJpeg.subarray(0, largeJpeg.length / 2)],
  ])('rejects %s that is labelled image/jpeg', async (_description, content) => {
    const { server, postPhoto } = await setUpPhotos();

    const { body } = await postPhoto({ content }).expect(422);

    expect(body.code).toBe('invalid_image');
    await expectStoredPhotoCount(server, 0);
  });
});

describe('failure during an upload', () => {
  it('reports a failed disk write', async () => {
    const { server, postPhoto } = await setUpPhotos();
    writeFileSync(path.join(server.dataDirectory, 'photos'), 'not a directory');

    const { body } = await postPhoto().expect(503);

    expect(body.code).toBe('photo_storage_failed');
    await expectStoredPhotoCount(server, 0);
  });

  it('removes the files when the row cannot be written', async () => {
    const { server, postPhoto } = await setUpPhotos();
    runBeforeNextSave(server, () => server.db.$client.pragma('query_only = ON'));

    expect((await postPhoto()).status).toBe(500);
    await expectStoredPhotoCount(server, 0);
  });

  it('stores nothing when the property is deleted concurrently', async () => {
    const { server, owner, property, postPhoto } = await setUpPhotos();
    runBeforeNextSave(server, async () => {
      await owner.api.delete(`/properties/${property.id}`).query({ confirmName: property.name });
      await server.drainTasks();
    });

    expect((await postPhoto()).status).toBe(404);
    await expectStoredPhotoCount(server, 0);
  });

  it('stores nothing when the uploader is demoted concurrently', async () => {
    const { server, owner, property, postPhoto } = await setUpPhotos();
    const user = createTestMember(server, property, 'maintainer');
    runBeforeNextSave(server, () =>
      owner.api.put(`/members/${user.membershipId}`).send({ role: 'viewer' }),
    );

    expect((await postPhoto({ user })).status).toBe(403);
    await expectStoredPhotoCount(server, 0);
  });
});
