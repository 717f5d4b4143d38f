import { hash as hashPassword } from '@node-rs/argon2';
import type { AppContext } from '../../src/context.js';
import type { UserRow } from '../../src/db/schema/accounts.js';
import { createUser } from '../../src/services/users.js';

export const SEED_PASSWORD = 'solbakken';

export type PersonName = 'ingrid' | 'jonas' | 'maja' | 'ole';
export type People = Record<PersonName, UserRow>;

export async function seedPeople(context: AppContext): Promise<People> {
  const passwordHash = await hashPassword(SEED_PASSWORD);

  function seedPerson(name: PersonName, displayName: string): UserRow {
    return createUser(context, {
      email: `${name}@example.com`,
      displayName,
      locale: 'en',
      passwordHash,
    });
  }

  return {
    ingrid: seedPerson('ingrid', 'Ingrid Berg'),
    jonas: seedPerson('jonas', 'Jonas Berg'),
    maja: seedPerson('maja', 'Maja Lund'),
    ole: seedPerson('ole', 'Ole Dahl'),
  };
}
