import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { StayKind, StaySource } from '../../schemas/stays.js';
import { timestamp } from '../columns.js';
import { users } from './accounts.js';
import { properties } from './properties.js';

export const stays = sqliteTable(
  'stays',
  {
    id: text().primaryKey(),
    propertyId: text()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    kind: text().$type<StayKind>().notNull(),
    startDate: text().notNull(),
    endDate: text().notNull(),
    guestEmail: text(),
    guestUserId: text().references(() => users.id, { onDelete: 'set null' }),
    title: text(),
    note: text(),
    source: text().$type<StaySource>().notNull().default('app'),
    importUid: text(),
    createdBy: text().references(() => users.id, { onDelete: 'set null' }),
    updatedAt: timestamp().notNull(),
    version: integer().notNull().default(1),
  },
  (table) => [
    uniqueIndex('stays_property_id_start_date_unique').on(table.propertyId, table.startDate),
    // Without these three, deleting an account would scan the whole table.
    index('stays_guest_email_index')
      .on(table.guestEmail)
      .where(sql`guest_email is not null`),
    index('stays_guest_user_id_index')
      .on(table.guestUserId)
      .where(sql`guest_user_id is not null`),
    index('stays_created_by_index').on(table.createdBy),
    check('stays_date_order', sql`start_date < end_date`),
  ],
);

export type StayRow = typeof stays.$inferSelect;
