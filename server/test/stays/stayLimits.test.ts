import { describe, expect, it } from 'vitest';
import { getJulyRange, setUpCalendar } from './setUpCalendar.js';

describe.each([
  ['nights', 731, (count: number) => getJulyRange(1, 1 + count)],
  ['title characters', 200, (count: number) => ({ title: 'x'.repeat(count) })],
  ['note characters', 2_000, (count: number) => ({ note: 'x'.repeat(count) })],
])('the limit on %s', (_name, limit, createFields) => {
  it(`accepts ${limit}`, async () => {
    const { postStay } = await setUpCalendar();

    expect((await postStay(createFields(limit))).status).toBe(201);
  });

  it(`rejects ${limit + 1} and saves nothing`, async () => {
    const { postStay, fetchStays } = await setUpCalendar();

    const { body } = await postStay(createFields(limit + 1));

    expect(body).toMatchObject({
      message: expect.stringContaining(String(limit)),
      details: { limit },
    });
    expect(await fetchStays()).toEqual([]);
  });
});

describe('the limit of 20,000 stays per property', () => {
  const expectedError = { code: 'stay_limit_reached', details: { limit: 20_000 } };

  it('accepts the last stay and rejects the next', async () => {
    const { seedPastStays, postStay } = await setUpCalendar();
    seedPastStays(19_999);

    expect((await postStay(getJulyRange(1, 2))).status).toBe(201);
    expect((await postStay(getJulyRange(2, 3))).body).toMatchObject(expectedError);
  });

  it('rolls back a split that would exceed it', async () => {
    const { seedPastStays, seedStay, markAvailable, fetchStays } = await setUpCalendar();
    seedPastStays(19_999);
    const block = seedStay(getJulyRange(1, 10));

    expect((await markAvailable(getJulyRange(4, 6))).body).toMatchObject(expectedError);
    expect(await fetchStays({ from: '2027-07-01' })).toEqual([block]);
  });
});
