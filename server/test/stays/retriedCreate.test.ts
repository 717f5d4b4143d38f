import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { memberships } from '../../src/db/schema/members.js';
import { createTestMember, createTestProperty, createTestUser } from '../support/factories.js';
import { BOOKING, setUpCalendar } from './setUpCalendar.js';

async function setUpSavedStay() {
  const calendar = await setUpCalendar();
  const { body: stay } = await calendar
    .postStay({ ...BOOKING, title: 'Berry weekend' })
    .expect(201);
  const expectedConflict = { code: 'id_conflict', message: `id (${stay.id}) is already in use` };
  return { ...calendar, stay, expectedConflict };
}

describe('POST /stays with the id of a saved stay', () => {
  it('returns that stay and adds nothing when the request is the same', async () => {
    const { stay, postStay, fetchStays } = await setUpSavedStay();

    expect(await postStay(stay)).toMatchObject({ status: 201, body: stay });
    expect(await fetchStays()).toEqual([stay]);
  });

  it('returns that stay even after its start has passed', async () => {
    const { server, stay, postStay } = await setUpSavedStay();

    server.clock.advance({ days: 30 });

    expect((await postStay(stay)).body).toEqual(stay);
  });

  it.each([{ title: 'Another title' }, { endDate: '2027-07-15' }, { kind: 'blocked' }])(
    'returns id_conflict when the request differs by %j',
    async (changes) => {
      const { stay, postStay, expectedConflict } = await setUpSavedStay();

      expect((await postStay({ ...stay, ...changes }).expect(409)).body).toEqual(expectedConflict);
    },
  );

  it('returns id_conflict to another member', async () => {
    const { server, property, stay, expectedConflict } = await setUpSavedStay();

    const response = await createTestMember(server, property, 'owner')
      .api.post('/stays')
      .send(stay);

    expect(response.body).toEqual(expectedConflict);
  });

  it('reveals nothing to the owner of another property', async () => {
    const { server, stay, expectedConflict } = await setUpSavedStay();
    const otherOwner = createTestUser(server);
    const propertyId = createTestProperty(server, otherOwner).id;

    const response = await otherOwner.api.post('/stays').send({ ...stay, propertyId });

    expect(response.body).toEqual(expectedConflict);
  });

  it('reveals nothing to a creator who is no longer a member', async () => {
    const { server, caller, stay, postStay, expectedConflict } = await setUpSavedStay();

    server.db.delete(memberships).where(eq(memberships.id, caller.membershipId)).run();

    expect((await postStay(stay)).body).toEqual(expectedConflict);
  });
});
