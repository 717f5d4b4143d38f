import { and, eq, or } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction, type Database } from '../db/database.js';
import { deviceTokens } from '../db/schema/accounts.js';
import type { RegisterDeviceTokenRequest } from '../schemas/notifications.js';
import type { ActiveSession } from './sessions.js';

/** Moves `token` from any other session or account, and replaces this session's previous token. */
export function registerDeviceToken(
  { db, clock }: AppContext,
  { sessionId, user }: ActiveSession,
  { token, platform }: RegisterDeviceTokenRequest,
): void {
  const isSameToken = eq(deviceTokens.token, token);
  const isSameDevice = and(
    eq(deviceTokens.sessionId, sessionId),
    eq(deviceTokens.platform, platform),
  );
  runInTransaction(db, () => {
    db.delete(deviceTokens).where(or(isSameToken, isSameDevice)).run();
    db.insert(deviceTokens)
      .values({ token, platform, sessionId, userId: user.id, updatedAt: clock.now() })
      .run();
  });
}

/** Does nothing if `token` is unknown or has moved to another account. */
export function unregisterDeviceToken(db: Database, userId: string, token: string): void {
  db.delete(deviceTokens)
    .where(and(eq(deviceTokens.token, token), eq(deviceTokens.userId, userId)))
    .run();
}
