import { describe, expect, it } from 'vitest';
import { listStays } from '../../src/services/stayQueries.js';
import { buildAllDayEvent, buildCalendar } from '../support/calendarFiles.js';
import { createTestMember, createTestStay, setUpProperty } from '../support/factories.js';
import { requestFeed } from '../support/feed.js';
import { commitCalendar } from '../support/imports.js';

function buildSingleEventFile(startDate: string, endDate: string, ...lines: string[]) {
  return buildCalendar(buildAllDayEvent(startDate, endDate, ...lines));
}

describe('already added events', () => {
  it('skips a known UID with other dates and reports both ranges', async () => {
    const { server, owner, property } = await setUpProperty();
    const { id, startDate, endDate } = createTestStay(server, property, { importUid: 'a' });

    const { events } = await commitCalendar(
      owner,
      property,
      buildSingleEventFile('2027-08-01', '2027-08-03', 'UID:a'),
    );

    expect(events).toMatchObject([
      {
        status: 'skipped',
        reason: 'dates_changed',
        startDate: '2027-08-01',
        relatedStay: { id, startDate, endDate },
      },
    ]);
  });

  it('skips an unknown UID with the dates and title of a stay', async () => {
    const { server, owner, property } = await setUpProperty();
    const stay = createTestStay(server, property, { title: 'Roof' });
    const file = buildSingleEventFile(stay.startDate, stay.endDate, 'UID:a', 'SUMMARY:Roof');

    const { events } = await commitCalendar(owner, property, file);

    expect(events).toMatchObject([{ status: 'skipped', reason: 'already_added' }]);
  });

  it('links to the stay with the same dates and title when another stay has the UID', async () => {
    const { server, owner, property } = await setUpProperty();
    createTestStay(server, property, { importUid: '1' });
    const stay = createTestStay(server, property, {
      startDate: '2027-08-01',
      endDate: '2027-08-03',
      title: 'Roof',
    });
    const file = buildSingleEventFile(stay.startDate, stay.endDate, 'UID:1', 'SUMMARY:Roof');

    const { events } = await commitCalendar(owner, property, file);

    expect(events).toMatchObject([{ reason: 'already_added', relatedStay: { id: stay.id } }]);
  });

  it("skips the events of the property's own feed", async () => {
    const { server, owner, property } = await setUpProperty();
    createTestStay(server, property);
    const feed = await requestFeed(server, property);

    const { events } = await commitCalendar(owner, property, feed.text);

    expect(events).toMatchObject([{ status: 'skipped', reason: 'already_added' }]);
  });

  it('recognizes an occurrence that was moved after the first import', async () => {
    const { owner, property } = await setUpProperty();
    const series = buildAllDayEvent(
      '2027-08-06',
      '2027-08-08',
      'UID:a',
      'RRULE:FREQ=WEEKLY;COUNT=2',
    );
    const override = buildAllDayEvent(
      '2027-09-01',
      '2027-09-03',
      'UID:a',
      'RECURRENCE-ID:20270813',
    );
    await commitCalendar(owner, property, buildCalendar(series));

    const { events } = await commitCalendar(owner, property, buildCalendar(series, override));

    expect(events.map(({ reason }) => reason)).toEqual(['already_added', 'dates_changed']);
  });

  it('skips an event that the file repeats', async () => {
    const { owner, property } = await setUpProperty();
    const event = buildAllDayEvent('2027-08-01', '2027-08-03');

    const { events } = await commitCalendar(owner, property, buildCalendar(event, event));

    expect(events).toMatchObject([
      { status: 'new' },
      { status: 'skipped', reason: 'duplicate_in_file' },
    ]);
  });

  it('reports a cancelled event as cancelled although its UID is known', async () => {
    const { server, owner, property } = await setUpProperty();
    const stay = createTestStay(server, property, { importUid: 'a' });
    const file = buildSingleEventFile(stay.startDate, stay.endDate, 'UID:a', 'STATUS:CANCELLED');

    const { events } = await commitCalendar(owner, property, file);

    expect(events).toMatchObject([{ status: 'invalid', reason: 'cancelled', nightCount: 4 }]);
  });
});

describe('overlapping events', () => {
  it('names the stored stay that an event overlaps', async () => {
    const { server, owner, property } = await setUpProperty();
    const { id, startDate, endDate } = createTestStay(server, property, { title: 'Roof' });

    const { events } = await commitCalendar(
      owner,
      property,
      buildSingleEventFile('2027-07-13', '2027-07-15'),
    );

    expect(events).toMatchObject([{ status: 'invalid', reason: 'stay_overlap' }]);
    expect(events[0]?.relatedStay).toEqual({
      id,
      title: 'Roof',
      guestName: null,
      kind: 'blocked',
      startDate,
      endDate,
    });
  });

  it('names the earlier event of the file that an event overlaps', async () => {
    const { owner, property } = await setUpProperty();
    const file = buildCalendar(
      buildAllDayEvent('2027-08-05', '2027-08-07', 'SUMMARY:First'),
      buildAllDayEvent('2027-08-01', '2027-08-10'),
    );

    const { events } = await commitCalendar(owner, property, file);

    expect(events[1]).toMatchObject({
      reason: 'stay_overlap',
      relatedStay: { id: null, title: 'First' },
    });
  });

  it('accepts events that share a changeover day with a stay', async () => {
    const { server, owner, property } = await setUpProperty();
    const stay = createTestStay(server, property);
    const file = buildCalendar(
      buildAllDayEvent(stay.endDate, '2027-07-20'),
      buildAllDayEvent('2027-07-05', stay.startDate),
    );

    expect(await commitCalendar(owner, property, file)).toMatchObject({ newCount: 2 });
  });
});

describe('booking window', () => {
  it.each([
    ['maintainer', '2028-07-01', 'SUMMARY:Block', null],
    ['maintainer', '2028-07-02', 'SUMMARY:Block', 'outside_booking_window'],
    ['owner', '2028-07-02', 'SUMMARY:Block', null],
    ['owner', '2028-07-02', 'ATTENDEE:mailto:ole@example.com', 'outside_booking_window'],
  ] as const)(
    'for role %s, end %s and %s returns reason %s',
    async (role, endDate, line, reason) => {
      const { server, property } = await setUpProperty();
      const member = createTestMember(server, property, role);

      const { events } = await commitCalendar(
        member,
        property,
        buildSingleEventFile('2028-06-28', endDate, line),
      );

      expect(events).toMatchObject([{ reason }]);
    },
  );
});

describe('guest', () => {
  it('is the first attendee who is a member', async () => {
    const { server, owner, property } = await setUpProperty();
    const attendees = ['ATTENDEE:mailto:ole@example.com', `ATTENDEE:mailto:${owner.email}`];

    await commitCalendar(
      owner,
      property,
      buildSingleEventFile('2027-08-01', '2027-08-03', ...attendees),
    );

    expect(listStays(server.db, property.id)).toMatchObject([
      { kind: 'booked', guestEmail: owner.email, guestUserId: owner.id },
    ]);
  });
});
