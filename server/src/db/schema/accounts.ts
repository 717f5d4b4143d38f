import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Locale } from '../../i18n/locales.js';
import type { DevicePlatform } from '../../schemas/notifications.js';
import { timestamp } from '../columns.js';

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  locale: text().$type<Locale>().notNull(),
  /** Null for an account that only signs in through a provider. */
  passwordHash: text(),
  createdAt: timestamp().notNull(),
});

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: timestamp().notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

export const deviceTokens = sqliteTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text().$type<DevicePlatform>().notNull(),
    updatedAt: timestamp().notNull(),
  },
  (table) => [
    index('device_tokens_user_id_index').on(table.userId),
    index('device_tokens_session_id_index').on(table.sessionId),
  ],
);

/** A row outlives its code by a day, because the rows of an address count towards a daily limit. */
export const verificationCodes = sqliteTable(
  'verification_codes',
  {
    id: integer().primaryKey(),
    email: text().notNull(),
    purpose: text({ enum: ['signUp', 'passwordReset', 'emailVerification'] }).notNull(),
    /** Null once the code is used. */
    codeHash: text(),
    attemptCount: integer().notNull().default(0),
    createdAt: timestamp().notNull(),
  },
  (table) => [index('verification_codes_email_index').on(table.email)],
);

export type UserRow = typeof users.$inferSelect;
export type VerificationPurpose = (typeof verificationCodes.$inferSelect)['purpose'];
