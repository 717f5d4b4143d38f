import type Sqlite from 'better-sqlite3';

/** Returns the rows of every application table, by table name. */
export function readAllRows(connection: Sqlite.Database) {
  const tableNames = connection
    .prepare(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != '__drizzle_migrations'",
    )
    .pluck()
    .all();
  return Object.fromEntries(
    tableNames.map((name) => [name, connection.prepare(`SELECT * FROM ${name} ORDER BY 1`).all()]),
  );
}
