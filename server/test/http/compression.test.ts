import { describe, expect, it } from 'vitest';
import { addDaysToDate } from '../../src/lib/dateRange.js';
import { createTestStay, setUpProperty } from '../support/factories.js';

const STAY_COUNT = 50;

async function setUpPropertyWithStays() {
  const { server, owner, property } = await setUpProperty();
  for (let index = 0; index < STAY_COUNT; index++) {
    createTestStay(server, property, {
      startDate: addDaysToDate('2027-08-01', index),
      endDate: addDaysToDate('2027-08-02', index),
    });
  }
  return { api: owner.api, property, staysPath: `/properties/${property.id}/stays` };
}

describe('response compression', () => {
  it('compresses a large JSON response', async () => {
    const { api, staysPath } = await setUpPropertyWithStays();

    const response = await api.get(staysPath).set('Accept-Encoding', 'gzip');

    expect(response.get('Content-Encoding')).toBe('gzip');
    expect(response.body).toHaveLength(STAY_COUNT);
  });

  it('does not compress a small JSON response', async () => {
    const { owner } = await setUpProperty();

    const response = await owner.api.get('/account').set('Accept-Encoding', 'gzip').expect(200);

    expect(response.get('Content-Encoding')).toBeUndefined();
  });

  it('does not compress the feed', async () => {
    const { api, property } = await setUpPropertyWithStays();
    const feedPath = new URL(property.feedUrl).pathname;

    const response = await api.get(feedPath).set('Accept-Encoding', 'gzip').expect(200);

    expect(response.get('Content-Encoding')).toBeUndefined();
  });
});
