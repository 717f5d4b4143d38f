import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { count, type SQL } from 'drizzle-orm';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { runMigrations } from './migrations.js';

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

export function getDatabasePath(dataDirectory: string): string {
  return path.join(dataDirectory, 'kabino.sqlite');
}

/** Opens or creates the database in `dataDirectory` and applies pending migrations. */
export function openDatabase(dataDirectory: string): Database {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const connection = new Sqlite(getDatabasePath(dataDirectory));
  connection.pragma('journal_mode = WAL');
  // WAL defaults to NORMAL, which can lose acknowledged commits on power loss.
  connection.pragma('synchronous = FULL');
  // Deleted addresses and door codes would otherwise stay readable in the file's free space.
  connection.pragma('secure_delete = ON');
  runMigrations(connection);
  return createDatabase(connection);
}

export function createDatabase(connection: Sqlite.Database): Database {
  return drizzle({ client: connection, casing: 'snake_case' });
}

/**
 * Runs a synchronous check-then-write atomically; a nested call becomes a savepoint. There is one
 * connection, so every query on `db` inside `callback` belongs to the transaction.
 */
export function runInTransaction<T>(db: Database, callback: () => T): T {
  return db.transaction(callback, { behavior: 'immediate' });
}

/** Returns a getter that prepares the query on first use and then reuses it, per database. */
export function definePreparedQuery<T>(prepare: (db: Database) => T): (db: Database) => T {
  const queries = new WeakMap<Database, T>();
  return (db) => {
    let query = queries.get(db);
    if (!query) {
      query = prepare(db);
      queries.set(db, query);
    }
    return query;
  };
}

/** The synchronous equivalent of `db.$count`, for use inside transactions. */
export function countRows(db: Database, table: SQLiteTable, condition?: SQL): number {
  return db.select({ rowCount: count() }).from(table).where(condition).get()?.rowCount ?? 0;
}
