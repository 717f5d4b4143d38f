import type { OAuthProviderName } from '../../src/gateways/oauth/OAuthProvider.js';

export interface MockAccount {
  subject: string;
  firstName: string;
  lastName: string;
  email?: string;
  /** Shown on the consent page: the case that this account demonstrates. */
  description?: string;
  /** Merged over the ID token's default claims. */
  claims?: Record<string, unknown>;
}

export type MockAccounts = Record<OAuthProviderName, MockAccount[]>;
