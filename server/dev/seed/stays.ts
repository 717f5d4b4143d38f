import { randomUUID } from 'node:crypto';
import { getISODay, parseISO, subDays } from 'date-fns';
import type { AppContext } from '../../src/context.js';
import { addDaysToDate } from '../../src/lib/dateRange.js';
import type { PropertyAccess } from '../../src/services/authorization.js';
import { insertStayRow } from '../../src/services/stayQueries.js';
import type { SeedUsers, SeedUserName } from './users.js';

/** A stay with neither `guest` nor `guestEmail` is a block. */
interface SeedStay {
  /** Weeks from the current week. */
  weekOffset: number;
  /** 1 is Monday. */
  weekday: number;
  nightCount: number;
  guest?: SeedUserName;
  guestEmail?: string;
  title?: string;
  note?: string;
}

const WEEK = { weekday: 1, nightCount: 7 };
const WEEKEND = { weekday: 5, nightCount: 3 };

function repeatStay(stay: Omit<SeedStay, 'weekOffset'>, weekOffsets: number[]): SeedStay[] {
  return weekOffsets.map((weekOffset) => ({ ...stay, weekOffset }));
}

export const SOLBAKKEN_STAYS: SeedStay[] = [
  {
    weekOffset: 1,
    weekday: 2,
    nightCount: 3,
    title: 'Roof repair',
    note: 'The roofers need the driveway.',
  },
  {
    weekOffset: 1,
    weekday: 5,
    nightCount: 4,
    guest: 'ingrid',
    title: 'Family weekend',
    note: 'We bring firewood and a new gas bottle.',
  },
  { weekOffset: 3, weekday: 4, nightCount: 3, guest: 'ole' },
  { ...WEEKEND, weekOffset: 7, guestEmail: 'liv@example.com', title: 'Aunt Liv' },
  { ...WEEKEND, weekOffset: 17, title: 'Work weekend', note: 'Painting the south wall.' },
  ...repeatStay({ ...WEEK, guest: 'ingrid' }, [-24, -12, 6, 24, 29, 40]),
  ...repeatStay({ ...WEEK, guest: 'jonas' }, [-22, 0, 11, 26, 31]),
  ...repeatStay({ ...WEEK, guest: 'maja' }, [-20, 27]),
  ...repeatStay({ ...WEEKEND, guest: 'ingrid' }, [-17, -4, 13, 19, 35]),
  ...repeatStay({ ...WEEKEND, guest: 'jonas' }, [-15, -8, 8, 21, 37, 44]),
  ...repeatStay({ ...WEEKEND, guest: 'maja' }, [-10, -1, 4, 15, 22, 33, 42]),
  ...repeatStay({ ...WEEKEND, guest: 'ole' }, [-18, -6, 9, 18, 34, 46]),
];

export const FJELLRO_STAYS: SeedStay[] = repeatStay({ ...WEEKEND, guest: 'maja' }, [-3, 2, 6, 10]);

export function seedStays(
  { db, clock }: AppContext,
  access: PropertyAccess,
  usersByName: SeedUsers,
  stays: SeedStay[],
): void {
  const todayWeekday = getISODay(parseISO(access.today));
  for (const stay of stays) {
    const startDate = addDaysToDate(
      access.today,
      stay.weekOffset * 7 + stay.weekday - todayWeekday,
    );
    const guest = stay.guest && usersByName[stay.guest];
    const guestEmail = guest?.email ?? stay.guestEmail ?? null;
    insertStayRow(db, {
      id: randomUUID(),
      propertyId: access.propertyId,
      kind: guestEmail ? 'booked' : 'blocked',
      startDate,
      endDate: addDaysToDate(startDate, stay.nightCount),
      guestEmail,
      guestUserId: guest?.id ?? null,
      title: stay.title ?? null,
      note: stay.note ?? null,
      source: 'app',
      importUid: null,
      createdBy: usersByName.maja.id,
      updatedAt: subDays(clock.now(), 4),
    });
  }
}
