import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createTestMember } from '../support/factories.js';
import { listPhotoFiles, setUpPhotos } from '../support/photos.js';

describe.each(['url', 'thumbnailUrl'])('GET a photo at %s', (urlField) => {
  it('serves a JPEG to a viewer', async () => {
    const { server, property, addPhoto } = await setUpPhotos();
    const photo = await addPhoto();

    const response = await createTestMember(server, property, 'viewer').api.get(photo[urlField]);

    expect(response).toMatchObject({ status: 200, type: 'image/jpeg' });
  });

  it('returns 404 to the uploader once they are removed', async () => {
    const { server, owner, property, addPhoto } = await setUpPhotos();
    const user = createTestMember(server, property, 'maintainer');
    const photo = await addPhoto({ user });
    await owner.api.delete(`/members/${user.membershipId}`);

    expect((await user.api.get(photo[urlField])).status).toBe(404);
  });
});

describe('PATCH /photos/:id', () => {
  it('saves the caption of that photo only', async () => {
    const { owner, addPhotos, listPhotos } = await setUpPhotos();
    const [photo] = await addPhotos(2);

    await owner.api.patch(`/photos/${photo.id}`).send({ caption: ' The jetty ' }).expect(200);

    expect(await listPhotos()).toMatchObject([{ caption: 'The jetty' }, { caption: null }]);
  });

  it.each([null, ''])('clears the caption for %j', async (caption) => {
    const { owner, addPhoto } = await setUpPhotos();
    const photo = await addPhoto();
    await owner.api.patch(`/photos/${photo.id}`).send({ caption: 'The jetty' });

    const { body } = await owner.api.patch(`/photos/${photo.id}`).send({ caption });

    expect(body).toEqual(photo);
  });

  it('rejects a caption of 201 characters', async () => {
    const { owner, addPhoto } = await setUpPhotos();
    const { id } = await addPhoto();

    const { body } = await owner.api.patch(`/photos/${id}`).send({ caption: 'x'.repeat(201) });

    expect(body).toMatchObject({ code: 'validation_failed', details: { limit: 200 } });
  });
});

describe('PUT /properties/:id/photo-order', () => {
  async function setUpOrder() {
    const fixture = await setUpPhotos();
    const ids = (await fixture.addPhotos(3)).map(({ id }) => id);
    const putOrder = (photoIds) =>
      fixture.owner.api.put(`/properties/${fixture.property.id}/photo-order`).send({ photoIds });
    return { ...fixture, ids, putOrder };
  }

  it('returns the photos in the new order', async () => {
    const { ids, putOrder } = await setUpOrder();

    const { body } = await putOrder(ids.toReversed()).expect(200);

    expect(body.map(({ id }) => id)).toEqual(ids.toReversed());
  });

  it('makes the first photo the cover', async () => {
    const { owner, ids, putOrder } = await setUpOrder();

    await putOrder(ids.toReversed());

    const { body } = await owner.api.get('/properties');
    expect(body[0].coverPhoto.id).toBe(ids[2]);
  });

  it.each([
    ['a missing id', (ids) => [ids[1], ids[0]]],
    ['a duplicate id', (ids) => [ids[1], ids[0], ids[0]]],
    ['an unknown id', (ids) => [randomUUID(), ...ids]],
  ])('rejects %s', async (_description, createPhotoIds) => {
    const { ids, putOrder } = await setUpOrder();

    const { body } = await putOrder(createPhotoIds(ids)).expect(409);

    expect(body.code).toBe('photo_order_conflict');
  });
});

describe('DELETE /photos/:id', () => {
  it('removes the row and files of that photo only', async () => {
    const { server, owner, addPhotos, listPhotos } = await setUpPhotos();
    const [deletedPhoto, keptPhoto] = await addPhotos(2);

    await owner.api.delete(`/photos/${deletedPhoto.id}`).expect(204);
    await server.drainTasks();

    expect(await listPhotos()).toEqual([keptPhoto]);
    expect(listPhotoFiles(server)).toHaveLength(2);
  });

  it('makes a download in progress return 404', async () => {
    const { server, owner, addPhoto } = await setUpPhotos();
    const photo = await addPhoto();
    const { photoStorage } = server.context;
    vi.spyOn(photoStorage, 'readPhoto').mockImplementationOnce(async (storagePath, variant) => {
      await owner.api.delete(`/photos/${photo.id}`);
      await server.drainTasks();
      return photoStorage.readPhoto(storagePath, variant);
    });

    expect((await owner.api.get(photo.url)).status).toBe(404);
  });

  it('leaves the next upload last in the order', async () => {
    const { owner, addPhoto, addPhotos } = await setUpPhotos();
    const [deletedPhoto, keptPhoto] = await addPhotos(2);
    await owner.api.delete(`/photos/${deletedPhoto.id}`);

    expect((await addPhoto()).order).toBeGreaterThan(keptPhoto.order);
  });
});
