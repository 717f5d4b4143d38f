import { randomUUID } from 'node:crypto';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { eq, lt, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { definePreparedQuery, type Database } from '../db/database.js';
import { sessions, users, type UserRow } from '../db/schema/accounts.js';
import { generateToken, hashToken } from '../lib/tokens.js';

// More than a year, because users open the app seasonally.
const IDLE_TIMEOUT_MS = 400 * millisecondsInDay;
// Recording every use would turn each read request into a disk write.
const LAST_USED_RESOLUTION_MS = millisecondsInHour;

export interface ActiveSession {
  sessionId: string;
  user: UserRow;
}

const getSessionQuery = definePreparedQuery((db) =>
  db
    .select({ sessionId: sessions.id, lastUsedAt: sessions.lastUsedAt, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare(),
);

/** Returns the session token, which is not recoverable afterwards. */
export function createSession({ db, clock }: AppContext, userId: string): string {
  const token = generateToken();
  db.insert(sessions)
    .values({ id: randomUUID(), tokenHash: hashToken(token), userId, lastUsedAt: clock.now() })
    .run();
  return token;
}

/** Returns the session of `token` and restarts its idle timeout, unless it is unknown or expired. */
export function resumeSession({ db, clock }: AppContext, token: string): ActiveSession | undefined {
  const session = getSessionQuery(db).get({ tokenHash: hashToken(token) });
  if (!session) return undefined;

  const { sessionId, lastUsedAt, user } = session;
  const now = clock.now();
  const idleMs = now.getTime() - lastUsedAt.getTime();
  if (idleMs > IDLE_TIMEOUT_MS) return undefined;
  if (idleMs > LAST_USED_RESOLUTION_MS) {
    db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, sessionId)).run();
  }
  return { sessionId, user };
}

export function revokeSession(db: Database, sessionId: string): void {
  db.delete(sessions).where(eq(sessions.id, sessionId)).run();
}

export function revokeAllSessions(db: Database, userId: string): void {
  db.delete(sessions).where(eq(sessions.userId, userId)).run();
}

export function pruneSessions(db: Database, now: Date): void {
  db.delete(sessions)
    .where(lt(sessions.lastUsedAt, new Date(now.getTime() - IDLE_TIMEOUT_MS)))
    .run();
}
