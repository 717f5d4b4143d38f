import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestMember } from '../support/factories.js';
import { createImage, listPhotoFiles, setUpPhotos } from '../support/photos.js';

describe('POST /photos', () => {
  it('returns the photo under the id that the client chose', async () => {
    const { property, addPhoto } = await setUpPhotos();
    const id = randomUUID();

    expect(await addPhoto({ id })).toEqual({
      id,
      propertyId: property.id,
      caption: null,
      order: 0,
      width: 60,
      height: 40,
      url: `/photos/${id}/file`,
      thumbnailUrl: `/photos/${id}/thumbnail`,
    });
  });

  it("appends the photo to the property's photos", async () => {
    const { addPhotos, listPhotos } = await setUpPhotos();

    const photos = await addPhotos(3);

    expect(await listPhotos()).toEqual(photos);
  });

  it.each(['png', 'webp'])('converts %s to JPEG', async (format) => {
    const { addPhoto, downloadImage } = await setUpPhotos();

    const photo = await addPhoto({ content: await createImage().toFormat(format).toBuffer() });

    const image = await downloadImage(photo.url);
    expect((await image.metadata()).format).toBe('jpeg');
  });

  it('makes transparent areas white', async () => {
    const { addPhoto, downloadImage } = await setUpPhotos();

    const photo = await addPhoto({ content: await createImage(1, 1, '#0000').png().toBuffer() });

    const image = await downloadImage(photo.url);
    expect([...(await image.raw().toBuffer())]).toEqual([255, 255, 255]);
  });

  it.each([
    ['url', { width: 2560, height: 1280 }],
    ['thumbnailUrl', { width: 720, height: 360 }],
  ])('scales the image at %s down to %j', async (urlField, expectedSize) => {
    const { addPhoto, downloadImage } = await setUpPhotos();

    const photo = await addPhoto({ content: await createImage(3000, 1500).jpeg().toBuffer() });

    const image = await downloadImage(photo[urlField]);
    expect(await image.metadata()).toMatchObject(expectedSize);
  });

  it('applies the EXIF orientation to the pixels', async () => {
    const { addPhoto, downloadImage } = await setUpPhotos();
    const content = await createImage(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const photo = await addPhoto({ content });

    const image = await downloadImage(photo.url);
    expect(photo).toMatchObject({ width: 40, height: 60 });
    expect(await image.metadata()).toMatchObject({ width: 40, height: 60 });
  });

  it.each(['url', 'thumbnailUrl'])('strips GPS and other metadata at %s', async (urlField) => {
    const { addPhoto, downloadImage } = await setUpPhotos();
    const content = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '60/1 32/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
      .jpeg()
      .toBuffer();

    const photo = await addPhoto({ content });

    const { exif, xmp } = await (await downloadImage(photo[urlField])).metadata();
    expect([exif, xmp]).toEqual([undefined, undefined]);
  });
});

describe('POST /photos with an id that is in use', () => {
  it('returns the saved photo for a retry, also at the photo limit', async () => {
    const { addPhoto, addPhotos } = await setUpPhotos();
    const lastPhoto = (await addPhotos(20)).at(-1);

    expect(await addPhoto({ id: lastPhoto.id })).toEqual(lastPhoto);
  });

  it('stores one photo for concurrent retries', async () => {
    const { server, addPhoto, listPhotos } = await setUpPhotos();
    const id = randomUUID();

    await Promise.all([addPhoto({ id }), addPhoto({ id }), addPhoto({ id })]);

    expect(await listPhotos()).toHaveLength(1);
    expect(listPhotoFiles(server)).toHaveLength(2);
  });

  it('returns id_conflict for different content', async () => {
    const { addPhoto, postPhoto } = await setUpPhotos();
    const { id } = await addPhoto();

    const { body } = await postPhoto({ id, content: await createImage().png().toBuffer() });

    expect(body.code).toBe('id_conflict');
  });

  it('returns id_conflict to another member', async () => {
    const { server, property, addPhoto, postPhoto } = await setUpPhotos();
    const { id } = await addPhoto();

    const { body } = await postPhoto({ id, user: createTestMember(server, property, 'owner') });

    expect(body.code).toBe('id_conflict');
  });

  it('returns id_conflict to an uploader who is no longer a member', async () => {
    const { server, property, addPhoto, postPhoto } = await setUpPhotos();
    const user = createTestMember(server, property, 'maintainer');
    const { id } = await addPhoto({ user });
    await user.api.delete(`/members/${user.membershipId}`);

    const { body } = await postPhoto({ id, user });

    expect(body.code).toBe('id_conflict');
  });
});
