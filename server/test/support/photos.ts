import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { setUpProperty } from './factories.js';

export function createImage(width = 60, height = 40, background = 'teal') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export const sampleJpeg = await createImage().jpeg().toBuffer();

export async function setUpPhotos() {
  const { server, owner, property } = await setUpProperty();

  function postPhoto({ id = randomUUID(), content = sampleJpeg, user = owner } = {}) {
    return user.api
      .post('/photos')
      .field({ id, propertyId: property.id })
      .attach('file', content, { filename: 'photo.jpg', contentType: 'image/jpeg' });
  }

  async function addPhoto(fields = {}) {
    return (await postPhoto(fields).expect(201)).body;
  }

  async function addPhotos(photoCount) {
    const photos = [];
    while (photos.length < photoCount) photos.push(await addPhoto());
    return photos;
  }

  async function downloadImage(url) {
    return sharp((await owner.api.get(url).expect(200)).body);
  }

  async function listPhotos() {
    return (await owner.api.get(`/properties/${property.id}`).expect(200)).body.photos;
  }

  return { server, owner, property, postPhoto, addPhoto, addPhotos, downloadImage, listPhotos };
}

/** Each stored photo has two files: the full image and its thumbnail. */
export function listPhotoFiles({ dataDirectory }) {
  return readdirSync(dataDirectory, { recursive: true, encoding: 'utf8' }).filter((entry) =>
    /\.(jpg|pending)$/.test(entry),
  );
}
