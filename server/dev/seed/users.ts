import { hash as hashPassword } from '@node-rs/argon2';
import type { AppContext } from '../../src/context.js';
import type { UserRow } from '../../src/db/schema/accounts.js';
import { createUser } from '../../src/services/users.js';

export const SEED_PASSWORD = 'solbakken';

export type SeedUserName = 'ingrid' | 'jonas' | 'maja' | 'ole';
export type SeedUsers = Record<SeedUserName, UserRow>;

export async function seedUsers(context: AppContext): Promise<SeedUsers> {
  const passwordHash = await hashPassword(SEED_PASSWORD);

  function seedUser(name: SeedUserName, displayName: string): UserRow {
    return createUser(context, {
      email: `${name}@example.com`,
      displayName,
      locale: 'en',
      passwordHash,
    });
  }

  return {
    ingrid: seedUser('ingrid', 'Ingrid Berg'),
    jonas: seedUser('jonas', 'Jonas Berg'),
    maja: seedUser('maja', 'Maja Lund'),
    ole: seedUser('ole', 'Ole Dahl'),
  };
}
