import { createHash, randomUUID } from 'node:crypto';
import type { AppContext } from '../context.js';
import { runInTransaction, type Database } from '../db/database.js';
import { photos, type PhotoRow } from '../db/schema/properties.js';
import { ApiError } from '../lib/apiError.js';
import { processImage } from '../lib/imageProcessing.js';
import { LIMITS } from '../limits.js';
import type { Photo } from '../schemas/photos.js';
import { authorizeMember } from './authorization.js';
import { findPhotoRow, listPhotos, toPhoto } from './photoQueries.js';
import { assertRetriedRequest } from './retries.js';

interface PhotoUpload {
  id: string;
  propertyId: string;
  content: Buffer;
}

/** The fields that a retry has in common with the upload that it repeats. */
type UploadIdentity = Record<'id' | 'propertyId' | 'createdBy' | 'contentHash', string>;

export async function uploadPhoto(
  context: AppContext,
  userId: string,
  { id, propertyId, content }: PhotoUpload,
): Promise<Photo> {
  const contentHash = createHash('sha256').update(content).digest('base64url');
  const identity = { id, propertyId, createdBy: userId, contentHash };
  const retriedPhoto = validateUpload(context, identity);
  return toPhoto(retriedPhoto ?? (await storePhoto(context, identity, content)));
}

/** Writes the files before the row, so that a row never refers to a missing file. */
async function storePhoto(
  context: AppContext,
  identity: UploadIdentity,
  content: Buffer,
): Promise<PhotoRow> {
  const { db, photoStorage } = context;
  const { files, width, height } = await processImage(content);
  // A random path keeps concurrent uploads of one photo id from sharing files.
  const storagePath = randomUUID();
  await photoStorage.savePhoto(storagePath, files).catch(throwStorageError);

  let photo: PhotoRow | undefined;
  try {
    photo = runInTransaction(db, () => {
      // Concurrent requests may have taken the id, reached the limit or revoked the permission.
      const retriedPhoto = validateUpload(context, identity);
      return retriedPhoto ?? appendPhoto(db, { ...identity, storagePath, width, height });
    });
    return photo;
  } finally {
    if (photo?.storagePath === storagePath) await photoStorage.confirmPhoto(storagePath);
    else await photoStorage.removePhoto(storagePath);
  }
}

/** Throws if the upload is not allowed. Returns the saved photo if the upload is a retry. */
function validateUpload(context: AppContext, identity: UploadIdentity): PhotoRow | undefined {
  const { id, propertyId, createdBy } = identity;
  const savedPhoto = findPhotoRow(context.db, id);
  if (savedPhoto) {
    assertRetriedRequest(context, propertyId, savedPhoto, identity);
    return savedPhoto;
  }

  authorizeMember(context, createdBy, propertyId, 'editHouseInfo');
  const limit = LIMITS.photosPerProperty;
  if (listPhotos(context.db, propertyId).length >= limit) {
    throw new ApiError('photo_limit_reached', `A property has at most ${limit} photos`, { limit });
  }
  return undefined;
}

function appendPhoto(db: Database, fields: Omit<PhotoRow, 'order' | 'caption'>): PhotoRow {
  const lastPhoto = listPhotos(db, fields.propertyId).at(-1);
  const order = lastPhoto ? lastPhoto.order + 1 : 0;
  return db
    .insert(photos)
    .values({ ...fields, order })
    .returning()
    .get();
}

function throwStorageError(cause: unknown): never {
  const message = 'The photo could not be written to storage';
  throw new ApiError('photo_storage_failed', message, undefined, { cause });
}
