import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { getDatabasePath, openDatabase } from '../../src/db/database.js';
import { photos } from '../../src/db/schema/properties.js';
import { deletePhotoRows } from '../../src/services/photoCleanup.js';
import { buildAllDayEvent, buildCalendar } from '../support/calendarFiles.js';
import { listPhotoFiles, sampleJpeg } from '../support/photos.js';
import { repeatAction } from '../support/repeatAction.js';
import {
  getFutureNight,
  setUpServerProcess,
  startServerProcess,
  waitUntil,
} from './serverProcess.js';

const MEGABYTE = 1024 * 1024;

/**
 * Makes the insert of one stay hang. It first overflows the page cache, which forces the
 * transaction's uncommitted pages into the WAL file, where the test can observe them.
 */
function installHangingTrigger(databasePath: string, startDate: string) {
  const connection = new Sqlite(databasePath);
  connection.exec(`
    CREATE TABLE padding (content BLOB);
    CREATE TRIGGER hang AFTER INSERT ON stays WHEN NEW.start_date = '${startDate}' BEGIN
      INSERT INTO padding VALUES (zeroblob(${32 * MEGABYTE}));
      SELECT count(*) FROM (WITH RECURSIVE loop AS (SELECT 1 UNION ALL SELECT 1 FROM loop) SELECT * FROM loop);
    END`);
  connection.close();
}

describe('SIGKILL', () => {
  it('during concurrent writes loses no acknowledged write', async () => {
    const { server, blockNight, fetchStaysAfterRestart } = await setUpServerProcess();
    const acknowledgedStays: unknown[] = [];
    let nightIndex = 0;
    const writers = Promise.allSettled(
      Array.from({ length: 8 }, () =>
        repeatAction(Infinity, async () =>
          acknowledgedStays.push((await blockNight(nightIndex++).expect(201)).body),
        ),
      ),
    );
    await waitUntil(() => acknowledgedStays.length >= 100);

    await server.sendSignal('SIGKILL');
    await writers;

    expect(await fetchStaysAfterRestart()).toEqual(expect.arrayContaining(acknowledgedStays));
  });

  it('at event 1,500 of an import leaves none of its stays', async () => {
    const { server, dataDirectory, api, propertyId, blockNight, fetchStaysAfterRestart } =
      await setUpServerProcess();
    const { body: earlierStay } = await blockNight(0).expect(201);
    const nights = Array.from({ length: 2_000 }, (_, index) => getFutureNight(index + 1));
    const file = buildCalendar(
      ...nights.map(({ startDate, endDate }) => buildAllDayEvent(startDate, endDate)),
    );
    const databasePath = getDatabasePath(dataDirectory);
    installHangingTrigger(databasePath, getFutureNight(1_500).startDate);
    const importRequest = Promise.allSettled([
      api
        .post('/imports/commit')
        .field({ propertyId })
        .attach('file', Buffer.from(file), 'calendar.ics'),
    ]);
    await waitUntil(() => statSync(`${databasePath}-wal`).size > 8 * MEGABYTE);

    await server.sendSignal('SIGKILL');
    await importRequest;

    expect(await fetchStaysAfterRestart()).toEqual([earlierStay]);
  });

  it("between the deletion of a photo's row and its files leaves no file", async () => {
    const { server, dataDirectory, api, propertyId } = await setUpServerProcess();
    const id = randomUUID();
    await api
      .post('/photos')
      .field({ id, propertyId })
      .attach('file', sampleJpeg, 'photo.jpg')
      .expect(201);
    await server.sendSignal('SIGKILL');
    const db = openDatabase(dataDirectory);
    deletePhotoRows(db, eq(photos.id, id));
    db.$client.close();

    await startServerProcess(dataDirectory);

    await expect.poll(() => listPhotoFiles({ dataDirectory })).toEqual([]);
  });
});
