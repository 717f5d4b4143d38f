import { describe, expect, it } from 'vitest';
import {
  createTestMember,
  createTestProperty,
  createTestUser,
  setUpProperty,
} from '../support/factories.js';

describe('GET /properties/:id/members', () => {
  it('returns only the members of the property', async () => {
    const { server, owner, property } = await setUpProperty();
    createTestProperty(server, createTestUser(server));

    const { body } = await owner.api.get(`/properties/${property.id}/members`).expect(200);

    expect(body).toEqual([
      {
        id: owner.membershipId,
        userId: owner.id,
        email: 'ingrid@example.com',
        displayName: 'Ingrid Berg',
        role: 'owner',
        colorIndex: 0,
        joinedAt: '2027-07-01T10:00:00.000Z',
      },
    ]);
  });

  it("assigns a removed member's colorIndex to the next member and changes no other", async () => {
    const { server, owner, property } = await setUpProperty();
    const removedMember = createTestMember(server, property, 'viewer');
    const remainingMember = createTestMember(server, property, 'viewer');
    await owner.api.delete(`/members/${removedMember.membershipId}`);
    server.clock.advance({ days: 1 });
    const newMember = createTestMember(server, property, 'viewer');

    const { body } = await owner.api.get(`/properties/${property.id}/members`);

    expect(body).toMatchObject([
      { userId: owner.id, colorIndex: 0 },
      { userId: remainingMember.id, colorIndex: 2 },
      { userId: newMember.id, colorIndex: 1 },
    ]);
  });
});
