import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../../src/db/database.js';
import type { StayRow } from '../../src/db/schema/stays.js';
import { addDaysToDate, type DateRange } from '../../src/lib/dateRange.js';
import type { Role } from '../../src/schemas/common.js';
import type { Stay } from '../../src/schemas/stays.js';
import { createTestMember, createTestStay, setUpProperty } from '../support/factories.js';

export const BOOKING = { kind: 'booked', guestEmail: 'guest@example.com' } as const;
export const RANGE_BEYOND_WINDOW = { startDate: '2028-08-01', endDate: '2028-08-08' };

export function getJulyRange(startDay: number, endDay: number) {
  return {
    startDate: addDaysToDate('2027-06-30', startDay),
    endDate: addDaysToDate('2027-06-30', endDay),
  };
}

/** Requests are sent as a member with `role`. Today is 2027-07-01; the window ends 2028-07-01. */
export async function setUpCalendar(role: Role = 'owner') {
  const { server, property } = await setUpProperty();
  const caller = createTestMember(server, property, role, {
    email: 'maja@example.com',
    displayName: 'Maja Lund',
  });
  const { api } = caller;
  const propertyId = property.id;

  function seedStay(fields: Partial<StayRow> = {}) {
    return createTestStay(server, property, fields);
  }

  function seedPastStays(stayCount: number) {
    runInTransaction(server.db, () => {
      for (let index = 1; index <= stayCount; index += 1) seedStay(getJulyRange(-index, 1 - index));
    });
  }

  return {
    server,
    property,
    caller,
    seedStay,
    seedPastStays,
    postStay: (fields = {}) =>
      api.post('/stays').send({
        id: randomUUID(),
        propertyId,
        kind: 'blocked',
        ...getJulyRange(10, 14),
        ...fields,
      }),
    putStay: (stay: Stay, changes = {}) =>
      api.put(`/stays/${stay.id}`).send({ ...stay, ...changes }),
    deleteStay: ({ id, version }: Stay) => api.delete(`/stays/${id}`).query({ version }),
    markAvailable: (range: DateRange) =>
      api.post('/stays/mark-available').send({ propertyId, ...range }),
    fetchStays: async (query = {}): Promise<Stay[]> =>
      (await api.get(`/properties/${propertyId}/stays`).query(query).expect(200)).body,
  };
}
