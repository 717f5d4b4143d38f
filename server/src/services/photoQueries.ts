import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../db/database.js';
import { photos, type PhotoRow } from '../db/schema/properties.js';
import type { Photo } from '../schemas/photos.js';

const getPhotosQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(photos)
    .where(eq(photos.propertyId, sql.placeholder('propertyId')))
    .orderBy(photos.order)
    .prepare(),
);

export function listPhotos(db: Database, propertyId: string): Photo[] {
  return getPhotosQuery(db).all({ propertyId }).map(toPhoto);
}

export function findPhotoRow(db: Database, id: string): PhotoRow | undefined {
  return db.select().from(photos).where(eq(photos.id, id)).get();
}

export function findCoverPhoto(db: Database, propertyId: string): Photo | null {
  const firstPhoto = getPhotosQuery(db).get({ propertyId });
  return firstPhoto ? toPhoto(firstPhoto) : null;
}

export function toPhoto({ id, propertyId, caption, order, width, height }: PhotoRow): Photo {
  return {
    id,
    propertyId,
    caption,
    order,
    width,
    height,
    url: `/photos/${id}/file`,
    thumbnailUrl: `/photos/${id}/thumbnail`,
  };
}
