import { describe, expect, it } from 'vitest';
import { setUpProperty } from '../support/factories.js';

const PLUMBER = { label: 'Plumber', phone: '+47 68 05 01 34', note: null };
const NEIGHBOUR = { label: 'Neighbour', phone: '+47 68 05 01 12', note: 'Has a spare key' };

async function setUpHouseInfo() {
  const { owner, property } = await setUpProperty();
  const path = `/properties/${property.id}`;
  return {
    saveHouseInfo: (fields: object) => owner.api.patch(path).send(fields),
    fetchProperty: async () => (await owner.api.get(path)).body,
  };
}

describe('PATCH /properties/:id', () => {
  it('changes only the submitted fields and increments version', async () => {
    const { saveHouseInfo } = await setUpHouseInfo();
    const facts = {
      address: 'Solbakkvegen 12',
      sizeSqm: 84.5,
      amenities: ['Sauna'],
      emergencyContacts: [PLUMBER],
    };
    await saveHouseInfo({ version: 1, ...facts });

    const response = await saveHouseInfo({ version: 2, houseRules: 'No shoes.\nNo smoking.' });

    expect(response.body).toMatchObject({
      ...facts,
      houseRules: 'No shoes.\nNo smoking.',
      version: 3,
    });
  });

  it.each([null, '', '  '])('clears a field that is set to %j', async (description) => {
    const { saveHouseInfo } = await setUpHouseInfo();
    await saveHouseInfo({ version: 1, description: 'Timber cabin' });

    expect((await saveHouseInfo({ version: 2, description })).body.description).toBeNull();
  });

  it.each([[[PLUMBER, NEIGHBOUR]], [[]]])(
    'replaces the emergency contacts with %j',
    async (emergencyContacts) => {
      const { saveHouseInfo } = await setUpHouseInfo();
      await saveHouseInfo({ version: 1, emergencyContacts: [NEIGHBOUR] });

      expect((await saveHouseInfo({ version: 2, emergencyContacts })).body).toMatchObject({
        emergencyContacts,
      });
    },
  );

  it('returns 409 and saves nothing when version is stale', async () => {
    const { saveHouseInfo, fetchProperty } = await setUpHouseInfo();
    const { body: expectedProperty } = await saveHouseInfo({ version: 1, heating: 'Wood' });

    const response = await saveHouseInfo({
      version: 1,
      heating: 'Gas',
      emergencyContacts: [PLUMBER],
    });

    expect(response).toMatchObject({ status: 409, body: { code: 'version_conflict' } });
    expect(await fetchProperty()).toEqual(expectedProperty);
  });

  it('does not change fields that are not house info', async () => {
    const { saveHouseInfo, fetchProperty } = await setUpHouseInfo();
    const { name, feedUrl } = await fetchProperty();

    const response = await saveHouseInfo({ version: 1, name: 'Renamed', feedToken: 'chosen' });

    expect(response.body).toMatchObject({ name, feedUrl });
  });

  describe.each([
    ['description', 10_000, (length: number) => 'x'.repeat(length)],
    ['checkInNotes', 10_000, (length: number) => 'x'.repeat(length)],
    ['checkOutNotes', 10_000, (length: number) => 'x'.repeat(length)],
    ['houseRules', 10_000, (length: number) => 'x'.repeat(length)],
    ['amenities', 50, (length: number) => Array.from({ length }, (_, index) => `Amenity ${index}`)],
    ['emergencyContacts', 20, (length: number) => Array.from({ length }, () => PLUMBER)],
  ])('%s', (field, limit, createValue) => {
    it(`accepts a length of ${limit}`, async () => {
      const { saveHouseInfo } = await setUpHouseInfo();

      const response = await saveHouseInfo({ version: 1, [field]: createValue(limit) });

      expect(response.body[field]).toHaveLength(limit);
    });

    it(`rejects a length of ${limit + 1} and names the limit`, async () => {
      const { saveHouseInfo } = await setUpHouseInfo();

      const response = await saveHouseInfo({ version: 1, [field]: createValue(limit + 1) });

      expect(response).toMatchObject({
        status: 400,
        body: { details: { limit, issues: [{ path: field }] } },
      });
    });
  });
});
