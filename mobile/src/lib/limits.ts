import { z } from 'zod';
import {
  zPreviewRotationRequest,
  zReorderPhotosRequest,
  zUpdateHouseInfoRequest,
} from '../api/generated/zod.gen';

const { amenities, emergencyContacts, rooms } = zUpdateHouseInfoRequest.shape;

function getMaxItemCount(schema: z.ZodType): number {
  return z.toJSONSchema(schema).maxItems ?? Infinity;
}

export const MAX_AMENITY_COUNT = getMaxItemCount(amenities);
export const MAX_CONTACT_COUNT = getMaxItemCount(emergencyContacts);
export const MAX_PHOTO_COUNT = getMaxItemCount(zReorderPhotosRequest.shape.photoIds);
export const MAX_ROOM_COUNT = rooms.unwrap().unwrap().maxValue ?? Infinity;
export const MAX_WEEK_COUNT = zPreviewRotationRequest.shape.weekCount.maxValue ?? Infinity;

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** OpenAPI cannot express it. The server enforces it too, since a picker may report no size. */
export const MAX_IMPORT_MEGABYTES = 2;
