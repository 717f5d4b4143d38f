import { describe, expect, it } from 'vitest';
import { findUserByEmail } from '../../src/services/users.js';
import { createApiClient } from '../support/factories.js';
import { setUpOAuth } from '../support/oauthFlow.js';

const EMAIL = 'maja@example.com';

async function setUpPendingSignIn(providerEmail?: string) {
  const fixture = await setUpOAuth('facebook', { email: providerEmail });
  const result = await fixture.flow.signIn();
  return { ...fixture, result, pendingToken: result.pendingToken };
}

describe('email verification after a provider sign-in', () => {
  it('is required when the provider returns no address', async () => {
    const { result } = await setUpPendingSignIn();

    expect(result).toMatchObject({
      status: 'email_required',
      email: null,
      displayName: 'Maja Lind',
    });
  });

  it('is required when the unverified address belongs to an account', async () => {
    const { result } = await setUpPendingSignIn('ingrid@example.com');

    expect(result.status).toBe('email_required');
  });

  it('creates no account before the code is confirmed', async () => {
    const { flow, server, pendingToken } = await setUpPendingSignIn(EMAIL);

    await flow.requestEmailCode(pendingToken, EMAIL).expect(202);

    expect(findUserByEmail(server.db, EMAIL)).toBeUndefined();
  });

  it('creates an account with the verified address and the submitted name', async () => {
    const { flow, pendingToken } = await setUpPendingSignIn('outdated@example.com');

    const { user } = await flow.verifyEmail(pendingToken, EMAIL);

    expect(user).toMatchObject({ email: EMAIL, displayName: 'Maja L.', locale: 'nb' });
  });

  it('links the existing account of the verified address', async () => {
    const { flow, owner, pendingToken } = await setUpPendingSignIn();

    const { user } = await flow.verifyEmail(pendingToken, owner.email);

    expect(user).toMatchObject({ id: owner.id, displayName: 'Ingrid Berg' });
  });

  it('accepts a pending invite for the verified address', async () => {
    const { flow, server, owner, property, pendingToken } = await setUpPendingSignIn();
    await owner.api
      .post('/invites')
      .send({ propertyId: property.id, email: EMAIL, role: 'viewer' });

    const { token } = await flow.verifyEmail(pendingToken, EMAIL);

    const response = await createApiClient(server, token).get('/properties');
    expect(response.body).toMatchObject([{ id: property.id, role: 'viewer' }]);
  });

  it('is not repeated at the next sign-in', async () => {
    const { flow, pendingToken } = await setUpPendingSignIn();
    const { user } = await flow.verifyEmail(pendingToken, EMAIL);

    expect(await flow.signIn()).toMatchObject({ status: 'authenticated', user });
  });

  it('keeps the pending token valid after a wrong code', async () => {
    const { flow, pendingToken } = await setUpPendingSignIn();
    await flow.confirmEmail({ pendingToken, email: EMAIL, code: '000000' }).expect(400);

    expect(await flow.verifyEmail(pendingToken, EMAIL)).toHaveProperty('token');
  });

  it('rejects a correct code with an unknown pending token', async () => {
    const { flow, server, pendingToken } = await setUpPendingSignIn();
    await flow.requestEmailCode(pendingToken, EMAIL);
    const code = server.mail.getLatestCode(EMAIL);

    const response = await flow.confirmEmail({ pendingToken: 'unknown', email: EMAIL, code });

    expect(response.body.code).toBe('invalid_pending_token');
  });

  it('rejects a pending token after 30 minutes', async () => {
    const { flow, server, pendingToken } = await setUpPendingSignIn();
    server.clock.advance({ minutes: 30 });

    const response = await flow.requestEmailCode(pendingToken, EMAIL);

    expect(response.body.code).toBe('invalid_pending_token');
  });

  it("invalidates the identity's other pending tokens once it is linked", async () => {
    const { flow, pendingToken } = await setUpPendingSignIn();
    await flow.verifyEmail((await flow.signIn()).pendingToken, EMAIL);

    const response = await flow.requestEmailCode(pendingToken, 'other@example.com');

    expect(response.body.code).toBe('invalid_pending_token');
  });

  it('does not accept the pending token as a session token', async () => {
    const { server, pendingToken } = await setUpPendingSignIn();

    const response = await createApiClient(server, pendingToken).get('/properties');

    expect(response.status).toBe(401);
  });

  it('reports a mail server failure', async () => {
    const { flow, server, pendingToken } = await setUpPendingSignIn();
    server.mail.isAvailable = false;

    const response = await flow.requestEmailCode(pendingToken, EMAIL);

    expect(response.body.code).toBe('mail_unavailable');
  });
});
