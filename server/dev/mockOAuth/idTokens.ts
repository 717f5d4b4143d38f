import { generateKeyPairSync } from 'node:crypto';
import { SignJWT } from 'jose';

const KEY_ID = 'mock-signing-key';
const ID_TOKEN_LIFETIME_SECONDS = 600;

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const MOCK_JWKS = {
  keys: [{ ...publicKey.export({ format: 'jwk' }), kid: KEY_ID, alg: 'RS256', use: 'sig' }],
};

export function signIdToken(claims: Record<string, unknown>): Promise<string> {
  const issuedAt = Math.floor(Date.now() / 1000);
  return new SignJWT({ iat: issuedAt, exp: issuedAt + ID_TOKEN_LIFETIME_SECONDS, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
    .sign(privateKey);
}
