import { createHash } from 'node:crypto';

/** The S256 transformation of RFC 7636, section 4.2. Synchronous, for use inside a transaction. */
export function calculateCodeChallenge(codeVerifier: string): string {
  return createHash('sha256').update(codeVerifier).digest('base64url');
}
