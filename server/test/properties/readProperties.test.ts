import { describe, expect, it } from 'vitest';
import { memberships } from '../../src/db/schema/members.js';
import {
  createTestMember,
  createTestProperty,
  createTestUser,
  setUpProperty,
} from '../support/factories.js';

describe('GET /properties', () => {
  it("lists only the caller's properties with their role, in the order joined", async () => {
    const { server, property } = await setUpProperty();
    const user = createTestMember(server, property, 'viewer');
    server.clock.advance({ days: 1 });
    createTestProperty(server, user, { name: 'Fjellro' });
    createTestProperty(server, createTestUser(server), { name: 'Unrelated' });

    expect((await user.api.get('/properties')).body).toMatchObject([
      { name: 'Solbakken', role: 'viewer', coverPhoto: null },
      { name: 'Fjellro', role: 'owner', coverPhoto: null },
    ]);
  });
});

describe('GET /properties/:id', () => {
  it.each([
    ['maintainer', ['editStays', 'importStays', 'editHouseInfo']],
    ['viewer', []],
  ] as const)('returns the permissions of a %s', async (role, expectedPermissions) => {
    const { server, property } = await setUpProperty();

    const response = await createTestMember(server, property, role).api.get(
      `/properties/${property.id}`,
    );

    expect(response.body.permissions).toEqual(expectedPermissions);
  });

  it.each([
    ['Europe/Oslo', '2027-07-02'],
    ['America/Los_Angeles', '2027-07-01'],
  ])('returns today in %s as %s', async (timezone, expectedDate) => {
    const { server, owner } = await setUpProperty();
    const property = createTestProperty(server, owner, { timezone });

    server.clock.set('2027-07-01T22:30:00Z');

    expect((await owner.api.get(`/properties/${property.id}`)).body.today).toBe(expectedDate);
  });
});

describe('DELETE /properties/:id/notices/:notice', () => {
  it('dismisses that notice for the caller only', async () => {
    const { server, owner, property } = await setUpProperty();
    const viewer = createTestMember(server, property, 'viewer');
    server.db
      .update(memberships)
      .set({ notices: ['joined', 'feedReset'] })
      .run();

    await viewer.api.delete(`/properties/${property.id}/notices/joined`).expect(204);

    expect((await viewer.api.get('/properties')).body[0].notices).toEqual(['feedReset']);
    expect((await owner.api.get('/properties')).body[0].notices).toEqual(['joined', 'feedReset']);
  });
});
