import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { runInTransaction } from '../../db/database.js';
import { users, type UserRow } from '../../db/schema/accounts.js';
import {
  oauthCodes,
  oauthIdentities,
  type OAuthAttemptRow,
  type OAuthCodeRow,
  type OAuthIdentityRow,
} from '../../db/schema/oauth.js';
import type { OAuthProviderName, ProviderProfile } from '../../gateways/oauth/OAuthProvider.js';
import { ApiError } from '../../lib/apiError.js';
import { calculateCodeChallenge } from '../../lib/pkce.js';
import { generateToken, hashToken } from '../../lib/tokens.js';
import { emailSchema } from '../../schemas/common.js';
import type { ExchangeOAuthCodeRequest, OAuthExchangeResult } from '../../schemas/oauth.js';
import { completeSignIn } from '../signIn.js';
import { createPendingSignIn } from './emailVerification.js';
import { linkIdentityAndSignIn, saveIdentity } from './identities.js';

const CODE_LIFETIME_SECONDS = 60;

interface CodeGrant {
  codeRow: OAuthCodeRow;
  identity: OAuthIdentityRow;
  linkedUser: UserRow | null;
}

/** Returns a code that only the holder of the attempt's PKCE verifier can exchange. */
export function issueOneTimeCode(
  context: AppContext,
  attempt: OAuthAttemptRow,
  profile: ProviderProfile,
): string {
  const { db, clock } = context;
  const code = generateToken();
  runInTransaction(db, () => {
    const identityId = saveIdentity(context, attempt.provider, profile);
    db.insert(oauthCodes)
      .values({
        codeHash: hashToken(code),
        identityId,
        appCodeChallenge: attempt.appCodeChallenge,
        email: emailSchema.safeParse(profile.email).data,
        isEmailVerified: profile.isEmailVerified,
        expiresAt: addSeconds(clock.now(), CODE_LIFETIME_SECONDS),
      })
      .run();
  });
  return code;
}

export function exchangeOneTimeCode(
  context: AppContext,
  providerName: OAuthProviderName,
  request: ExchangeOAuthCodeRequest,
): OAuthExchangeResult {
  const { codeRow, identity, linkedUser } = consumeOneTimeCode(context, providerName, request);
  if (linkedUser) return { status: 'authenticated', ...completeSignIn(context, linkedUser) };

  const { email, isEmailVerified } = codeRow;
  if (email === null || !isEmailVerified) {
    const pendingToken = createPendingSignIn(context, identity.id);
    return { status: 'email_required', pendingToken, email, displayName: identity.displayName };
  }

  const displayName = identity.displayName ?? email.slice(0, email.indexOf('@'));
  const account = { email, displayName, locale: request.locale };
  return { status: 'authenticated', ...linkIdentityAndSignIn(context, identity.id, account) };
}

/** Deletes the code even if a check fails, since a failed check suggests that it was intercepted. */
function consumeOneTimeCode(
  { db, clock }: AppContext,
  providerName: OAuthProviderName,
  { code, codeVerifier }: ExchangeOAuthCodeRequest,
): CodeGrant {
  const isSubmittedCode = eq(oauthCodes.codeHash, hashToken(code));
  const isValid = and(
    eq(oauthCodes.appCodeChallenge, calculateCodeChallenge(codeVerifier)),
    eq(oauthIdentities.provider, providerName),
    gt(oauthCodes.expiresAt, clock.now()),
  );
  const grant = runInTransaction(db, () => {
    const row = db
      .select({ codeRow: oauthCodes, identity: oauthIdentities, linkedUser: users })
      .from(oauthCodes)
      .innerJoin(oauthIdentities, eq(oauthIdentities.id, oauthCodes.identityId))
      .leftJoin(users, eq(users.id, oauthIdentities.userId))
      .where(and(isSubmittedCode, isValid))
      .get();
    db.delete(oauthCodes).where(isSubmittedCode).run();
    return row;
  });
  if (!grant) {
    throw new ApiError(
      'invalid_oauth_code',
      'code is unknown, used, expired, or issued for another provider or codeVerifier',
    );
  }
  return grant;
}
