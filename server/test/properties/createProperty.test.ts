import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { memberships } from '../../src/db/schema/members.js';
import { createTestProperty, createTestUser } from '../support/factories.js';
import { repeatAction } from '../support/repeatAction.js';
import { startTestServer } from '../support/testServer.js';

async function setUpUser() {
  const server = await startTestServer();
  const request = { id: randomUUID(), name: 'Solbakken', timezone: 'Europe/Oslo' };
  return { server, user: createTestUser(server), request };
}

describe('POST /properties', () => {
  it('creates a property with empty house info, owned by the caller', async () => {
    const { user, request } = await setUpUser();

    const response = await user.api.post('/properties').send(request).expect(201);

    expect(response.body).toEqual({
      ...request,
      address: null,
      sizeSqm: null,
      rooms: null,
      bedrooms: null,
      heating: null,
      amenities: [],
      description: null,
      checkInNotes: null,
      checkOutNotes: null,
      houseRules: null,
      emergencyContacts: [],
      photos: [],
      role: 'owner',
      permissions: expect.arrayContaining(['deleteProperty']),
      pushEnabled: false,
      notices: [],
      bookingWindowMonths: 12,
      today: '2027-07-01',
      bookingWindowEndDate: '2028-07-01',
      feedUrl: expect.stringMatching(/^https:\/\/kabino\.example\/feed\/[\w-]{32}\.ics$/),
      createdBy: user.id,
      updatedAt: '2027-07-01T10:00:00.000Z',
      version: 1,
    });
  });

  it.each([
    ['a blank name', { name: '  ' }],
    ['a name of 81 characters', { name: 'x'.repeat(81) }],
    ['an unknown time zone', { timezone: 'Europe/Geilo' }],
    ['a booking window of 4 months', { bookingWindowMonths: 4 }],
    ['an id that is not a UUID', { id: '../photos' }],
  ])('rejects %s and saves nothing', async (_description, fields) => {
    const { user, request } = await setUpUser();

    const response = await user.api.post('/properties').send({ ...request, ...fields });

    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
    expect((await user.api.get('/properties')).body).toEqual([]);
  });

  it('returns the saved property to a retry', async () => {
    const { user, request } = await setUpUser();
    const { body } = await user.api.post('/properties').send(request);

    expect(await user.api.post('/properties').send(request)).toMatchObject({ status: 201, body });
  });

  it('returns id_conflict when the id is reused with other fields', async () => {
    const { user, request } = await setUpUser();
    await user.api.post('/properties').send(request);

    const response = await user.api.post('/properties').send({ ...request, name: 'Fjellro' });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it("returns no data for the id of another user's property", async () => {
    const { server, user, request } = await setUpUser();
    await user.api.post('/properties').send(request);

    const response = await createTestUser(server).api.post('/properties').send(request);

    expect(response.body).toEqual({
      code: 'id_conflict',
      message: `id (${request.id}) is already in use`,
    });
  });

  it('returns id_conflict to a creator who is no longer a member', async () => {
    const { server, user, request } = await setUpUser();
    await user.api.post('/properties').send(request);
    server.db.delete(memberships).run();

    expect((await user.api.post('/properties').send(request)).body.code).toBe('id_conflict');
  });

  it('rejects the 51st owned property', async () => {
    const { server, user, request } = await setUpUser();
    await repeatAction(50, () => createTestProperty(server, user));

    expect(await user.api.post('/properties').send(request)).toMatchObject({
      status: 422,
      body: { code: 'property_limit_reached', details: { limit: 50 } },
    });
  });
});
