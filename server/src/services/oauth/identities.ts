import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import { oauthIdentities, oauthPendingSignIns } from '../../db/schema/oauth.js';
import type { OAuthProviderName, ProviderProfile } from '../../gateways/oauth/OAuthProvider.js';
import type { Session } from '../../schemas/auth.js';
import { displayNameSchema, type User } from '../../schemas/common.js';
import { completeSignIn } from '../signIn.js';
import { createUser, findUserByEmail } from '../users.js';

/** Inserts or updates the identity and returns its id. Values that `profile` lacks are kept. */
export function saveIdentity(
  { db, clock }: AppContext,
  provider: OAuthProviderName,
  profile: ProviderProfile,
): string {
  // Drizzle omits undefined fields from an update.
  const fields = {
    displayName: displayNameSchema.safeParse(profile.displayName).data,
    refreshToken: profile.refreshToken ?? undefined,
    updatedAt: clock.now(),
  };
  return db
    .insert(oauthIdentities)
    .values({ ...fields, id: randomUUID(), provider, subject: profile.subject })
    .onConflictDoUpdate({
      target: [oauthIdentities.provider, oauthIdentities.subject],
      set: fields,
    })
    .returning()
    .get().id;
}

/** Creates the account of `account.email` unless it exists. That address must be verified. */
export function linkIdentityAndSignIn(
  context: AppContext,
  identityId: string,
  account: Pick<User, 'email' | 'displayName' | 'locale'>,
): Session {
  const { db } = context;
  return runInTransaction(db, () => {
    const user = findUserByEmail(db, account.email) ?? createUser(context, account);
    db.update(oauthIdentities)
      .set({ userId: user.id })
      .where(eq(oauthIdentities.id, identityId))
      .run();
    // A remaining pending token could otherwise move the identity to another account.
    db.delete(oauthPendingSignIns).where(eq(oauthPendingSignIns.identityId, identityId)).run();
    return completeSignIn(context, user);
  });
}
