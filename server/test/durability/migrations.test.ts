import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';
import { getDatabasePath } from '../../src/db/database.js';
import { MIGRATIONS_DIRECTORY, runMigrations } from '../../src/db/migrations.js';
import { readAllRows } from '../support/databaseContent.js';
import { createApiClient } from '../support/factories.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { startTestServer } from '../support/testServer.js';

const FIXTURE_DIRECTORY = new URL('../fixtures/', import.meta.url);
const RELEASE_FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY).filter((name) =>
  name.endsWith('.sql'),
);

function loadReleaseDatabase(fixtureName: string) {
  const fixtureSql = readFileSync(new URL(fixtureName, FIXTURE_DIRECTORY), 'utf8');
  const dataDirectory = createTemporaryDirectory();
  const connection = new Sqlite(getDatabasePath(dataDirectory)).exec(fixtureSql);
  onTestFinished(() => void connection.close());
  return { dataDirectory, connection, releaseRows: readAllRows(connection) };
}

/** Returns a directory with the real migrations followed by one that runs `statements`. */
function appendMigration(statements: string[]) {
  const directory = createTemporaryDirectory();
  cpSync(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(readFileSync(journalPath, 'utf8'));
  journal.entries.push({ tag: 'appended', when: journal.entries.at(-1).when + 1 });
  writeFileSync(journalPath, JSON.stringify(journal));
  writeFileSync(path.join(directory, 'appended.sql'), statements.join('--> statement-breakpoint'));
  return directory;
}

/** Returns the statements that drizzle-kit generates to alter a column of `tableName`. */
function buildRebuildStatements(connection: Sqlite.Database, tableName: string) {
  const definition = connection
    .prepare('SELECT sql FROM sqlite_schema WHERE name = ?')
    .pluck()
    .get(tableName);
  return [
    'PRAGMA foreign_keys=OFF',
    String(definition).replace(tableName, `__new_${tableName}`),
    `INSERT INTO __new_${tableName} SELECT * FROM ${tableName}`,
    `DROP TABLE ${tableName}`,
    `ALTER TABLE __new_${tableName} RENAME TO ${tableName}`,
    'PRAGMA foreign_keys=ON',
  ];
}

describe.each(RELEASE_FIXTURE_NAMES)('the database in %s', (fixtureName) => {
  it('has rows in every table of the fixture', () => {
    const { releaseRows } = loadReleaseDatabase(fixtureName);

    expect(Object.keys(releaseRows).filter((name) => releaseRows[name].length === 0)).toEqual([]);
  });

  it('keeps every row through the current migrations', () => {
    const { connection, releaseRows } = loadReleaseDatabase(fixtureName);

    runMigrations(connection);

    expect(readAllRows(connection)).toMatchObject(releaseRows);
  });

  it.each(['users', 'properties'])('keeps every row when a migration rebuilds %s', (tableName) => {
    const { connection, releaseRows } = loadReleaseDatabase(fixtureName);
    runMigrations(connection);

    runMigrations(connection, appendMigration(buildRebuildStatements(connection, tableName)));

    expect(readAllRows(connection)).toMatchObject(releaseRows);
  });

  it('keeps every row when a migration fails', () => {
    const { connection, releaseRows } = loadReleaseDatabase(fixtureName);
    const migrationsDirectory = appendMigration(['DELETE FROM stays', 'DROP TABLE unknown']);

    expect(() => runMigrations(connection, migrationsDirectory)).toThrow('DROP TABLE unknown');
    expect(readAllRows(connection)).toEqual(releaseRows);
  });

  it('is rejected when a migration orphans rows', () => {
    const { connection } = loadReleaseDatabase(fixtureName);

    expect(() => runMigrations(connection, appendMigration(['DELETE FROM properties']))).toThrow(
      'Foreign key violation',
    );
  });

  it('is served by the current code', async () => {
    const server = await startTestServer({
      config: { dataDirectory: loadReleaseDatabase(fixtureName).dataDirectory },
    });

    const { body } = await server.anonymous
      .post('/auth/email')
      .send({ email: 'ingrid@example.com', password: 'correct horse' });

    const response = await createApiClient(server, body.token).get('/properties');
    expect(response.body).toMatchObject([{ name: 'Solbakken', role: 'owner' }]);
  });
});

describe('the connection', () => {
  it.each([
    ['journal_mode', 'wal'],
    ['synchronous', 2],
    ['foreign_keys', 1],
  ])('has %s = %s', async (pragma, expectedValue) => {
    const { db } = await startTestServer();

    expect(db.$client.pragma(pragma, { simple: true })).toBe(expectedValue);
  });
});
