import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { oauthPendingSignIns } from '../../db/schema/oauth.js';
import { ApiError } from '../../lib/apiError.js';
import { generateToken, hashToken } from '../../lib/tokens.js';
import type { Session } from '../../schemas/auth.js';
import type { ConfirmOAuthEmailRequest, OAuthEmailCodeRequest } from '../../schemas/oauth.js';
import {
  consumeVerificationCode,
  issueVerificationCode,
  sendVerificationCode,
} from '../verificationCodes.js';
import { linkIdentityAndSignIn } from './identities.js';

const PENDING_TOKEN_LIFETIME_MINUTES = 30;

/** Returns a token that proves control of the identity and grants no access to any account. */
export function createPendingSignIn({ db, clock }: AppContext, identityId: string): string {
  const pendingToken = generateToken();
  const expiresAt = addMinutes(clock.now(), PENDING_TOKEN_LIFETIME_MINUTES);
  db.insert(oauthPendingSignIns)
    .values({ tokenHash: hashToken(pendingToken), identityId, expiresAt })
    .run();
  return pendingToken;
}

export async function requestOAuthEmailCode(
  context: AppContext,
  { pendingToken, email, locale }: OAuthEmailCodeRequest,
): Promise<void> {
  requirePendingSignIn(context, pendingToken);
  const issuedCode = issueVerificationCode(context, { email, purpose: 'emailVerification' });
  await sendVerificationCode(context, issuedCode, locale);
}

export function confirmOAuthEmail(
  context: AppContext,
  { pendingToken, email, code, displayName, locale }: ConfirmOAuthEmailRequest,
): Session {
  const { identityId } = requirePendingSignIn(context, pendingToken);
  consumeVerificationCode(context, { email, purpose: 'emailVerification', code });
  return linkIdentityAndSignIn(context, identityId, { email, displayName, locale });
}

function requirePendingSignIn(
  { db, clock }: AppContext,
  pendingToken: string,
): { identityId: string } {
  const pendingSignIn = db
    .select()
    .from(oauthPendingSignIns)
    .where(
      and(
        eq(oauthPendingSignIns.tokenHash, hashToken(pendingToken)),
        gt(oauthPendingSignIns.expiresAt, clock.now()),
      ),
    )
    .get();
  if (!pendingSignIn) {
    throw new ApiError('invalid_pending_token', 'pendingToken is unknown, used or expired');
  }
  return pendingSignIn;
}
