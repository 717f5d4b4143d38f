import { describe, expect, it } from 'vitest';
import { buildAllDayEvent, buildCalendar } from '../support/calendarFiles.js';
import { setUpProperty } from '../support/factories.js';
import { commitCalendar } from '../support/imports.js';

const augustBooking = buildAllDayEvent('2027-08-01', '2027-08-03', 'UID:cabin');
const septemberBooking = buildAllDayEvent('2027-09-01', '2027-09-03', 'UID:cabin');
const octoberBooking = buildAllDayEvent('2027-10-01', '2027-10-03', 'UID:cabin');

describe('events with the same UID and SEQUENCE', () => {
  it('imports each one that has its own start', async () => {
    const { owner, property } = await setUpProperty();
    const file = buildCalendar(augustBooking, septemberBooking);

    expect(await commitCalendar(owner, property, file)).toMatchObject({ newCount: 2 });
  });

  it('imports only the added booking of a later export', async () => {
    const { owner, property } = await setUpProperty();
    await commitCalendar(owner, property, buildCalendar(augustBooking, septemberBooking));
    const laterFile = buildCalendar(septemberBooking, octoberBooking);

    const { events } = await commitCalendar(owner, property, laterFile);

    expect(events.map(({ reason }) => reason)).toEqual(['already_added', null]);
  });

  it('imports the later DTSTAMP of two with the same start', async () => {
    const { owner, property } = await setUpProperty();
    const file = buildCalendar(
      buildAllDayEvent('2027-08-01', '2027-08-03', 'UID:cabin', 'DTSTAMP:20270101T100000Z'),
      buildAllDayEvent('2027-08-01', '2027-08-05', 'UID:cabin', 'DTSTAMP:20270201T100000Z'),
    );

    const { events } = await commitCalendar(owner, property, file);

    expect(events.map(({ reason }) => reason)).toEqual(['duplicate_in_file', null]);
  });
});
