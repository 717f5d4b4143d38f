import { describe, expect, it } from 'vitest';
import { createTestMember, setUpProperty } from '../support/factories.js';
import { createOwnedProperties, listOwnProperties, setUpInvites } from '../support/invites.js';

function changeRole(actor, member, role) {
  return actor.api.put(`/members/${member.membershipId}`).send({ role });
}

describe('PUT /members/:id', () => {
  it('returns the member with the new role', async () => {
    const { server, owner, property } = await setUpProperty();
    const viewer = createTestMember(server, property, 'viewer');

    const { body } = await changeRole(owner, viewer, 'maintainer').expect(200);

    expect(body).toMatchObject({ userId: viewer.id, role: 'maintainer', colorIndex: 1 });
  });

  it("changes the member's permissions on the next request", async () => {
    const { server, owner, property } = await setUpProperty();
    const maintainer = createTestMember(server, property, 'maintainer');

    await changeRole(owner, maintainer, 'viewer');

    const { body } = await maintainer.api.get(`/properties/${property.id}`);
    expect(body.permissions).toEqual([]);
  });

  it('forbids a maintainer to promote themselves', async () => {
    const { server, property } = await setUpProperty();
    const maintainer = createTestMember(server, property, 'maintainer');

    expect((await changeRole(maintainer, maintainer, 'owner')).status).toBe(403);
  });

  it('rejects demoting the last owner', async () => {
    const { owner } = await setUpProperty();

    const { body } = await changeRole(owner, owner, 'maintainer').expect(409);

    expect(body.code).toBe('last_owner');
  });

  it("accepts the last owner's unchanged role", async () => {
    const { owner } = await setUpProperty();

    expect((await changeRole(owner, owner, 'owner')).status).toBe(200);
  });

  it('lets an owner demote themselves after promoting another member', async () => {
    const { server, owner, property } = await setUpProperty();
    await changeRole(owner, createTestMember(server, property, 'viewer'), 'owner');

    await changeRole(owner, owner, 'viewer').expect(200);

    expect(await listOwnProperties(owner)).toMatchObject([{ role: 'viewer' }]);
  });

  it('keeps one owner when two demote each other concurrently', async () => {
    const { server, owner, property } = await setUpProperty();
    const secondOwner = createTestMember(server, property, 'owner');

    const responses = await Promise.all([
      changeRole(owner, secondOwner, 'viewer'),
      changeRole(secondOwner, owner, 'viewer'),
    ]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 403]);
  });

  it('cancels only the pending invites that a demoted owner sent', async () => {
    const { server, owner, property, sendInvite, listInvites } = await setUpInvites();
    const secondOwner = createTestMember(server, property, 'owner');
    await sendInvite({ email: 'kari@example.com' }, secondOwner);
    const keptInvite = await sendInvite();

    await changeRole(owner, secondOwner, 'maintainer');

    expect(await listInvites()).toMatchObject([{ id: keptInvite.id, status: 'pending' }]);
  });

  it('rejects making a user the owner of a 51st property', async () => {
    const { server, owner, property } = await setUpProperty();
    const viewer = createTestMember(server, property, 'viewer');
    createOwnedProperties(server, viewer, 50);

    const { body } = await changeRole(owner, viewer, 'owner').expect(422);

    expect(body).toMatchObject({ code: 'property_limit_reached', details: { limit: 50 } });
  });
});
