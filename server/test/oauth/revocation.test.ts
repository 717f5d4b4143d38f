import { describe, expect, it } from 'vitest';
import { createProvidersForMock } from '../../dev/mockOAuth/mockOAuth.js';
import { findUserById } from '../../src/services/users.js';
import { createApiClient, createTestMember } from '../support/factories.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import { PROVIDER_SUBJECT } from '../support/mockProviders.js';
import { setUpOAuth } from '../support/oauthFlow.js';
import type { TestServer } from '../support/testServer.js';

async function deleteAccount(server: TestServer, token: string, expectedStatus = 204) {
  await createApiClient(server, token).delete('/account').expect(expectedStatus);
  await server.drainTasks();
}

describe('DELETE /account with a provider identity', () => {
  it('revokes the Apple refresh token', async () => {
    const { flow, server, mockApple } = await setUpOAuth('apple');
    const { token } = await flow.signIn();

    await deleteAccount(server, token);

    expect(mockApple.authorizedSubjects).not.toContain(PROVIDER_SUBJECT);
  });

  it('revokes nothing when the deletion is rejected', async () => {
    const { flow, server, property, mockApple } = await setUpOAuth('apple', {
      email: 'ingrid@example.com',
    });
    createTestMember(server, property, 'viewer');
    const { token } = await flow.signIn();

    await deleteAccount(server, token, 409);

    expect(mockApple.authorizedSubjects).toContain(PROVIDER_SUBJECT);
  });

  it('deletes the account and logs the failure when Apple is unreachable', async () => {
    const { flow, server, origins } = await setUpOAuth('apple');
    const { token, user } = await flow.signIn();
    const backChannelOrigin = await startLoopbackServer((request) => request.socket.destroy());
    server.context.oauthProviders = createProvidersForMock({ ...origins, backChannelOrigin });

    await deleteAccount(server, token);

    expect(findUserById(server.db, user.id)).toBeUndefined();
    expect(server.logEntries).toContainEqual(
      expect.objectContaining({ taskName: 'revokeRefreshToken' }),
    );
  });

  it('unlinks the identity, so that the next sign-in verifies an address again', async () => {
    const { flow, server } = await setUpOAuth('facebook');
    const { token } = await flow.verifyEmail(
      (await flow.signIn()).pendingToken,
      'maja@example.com',
    );

    await deleteAccount(server, token);

    expect((await flow.signIn()).status).toBe('email_required');
  });
});
