import { describe, expect, it } from 'vitest';
import { getJulyRange, setUpCalendar } from './setUpCalendar.js';

describe('GET /properties/:id/stays', () => {
  it.each([
    [{}, ['1-5', '5-10', '20-25']],
    [{ from: '2027-07-05' }, ['5-10', '20-25']],
    [{ from: '2027-07-09' }, ['5-10', '20-25']],
    [{ to: '2027-07-20' }, ['1-5', '5-10']],
    [{ from: '2027-06-01', to: '2027-07-02' }, ['1-5']],
    [{ from: '2027-07-06', to: '2027-07-07' }, ['5-10']],
    [{ from: '2027-07-10', to: '2027-07-20' }, []],
  ])('for the query %j returns the stays %j', async (query, expectedTitles) => {
    const { seedStay, fetchStays } = await setUpCalendar();
    seedStay({ ...getJulyRange(20, 25), title: '20-25' });
    seedStay({ ...getJulyRange(1, 5), title: '1-5' });
    seedStay({ ...getJulyRange(5, 10), title: '5-10' });

    expect((await fetchStays(query)).map(({ title }) => title)).toEqual(expectedTitles);
  });

  it.each(['from=July', 'from=2027-07-10&to=2027-07-01'])('rejects the query %s', async (query) => {
    const { caller, property } = await setUpCalendar();

    expect((await caller.api.get(`/properties/${property.id}/stays?${query}`)).status).toBe(400);
  });
});
