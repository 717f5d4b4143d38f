import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Database } from '../db/database.js';
import { users, type UserRow } from '../db/schema/accounts.js';
import type { User } from '../schemas/common.js';

type NewUser = Omit<typeof users.$inferInsert, 'id' | 'createdAt'>;

/** The caller must have verified `email`: invites are granted by address. */
export function createUser({ db, clock }: AppContext, fields: NewUser): UserRow {
  return db
    .insert(users)
    .values({ ...fields, id: randomUUID(), createdAt: clock.now() })
    .returning()
    .get();
}

export function findUserById(db: Database, userId: string): UserRow | undefined {
  return db.select().from(users).where(eq(users.id, userId)).get();
}

export function findUserByEmail(db: Database, email: string): UserRow | undefined {
  return db.select().from(users).where(eq(users.email, email)).get();
}

export function toUser({ id, email, displayName, locale, createdAt }: UserRow): User {
  return { id, email, displayName, locale, createdAt: createdAt.toISOString() };
}
