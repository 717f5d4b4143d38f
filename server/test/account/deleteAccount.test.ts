import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { getDatabasePath } from '../../src/db/database.js';
import { deviceTokens } from '../../src/db/schema/accounts.js';
import { invites } from '../../src/db/schema/members.js';
import { properties } from '../../src/db/schema/properties.js';
import { EMAIL, signUp } from '../auth/authRequests.js';
import {
  createTestMember,
  createTestProperty,
  createTestStay,
  createTestUser,
  setUpProperty,
} from '../support/factories.js';
import { INVITEE_EMAIL, listOwnProperties, setUpInvites } from '../support/invites.js';
import { listPhotoFiles, setUpPhotos } from '../support/photos.js';

describe('GET /account/deletion-preview', () => {
  it('names a property that has no other member as deleted', async () => {
    const { owner, property } = await setUpProperty();

    const { body } = await owner.api.get('/account/deletion-preview').expect(200);

    expect(body).toEqual({
      deletedProperties: [{ id: property.id, name: 'Solbakken' }],
      blockingProperties: [],
    });
  });

  it('names a property that has other members but no other owner as blocking', async () => {
    const { server, owner, property } = await setUpProperty();
    createTestMember(server, property, 'maintainer');

    const { body } = await owner.api.get('/account/deletion-preview');

    expect(body).toEqual({
      deletedProperties: [],
      blockingProperties: [{ id: property.id, name: 'Solbakken' }],
    });
  });

  it.each(['owner', 'viewer'])(
    'omits a property that has another owner for role %s',
    async (role) => {
      const { server, property } = await setUpProperty();
      const member = createTestMember(server, property, role);

      const { body } = await member.api.get('/account/deletion-preview');

      expect(body).toEqual({ deletedProperties: [], blockingProperties: [] });
    },
  );
});

describe('DELETE /account', () => {
  it('revokes the session token', async () => {
    const { owner } = await setUpProperty();

    await owner.api.delete('/account').expect(204);

    expect((await owner.api.get('/account')).status).toBe(401);
  });

  it('deletes the device tokens', async () => {
    const { server, owner } = await setUpProperty();
    await owner.api.post('/device-tokens').send({ token: 'device', platform: 'ios' }).expect(204);

    await owner.api.delete('/account');

    expect(await server.db.$count(deviceTokens)).toBe(0);
  });

  it('deletes a property that has no other member, with its photo files', async () => {
    const { server, owner, addPhoto } = await setUpPhotos();
    await addPhoto();

    await owner.api.delete('/account');
    await server.drainTasks();

    expect(await server.db.$count(properties)).toBe(0);
    expect(listPhotoFiles(server)).toEqual([]);
  });

  it('rejects the last owner of a shared property and deletes nothing', async () => {
    const { server, owner, property } = await setUpProperty();
    createTestMember(server, property, 'viewer');
    createTestProperty(server, owner, { name: 'Fjellro' });

    const { body } = await owner.api.delete('/account').expect(409);

    expect(body).toMatchObject({
      code: 'account_deletion_blocked',
      details: { blockingProperties: [{ id: property.id, name: 'Solbakken' }] },
    });
    expect(await listOwnProperties(owner)).toHaveLength(2);
  });

  it('leaves a shared property and its photos to the other owner', async () => {
    const { server, owner, property, addPhoto } = await setUpPhotos();
    const secondOwner = createTestMember(server, property, 'owner');
    const photo = await addPhoto();

    await owner.api.delete('/account').expect(204);
    await server.drainTasks();

    expect((await secondOwner.api.get(photo.url)).status).toBe(200);
  });

  it("keeps the user's stays without name or address, under a new version", async () => {
    const { server, owner, property } = await setUpProperty();
    const { id, email, api } = createTestMember(server, property, 'maintainer');
    const fields = { kind: 'booked', guestEmail: email, guestUserId: id, createdBy: id };
    const stay = createTestStay(server, property, fields);

    await api.delete('/account').expect(204);

    expect((await owner.api.get(`/stays/${stay.id}`)).body).toEqual({
      ...stay,
      guestEmail: null,
      guestUserId: null,
      guestName: null,
      createdBy: null,
      createdByName: null,
      version: 2,
    });
  });

  it('removes the address from a stay in a property that the user never joined', async () => {
    const { server, owner, property } = await setUpProperty();
    const guest = createTestUser(server);
    const stay = createTestStay(server, property, { kind: 'booked', guestEmail: guest.email });

    await guest.api.delete('/account').expect(204);

    expect((await owner.api.get(`/stays/${stay.id}`)).body.guestEmail).toBeNull();
  });

  it('keeps a stay with the address that is linked to another account', async () => {
    const { server, owner, property } = await setUpProperty();
    const secondAccount = createTestUser(server);
    const guest = { guestEmail: secondAccount.email, guestUserId: owner.id };
    const stay = createTestStay(server, property, { kind: 'booked', ...guest });

    await secondAccount.api.delete('/account').expect(204);

    expect((await owner.api.get(`/stays/${stay.id}`)).body).toEqual(stay);
  });

  it('keeps the guest of a stay that the user booked for someone else', async () => {
    const { server, owner, property } = await setUpProperty();
    const { id, api } = createTestMember(server, property, 'maintainer');
    const guest = { guestEmail: owner.email, guestUserId: owner.id };
    const stay = createTestStay(server, property, { kind: 'booked', ...guest, createdBy: id });

    await api.delete('/account').expect(204);

    expect((await owner.api.get(`/stays/${stay.id}`)).body).toMatchObject(guest);
  });

  it('cancels the pending invites that the user sent', async () => {
    const { server, property, sendInvite, listInvites } = await setUpInvites();
    const secondOwner = createTestMember(server, property, 'owner');
    await sendInvite({}, secondOwner);

    await secondOwner.api.delete('/account').expect(204);

    expect(await listInvites()).toEqual([]);
  });

  it("deletes the accepted and cancelled invites for the user's address", async () => {
    const { server, owner, sendInvite } = await setUpInvites();
    await owner.api.delete(`/invites/${(await sendInvite()).id}`);
    await sendInvite();
    const invitee = createTestUser(server, { email: INVITEE_EMAIL });
    await invitee.api.post('/invites/accept');

    await invitee.api.delete('/account').expect(204);

    expect(await server.db.$count(invites)).toBe(0);
  });

  it("deletes a pending invite for the user's address", async () => {
    const { server, sendInvite, listInvites } = await setUpInvites();
    await sendInvite();

    await createTestUser(server, { email: INVITEE_EMAIL }).api.delete('/account').expect(204);

    expect(await listInvites()).toEqual([]);
  });

  it('leaves the address nowhere in the database file', async () => {
    const { server } = await setUpProperty();
    const { api } = await signUp(server);

    await api.delete('/account').expect(204);

    server.db.$client.pragma('wal_checkpoint');
    expect(readFileSync(getDatabasePath(server.dataDirectory)).includes(EMAIL)).toBe(false);
  });
});
