import type { Router } from 'express';
import type { AppContext } from '../context.js';
import type { PhotoRow } from '../db/schema/properties.js';
import type { PhotoVariant } from '../gateways/photoStorage.js';
import { requireFound } from '../lib/apiError.js';
import { photoOperations } from '../schemas/photos.js';
import type { Permission } from '../schemas/properties.js';
import { authorizeMember } from '../services/authorization.js';
import { findPhotoRow } from '../services/photoQueries.js';
import { deletePhoto, reorderPhotos, updatePhotoCaption } from '../services/photos.js';
import { uploadPhoto } from '../services/photoUpload.js';
import { createOperationRouter } from './operationRouter.js';

export function createPhotoRouter(context: AppContext): Router {
  const { db, photoStorage } = context;

  function getAuthorizedPhoto(userId: string, photoId: string, permission?: Permission): PhotoRow {
    const photo = requireFound(findPhotoRow(db, photoId));
    authorizeMember(context, userId, photo.propertyId, permission);
    return photo;
  }

  async function readAuthorizedPhoto(
    userId: string,
    photoId: string,
    variant: PhotoVariant,
  ): Promise<Buffer> {
    const { storagePath } = getAuthorizedPhoto(userId, photoId);
    // A concurrent deletion can remove the file after its row was read.
    return requireFound(await photoStorage.readPhoto(storagePath, variant));
  }

  return createOperationRouter(context, photoOperations, {
    // The service authorizes, both before and after it processes the image.
    uploadPhoto({ user, body, file }) {
      return uploadPhoto(context, user.id, { ...body, content: file });
    },
    updatePhoto({ user, params, body }) {
      const photo = getAuthorizedPhoto(user.id, params.id, 'editHouseInfo');
      return updatePhotoCaption(db, photo, body.caption);
    },
    deletePhoto({ user, params }) {
      deletePhoto(context, getAuthorizedPhoto(user.id, params.id, 'editHouseInfo'));
    },
    reorderPhotos({ user, params, body }) {
      authorizeMember(context, user.id, params.id, 'editHouseInfo');
      return reorderPhotos(db, params.id, body.photoIds);
    },
    getPhotoFile: ({ user, params }) => readAuthorizedPhoto(user.id, params.id, 'full'),
    getPhotoThumbnail: ({ user, params }) => readAuthorizedPhoto(user.id, params.id, 'thumbnail'),
  });
}
