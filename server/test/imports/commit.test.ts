import { describe, expect, it } from 'vitest';
import { listStays } from '../../src/services/stayQueries.js';
import { buildAllDayEvent, buildCalendar } from '../support/calendarFiles.js';
import { createTestStay, setUpProperty } from '../support/factories.js';
import { commitCalendar, uploadCalendar } from '../support/imports.js';
import { getSentMessages, setUpPushRecipient } from '../support/pushRecipients.js';

const file = buildCalendar(
  buildAllDayEvent('2027-07-12', '2027-07-15', 'UID:a', 'SUMMARY:Roof', 'DESCRIPTION:Ladder'),
  buildAllDayEvent('2027-08-01', '2027-08-03', 'UID:b', 'ATTENDEE:mailto:ole@example.com'),
);

describe('POST /imports/preview', () => {
  it('lists each event with its dates and nights', async () => {
    const { owner, property } = await setUpProperty();

    const response = await uploadCalendar('preview', owner, property, file);

    expect(response.body.events).toMatchObject([
      {
        status: 'new',
        title: 'Roof',
        startDate: '2027-07-12',
        endDate: '2027-07-15',
        nightCount: 3,
      },
      { status: 'new', kind: 'booked', guestEmail: 'ole@example.com', nightCount: 2 },
    ]);
  });

  it('saves nothing', async () => {
    const { server, owner, property } = await setUpProperty();

    await uploadCalendar('preview', owner, property, file).expect(200);

    expect(listStays(server.db, property.id)).toEqual([]);
  });

  it('tells the client to unpack a zipped export', async () => {
    const { owner, property } = await setUpProperty();
    const zipHeader = Buffer.from('504b0304140008000800a5b2', 'hex');

    const response = await uploadCalendar('preview', owner, property, zipHeader).expect(422);

    expect(response.body).toEqual({
      code: 'import_not_utf8',
      message: expect.stringContaining('unpack'),
    });
  });
});

describe('POST /imports/commit', () => {
  it('saves the note, UID and origin of an event', async () => {
    const { server, owner, property } = await setUpProperty();

    await commitCalendar(owner, property, file);

    expect(listStays(server.db, property.id)[0]).toMatchObject({
      note: 'Ladder',
      source: 'import',
      importUid: 'a',
      createdBy: owner.id,
    });
  });

  it('classifies again against a stay saved after the preview', async () => {
    const { server, owner, property } = await setUpProperty();
    await uploadCalendar('preview', owner, property, file);
    createTestStay(server, property);

    expect(await commitCalendar(owner, property, file)).toMatchObject({
      newCount: 1,
      invalidCount: 1,
    });
  });

  it('saves each event once when two commits run concurrently', async () => {
    const { server, owner, property } = await setUpProperty();

    await Promise.all([
      commitCalendar(owner, property, file),
      commitCalendar(owner, property, file),
    ]);

    expect(listStays(server.db, property.id)).toHaveLength(2);
  });

  it('saves nothing when a later insert fails', async () => {
    const { server, owner, property } = await setUpProperty();
    server.db.$client.exec(`
      create trigger reject_booking before insert on stays when new.kind = 'booked'
      begin select raise(abort, 'write failed'); end`);

    await uploadCalendar('commit', owner, property, file).expect(500);

    expect(listStays(server.db, property.id)).toEqual([]);
  });

  it('sends a member one notification, for the first stay', async () => {
    const { server, owner, property } = await setUpPushRecipient();

    await commitCalendar(owner, property, file);

    expect(await getSentMessages(server)).toMatchObject([
      { payload: { action: 'created', startDate: '2027-07-12' } },
    ]);
  });
});
