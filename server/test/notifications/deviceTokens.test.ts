import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/services/sessions.js';
import { createApiClient, createTestUser } from '../support/factories.js';
import {
  getNotifiedTokens,
  postStay,
  registerDevice,
  setUpPushRecipient,
} from '../support/pushRecipients.js';
import type { TestServer } from '../support/testServer.js';

function createSecondSession(server: TestServer, user: { id: string }) {
  return { api: createApiClient(server, createSession(server.context, user.id)) };
}

describe('POST /device-tokens', () => {
  it("registers each of a user's devices", async () => {
    const { server, owner, viewer, property } = await setUpPushRecipient();

    await registerDevice(createSecondSession(server, viewer), 'viewer-tablet', 'android');

    await postStay(owner, property);
    expect(await getNotifiedTokens(server)).toEqual(['viewer-device', 'viewer-tablet']);
  });

  it('is idempotent', async () => {
    const { server, owner, viewer, property } = await setUpPushRecipient();

    await registerDevice(viewer, 'viewer-device');

    await postStay(owner, property);
    expect(await getNotifiedTokens(server)).toEqual(['viewer-device']);
  });

  it("replaces the session's previous token", async () => {
    const { server, owner, viewer, property } = await setUpPushRecipient();

    await registerDevice(viewer, 'rotated-token');

    await postStay(owner, property);
    expect(await getNotifiedTokens(server)).toEqual(['rotated-token']);
  });

  it("stops the previous account's notifications when the token moves", async () => {
    const { server, owner, property } = await setUpPushRecipient();

    await registerDevice(createTestUser(server), 'viewer-device');

    await postStay(owner, property);
    expect(await getNotifiedTokens(server)).toEqual([]);
  });

  it('binds the token to its session, so that sign-out deletes it', async () => {
    const { server, owner, viewer, property } = await setUpPushRecipient();

    await viewer.api.post('/auth/sign-out');

    await postStay(owner, property);
    expect(await getNotifiedTokens(server)).toEqual([]);
  });

  it('keeps a moved token when its previous session ends', async () => {
    const { server, owner, viewer, property } = await setUpPushRecipient();
    await registerDevice(createSecondSession(server, viewer), 'viewer-device');

    await viewer.api.post('/auth/sign-out').expect(204);

    await postStay(owner, property);
    expect(await getNotifiedTokens(server)).toEqual(['viewer-device']);
  });

  it.each([
    { token: '', platform: 'ios' },
    { token: 'device-token', platform: 'web' },
  ])('rejects %o', async (body) => {
    const { viewer } = await setUpPushRecipient();

    const response = await viewer.api.post('/device-tokens').send(body);

    expect(response.body.code).toBe('validation_failed');
  });
});

describe('POST /device-tokens/unregister', () => {
  it("deletes the caller's token", async () => {
    const { server, owner, viewer, property } = await setUpPushRecipient();

    await viewer.api.post('/device-tokens/unregister').send({ token: 'viewer-device' }).expect(204);

    await postStay(owner, property);
    expect(await getNotifiedTokens(server)).toEqual([]);
  });

  it("keeps another account's token", async () => {
    const { server, owner, property } = await setUpPushRecipient();

    await owner.api.post('/device-tokens/unregister').send({ token: 'viewer-device' }).expect(204);

    await postStay(owner, property);
    expect(await getNotifiedTokens(server)).toEqual(['viewer-device']);
  });
});
