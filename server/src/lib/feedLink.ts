import { generateToken } from './tokens.js';

/** Returns 32 random URL-safe characters. */
export function generateFeedToken(): string {
  return generateToken(24);
}

export function getFeedUrl(publicUrl: string, feedToken: string): string {
  return `${publicUrl}/feed/${feedToken}.ics`;
}
