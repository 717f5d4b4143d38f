import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { BookingWindowMonths } from '../../schemas/properties.js';
import { timestamp } from '../columns.js';
import { users } from './accounts.js';

export const properties = sqliteTable(
  'properties',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    timezone: text().notNull(),
    bookingWindowMonths: integer().$type<BookingWindowMonths>().notNull(),
    feedToken: text().notNull().unique('properties_feed_token_unique'),
    createdBy: text().references(() => users.id, { onDelete: 'set null' }),
    updatedAt: timestamp().notNull(),
    version: integer().notNull().default(1),
    // House info is last, so that reading the columns above never loads its overflow pages.
    address: text(),
    sizeSqm: real(),
    rooms: integer(),
    bedrooms: integer(),
    heating: text(),
    amenities: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    description: text(),
    checkInNotes: text(),
    checkOutNotes: text(),
    houseRules: text(),
  },
  (table) => [index('properties_created_by_index').on(table.createdBy)],
);

export const emergencyContacts = sqliteTable(
  'emergency_contacts',
  {
    id: text().primaryKey(),
    propertyId: text()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    label: text().notNull(),
    phone: text().notNull(),
    note: text(),
    order: integer().notNull(),
  },
  (table) => [index('emergency_contacts_property_id_index').on(table.propertyId, table.order)],
);

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    propertyId: text()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    storagePath: text().notNull(),
    /** Hash of the uploaded bytes, by which a retried upload is recognized. */
    contentHash: text().notNull(),
    caption: text(),
    order: integer().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdBy: text().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('photos_property_id_index').on(table.propertyId, table.order),
    index('photos_created_by_index').on(table.createdBy),
  ],
);

/** Photos whose row is deleted and whose files still await removal. */
export const deletedPhotos = sqliteTable('deleted_photos', { storagePath: text().primaryKey() });

export type PropertyRow = typeof properties.$inferSelect;
export type PhotoRow = typeof photos.$inferSelect;
