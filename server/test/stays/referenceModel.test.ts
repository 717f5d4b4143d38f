import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Stay } from '../../src/schemas/stays.js';
import { BOOKING, getJulyRange, setUpCalendar } from './setUpCalendar.js';

/** Maps a day of July to its occupant. Consecutive nights with one occupant object are one stay. */
type Nights = Map<number, { kind: string }>;
type Calendar = Awaited<ReturnType<typeof setUpCalendar>>;

interface Command {
  action: 'create' | 'edit' | 'delete' | 'markAvailable';
  kind: 'booked' | 'blocked';
  startDay: number;
  nightCount: number;
  stayIndex: number;
}

const commandArbitrary = fc.record<Command>({
  action: fc.constantFrom('create', 'create', 'create', 'edit', 'delete', 'markAvailable'),
  kind: fc.constantFrom('booked', 'blocked'),
  startDay: fc.integer({ min: 1, max: 23 }),
  nightCount: fc.integer({ min: 1, max: 8 }),
  stayIndex: fc.nat(),
});

function listDays(startDay: number, endDay: number) {
  return Array.from({ length: endDay - startDay }, (_, index) => startDay + index);
}

function listStayDays({ startDate, endDate }: Stay) {
  return listDays(Number(startDate.slice(-2)), Number(endDate.slice(-2)));
}

function listExpectedStays(nights: Nights) {
  const days = listDays(1, 32);
  const startDays = days.filter(
    (day) => nights.has(day) && nights.get(day) !== nights.get(day - 1),
  );
  return startDays.map((startDay) => {
    const endDay = days.find((day) => day > startDay && nights.get(day) !== nights.get(startDay));
    return { ...nights.get(startDay), ...getJulyRange(startDay, Number(endDay)) };
  });
}

/** Moves an occupant from `previousDays` to `days`, unless another occupant has one of them. */
function occupyNights(nights: Nights, kind: string, days: number[], previousDays: number[] = []) {
  if (days.some((day) => nights.has(day) && !previousDays.includes(day))) return false;
  const occupant = { kind };
  for (const day of previousDays) nights.delete(day);
  for (const day of days) nights.set(day, occupant);
  return true;
}

async function runCommand(calendar: Calendar, nights: Nights, stays: Stay[], command: Command) {
  const { action, kind, startDay, nightCount, stayIndex } = command;
  const days = listDays(startDay, startDay + nightCount);
  const range = getJulyRange(startDay, startDay + nightCount);
  const stay = stays[stayIndex % stays.length];

  if (action === 'create') {
    const expectedStatus = occupyNights(nights, kind, days) ? 201 : 422;
    await calendar.postStay({ ...BOOKING, kind, ...range }).expect(expectedStatus);
  } else if (action === 'edit' && stay) {
    const expectedStatus = occupyNights(nights, kind, days, listStayDays(stay)) ? 200 : 422;
    await calendar.putStay(stay, { ...BOOKING, kind, ...range }).expect(expectedStatus);
  } else if (action === 'delete' && stay) {
    for (const day of listStayDays(stay)) nights.delete(day);
    await calendar.deleteStay(stay).expect(204);
  } else if (action === 'markAvailable') {
    const blockedDays = days.filter((day) => nights.get(day)?.kind === 'blocked');
    for (const day of blockedDays) nights.delete(day);
    await calendar.markAvailable(range).expect(200);
  }
}

it('agrees with a per-night reference model after every command of a random sequence', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { minLength: 10, maxLength: 30 });

  await fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const calendar = await setUpCalendar();
      const nights: Nights = new Map();
      let stays: Stay[] = [];
      for (const command of commands) {
        await runCommand(calendar, nights, stays, command);
        stays = await calendar.fetchStays();
        expect(stays).toMatchObject(listExpectedStays(nights));
      }
    }),
    { seed: 2027, numRuns: 40 },
  );
});
