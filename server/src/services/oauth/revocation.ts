import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { oauthIdentities } from '../../db/schema/oauth.js';
import type { OAuthProviderName } from '../../gateways/oauth/OAuthProvider.js';

export interface ProviderRefreshToken {
  provider: OAuthProviderName;
  refreshToken: string;
}

/** Call it before deleting the user, which cascades to their identities. */
export function listRefreshTokens(db: Database, userId: string): ProviderRefreshToken[] {
  return db
    .select()
    .from(oauthIdentities)
    .where(eq(oauthIdentities.userId, userId))
    .all()
    .flatMap(({ provider, refreshToken }) => (refreshToken ? [{ provider, refreshToken }] : []));
}

/** Queues the revocations, so that a provider outage cannot prevent an account deletion. */
export function revokeRefreshTokens(
  { oauthProviders, backgroundTasks }: AppContext,
  refreshTokens: ProviderRefreshToken[],
): void {
  for (const { provider, refreshToken } of refreshTokens) {
    backgroundTasks.enqueue('revokeRefreshToken', () =>
      oauthProviders[provider]?.revokeRefreshToken?.(refreshToken),
    );
  }
}
