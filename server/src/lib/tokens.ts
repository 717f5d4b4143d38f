import { createHash, randomBytes } from 'node:crypto';

/** Returns a random URL-safe token of 4 characters per 3 bytes. */
export function generateToken(byteCount = 32): string {
  return randomBytes(byteCount).toString('base64url');
}

/** Tokens are stored hashed, so that a copy of the database grants no access. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
