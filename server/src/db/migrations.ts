import { fileURLToPath } from 'node:url';
import type Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations and leaves foreign keys enforced. */
export function runMigrations(
  connection: Sqlite.Database,
  migrationsDirectory = MIGRATIONS_DIRECTORY,
): void {
  // drizzle-kit alters a table by copying and dropping it, and with foreign keys on, the drop
  // cascades to every child row. The PRAGMA that it emits has no effect inside a transaction.
  connection.pragma('foreign_keys = OFF');
  try {
    migrate(drizzle({ client: connection }), { migrationsFolder: migrationsDirectory });
  } finally {
    connection.pragma('foreign_keys = ON');
  }

  const violation = connection.prepare('PRAGMA foreign_key_check').get();
  if (violation) {
    throw new Error(`Foreign key violation after migration: ${JSON.stringify(violation)}`);
  }
}
