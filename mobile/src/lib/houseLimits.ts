import { z } from 'zod';
import { zReorderPhotosRequest, zUpdateHouseInfoRequest } from '../api/generated/zod.gen';

const { amenities, emergencyContacts, rooms } = zUpdateHouseInfoRequest.shape;

function getMaxItemCount(schema: z.ZodType): number {
  return z.toJSONSchema(schema).maxItems ?? Infinity;
}

export const MAX_AMENITY_COUNT = getMaxItemCount(amenities);
export const MAX_CONTACT_COUNT = getMaxItemCount(emergencyContacts);
export const MAX_PHOTO_COUNT = getMaxItemCount(zReorderPhotosRequest.shape.photoIds);
export const MAX_ROOM_COUNT = rooms.unwrap().unwrap().maxValue ?? Infinity;
