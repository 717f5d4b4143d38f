import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Role } from '../../schemas/common.js';
import type { InviteStatus } from '../../schemas/invites.js';
import type { Notice } from '../../schemas/properties.js';
import { timestamp } from '../columns.js';
import { users } from './accounts.js';
import { properties } from './properties.js';

export const memberships = sqliteTable(
  'memberships',
  {
    id: text().primaryKey(),
    propertyId: text()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: text().$type<Role>().notNull(),
    colorIndex: integer().notNull(),
    pushEnabled: integer({ mode: 'boolean' }).notNull().default(false),
    notices: text({ mode: 'json' }).$type<Notice[]>().notNull().default([]),
    joinedAt: timestamp().notNull(),
  },
  (table) => [
    uniqueIndex('memberships_property_id_user_id_unique').on(table.propertyId, table.userId),
    index('memberships_user_id_index').on(table.userId),
  ],
);

export const invites = sqliteTable(
  'invites',
  {
    id: text().primaryKey(),
    propertyId: text()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    role: text().$type<Role>().notNull(),
    status: text().$type<InviteStatus>().notNull(),
    /** Null once cancelled. An accepted invite keeps it, so its link still opens the property. */
    tokenHash: text().unique('invites_token_hash_unique'),
    tokenExpiresAt: timestamp(),
    invitedBy: text().references(() => users.id, { onDelete: 'set null' }),
    acceptedBy: text().references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamp().notNull(),
    sentAt: timestamp(),
    acceptedAt: timestamp(),
  },
  (table) => [
    uniqueIndex('invites_pending_unique')
      .on(table.propertyId, table.email)
      .where(sql`status = 'pending'`),
    index('invites_property_id_index').on(table.propertyId),
    index('invites_email_index').on(table.email),
    index('invites_invited_by_index').on(table.invitedBy),
    index('invites_accepted_by_index').on(table.acceptedBy),
  ],
);

/** One row per invite email, counted towards the sender's daily limit. */
export const inviteEmails = sqliteTable(
  'invite_emails',
  {
    id: integer().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamp().notNull(),
  },
  (table) => [index('invite_emails_user_id_index').on(table.userId, table.createdAt)],
);

export type MembershipRow = typeof memberships.$inferSelect;
export type InviteRow = typeof invites.$inferSelect;
