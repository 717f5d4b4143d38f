import { describe, expect, it } from 'vitest';
import { notifyStayChange } from '../../src/services/notifications.js';
import { createTestMember, createTestStay } from '../support/factories.js';
import {
  getSentMessages,
  postStay,
  registerDevice,
  setPushEnabled,
  setUpPushRecipient,
} from '../support/pushRecipients.js';

describe('stay notifications', () => {
  it('reports a created stay', async () => {
    const { server, owner, property } = await setUpPushRecipient();

    const stay = await postStay(owner, property, { kind: 'booked', guestEmail: owner.email });

    expect(await getSentMessages(server)).toEqual([
      {
        token: 'viewer-device',
        platform: 'ios',
        title: 'Solbakken',
        body: expect.stringContaining('New stay: Ingrid Berg'),
        payload: {
          propertyId: property.id,
          stayId: stay.id,
          action: 'created',
          startDate: '2027-07-10',
        },
      },
    ]);
  });

  it('reports an edited stay with its new startDate', async () => {
    const { server, owner, property } = await setUpPushRecipient();
    const { id, version, kind } = createTestStay(server, property);

    await owner.api
      .put(`/stays/${id}`)
      .send({ version, kind, startDate: '2027-09-01', endDate: '2027-09-03' });

    expect(await getSentMessages(server)).toMatchObject([
      { payload: { stayId: id, action: 'changed', startDate: '2027-09-01' } },
    ]);
  });

  it('reports a deleted stay', async () => {
    const { server, owner, property } = await setUpPushRecipient();
    const { id, version, startDate } = createTestStay(server, property);

    await owner.api.delete(`/stays/${id}`).query({ version });

    expect(await getSentMessages(server)).toMatchObject([
      { payload: { stayId: id, action: 'removed', startDate } },
    ]);
  });

  it('sends one notification when Mark available removes several blocks', async () => {
    const { server, owner, property } = await setUpPushRecipient();
    const firstStay = createTestStay(server, property);
    createTestStay(server, property, { startDate: '2027-07-20', endDate: '2027-07-22' });

    await owner.api
      .post('/stays/mark-available')
      .send({ propertyId: property.id, startDate: '2027-07-05', endDate: '2027-07-31' });

    expect(await getSentMessages(server)).toMatchObject([
      { payload: { stayId: firstStay.id, action: 'removed' } },
    ]);
  });

  it('links to the earliest of many stays and states their count', async () => {
    const { server, owner, property } = await setUpPushRecipient();
    const laterStay = createTestStay(server, property, {
      startDate: '2027-08-01',
      endDate: '2027-08-02',
    });
    const earlierStay = createTestStay(server, property);

    notifyStayChange(server.context, {
      actorId: owner.id,
      action: 'created',
      stays: [laterStay, earlierStay],
    });

    expect(await getSentMessages(server)).toMatchObject([
      { body: expect.stringContaining('2 new stays'), payload: { stayId: earlierStay.id } },
    ]);
  });

  it("writes the text in each recipient's language", async () => {
    const { server, owner, property } = await setUpPushRecipient();
    const germanMember = createTestMember(server, property, 'viewer', { locale: 'de' });
    await registerDevice(germanMember, 'german-device');
    await setPushEnabled(germanMember, property, true);

    await postStay(owner, property);

    const messages = await getSentMessages(server);
    expect(Object.fromEntries(messages.map(({ token, body }) => [token, body]))).toEqual({
      'viewer-device': expect.stringContaining('New stay'),
      'german-device': expect.stringContaining('Neuer Aufenthalt'),
    });
  });

  it("omits a guest's email address and the note", async () => {
    const { server, owner, property } = await setUpPushRecipient();

    await postStay(owner, property, {
      kind: 'booked',
      guestEmail: 'guest@example.com',
      note: 'Door code',
    });

    const messages = await getSentMessages(server);
    expect(messages).toHaveLength(1);
    expect(JSON.stringify(messages)).not.toMatch(/guest@|Door code/);
  });

  it('sends nothing for a rejected save', async () => {
    const { server, owner, property } = await setUpPushRecipient();
    const { id, version } = createTestStay(server, property);

    await owner.api
      .delete(`/stays/${id}`)
      .query({ version: version + 1 })
      .expect(409);

    expect(await getSentMessages(server)).toEqual([]);
  });

  it('sends no second notification for a retried create', async () => {
    const { server, owner, property } = await setUpPushRecipient();
    const { id } = await postStay(owner, property);

    await postStay(owner, property, { id });

    expect(await getSentMessages(server)).toHaveLength(1);
  });
});
