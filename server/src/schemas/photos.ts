import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createOptionalTextSchema, idParamsSchema, idSchema } from './common.js';
import { defineOperation } from './operation.js';

export const photoSchema = z
  .object({
    id: idSchema,
    propertyId: idSchema,
    caption: z.string().nullable(),
    order: z.int32(),
    width: z.int32(),
    height: z.int32(),
    url: z.string().describe('Path relative to the API origin; requires a session token.'),
    thumbnailUrl: z.string().describe('Path relative to the API origin; requires a session token.'),
  })
  .meta({ id: 'Photo' });

const updatePhotoRequestSchema = z
  .object({ caption: createOptionalTextSchema(200).unwrap() })
  .meta({ id: 'UpdatePhotoRequest' });

const reorderPhotosRequestSchema = z
  .object({ photoIds: z.array(idSchema).max(LIMITS.photosPerProperty) })
  .meta({ id: 'ReorderPhotosRequest' });

export const photoOperations = {
  uploadPhoto: defineOperation({
    summary: 'Add a photo to a property',
    method: 'post',
    path: '/photos',
    body: z.object({ id: idSchema, propertyId: idSchema }),
    upload: { maxBytes: LIMITS.photoFileBytes, tooLargeCode: 'photo_too_large' },
    response: { status: 201, schema: photoSchema },
  }),
  updatePhoto: defineOperation({
    summary: 'Change the caption of a photo',
    method: 'patch',
    path: '/photos/:id',
    params: idParamsSchema,
    body: updatePhotoRequestSchema,
    response: { status: 200, schema: photoSchema },
  }),
  deletePhoto: defineOperation({
    summary: 'Delete a photo',
    method: 'delete',
    path: '/photos/:id',
    params: idParamsSchema,
    response: { status: 204 },
  }),
  reorderPhotos: defineOperation({
    summary: 'Set the order of all photos of a property',
    method: 'put',
    path: '/properties/:id/photo-order',
    params: idParamsSchema,
    body: reorderPhotosRequestSchema,
    response: { status: 200, schema: z.array(photoSchema) },
  }),
  getPhotoFile: defineOperation({
    summary: 'Download a photo',
    method: 'get',
    path: '/photos/:id/file',
    params: idParamsSchema,
    response: { status: 200, contentType: 'image/jpeg' },
  }),
  getPhotoThumbnail: defineOperation({
    summary: 'Download the thumbnail of a photo',
    method: 'get',
    path: '/photos/:id/thumbnail',
    params: idParamsSchema,
    response: { status: 200, contentType: 'image/jpeg' },
  }),
};

export type Photo = z.infer<typeof photoSchema>;
