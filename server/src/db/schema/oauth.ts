import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { OAuthProviderName } from '../../gateways/oauth/OAuthProvider.js';
import { timestamp } from '../columns.js';
import { users } from './accounts.js';

/** Saved at the provider's callback, before an account exists, since Apple sends the name once. */
export const oauthIdentities = sqliteTable(
  'oauth_identities',
  {
    id: text().primaryKey(),
    provider: text().$type<OAuthProviderName>().notNull(),
    subject: text().notNull(),
    /** Null until an email address is verified, by the provider or by code. */
    userId: text().references(() => users.id, { onDelete: 'cascade' }),
    displayName: text(),
    /** Kept for revocation. It is unusable without the provider's client secret. */
    refreshToken: text(),
    updatedAt: timestamp().notNull(),
  },
  (table) => [
    uniqueIndex('oauth_identities_provider_subject_unique').on(table.provider, table.subject),
    index('oauth_identities_user_id_index').on(table.userId),
  ],
);

/** A sign-in that awaits the callback. Apple's cross-site form post carries no SameSite cookie. */
export const oauthAttempts = sqliteTable('oauth_attempts', {
  stateHash: text().primaryKey(),
  provider: text().$type<OAuthProviderName>().notNull(),
  nonce: text().notNull(),
  codeVerifier: text().notNull(),
  appReturnUrl: text().notNull(),
  appState: text().notNull(),
  appCodeChallenge: text().notNull(),
  expiresAt: timestamp().notNull(),
});

/** A one-time code that awaits the app's exchange. */
export const oauthCodes = sqliteTable('oauth_codes', {
  codeHash: text().primaryKey(),
  identityId: text()
    .notNull()
    .references(() => oauthIdentities.id, { onDelete: 'cascade' }),
  appCodeChallenge: text().notNull(),
  email: text(),
  isEmailVerified: integer({ mode: 'boolean' }).notNull(),
  expiresAt: timestamp().notNull(),
});

/** A sign-in that awaits the verification of an email address by code. */
export const oauthPendingSignIns = sqliteTable('oauth_pending_sign_ins', {
  tokenHash: text().primaryKey(),
  identityId: text()
    .notNull()
    .references(() => oauthIdentities.id, { onDelete: 'cascade' }),
  expiresAt: timestamp().notNull(),
});

export type OAuthIdentityRow = typeof oauthIdentities.$inferSelect;
export type OAuthAttemptRow = typeof oauthAttempts.$inferSelect;
export type OAuthCodeRow = typeof oauthCodes.$inferSelect;
