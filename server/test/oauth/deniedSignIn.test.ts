import { ne } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/db/schema/accounts.js';
import { createApiClient } from '../support/factories.js';
import { OAuthFlow, setUpOAuth } from '../support/oauthFlow.js';

type Fixture = Awaited<ReturnType<typeof setUpOAuth>>;

const WRONG_VERIFIER = 'x'.repeat(43);
const NO_ACCESS = { sessionCount: 0, inviteStatus: 'pending' };

function inviteProviderAddress({ owner, property }: Fixture) {
  return owner.api
    .post('/invites')
    .send({ propertyId: property.id, email: 'maja@example.com', role: 'viewer' })
    .expect(201);
}

async function setUpInvitee(...parameters: Parameters<typeof setUpOAuth>) {
  const fixture = await setUpOAuth(...parameters);
  await inviteProviderAddress(fixture);
  return fixture;
}

async function getInviteeAccess({ server, owner, property }: Fixture) {
  const { body } = await owner.api.get('/invites').query({ propertyId: property.id });
  const sessionCount = await server.db.$count(sessions, ne(sessions.userId, owner.id));
  return { sessionCount, inviteStatus: body[0].status };
}

describe('a provider sign-in creates no session and accepts no invite', () => {
  it('with a reused code', async () => {
    const fixture = await setUpOAuth('apple');
    const code = await fixture.flow.obtainCode();
    const { body } = await fixture.flow.exchangeCode(code).expect(200);
    await createApiClient(fixture.server, body.token).post('/auth/sign-out');
    await inviteProviderAddress(fixture);

    const response = await fixture.flow.exchangeCode(code).expect(400);

    expect(response.body.code).toBe('invalid_oauth_code');
    expect(await getInviteeAccess(fixture)).toEqual(NO_ACCESS);
  });

  it('with a code that is 60 seconds old', async () => {
    const fixture = await setUpInvitee('apple');
    const code = await fixture.flow.obtainCode();
    fixture.server.clock.advance({ seconds: 60 });

    const response = await fixture.flow.exchangeCode(code).expect(400);

    expect(response.body.code).toBe('invalid_oauth_code');
    expect(await getInviteeAccess(fixture)).toEqual(NO_ACCESS);
  });

  it('with a wrong verifier', async () => {
    const fixture = await setUpInvitee('apple');
    const code = await fixture.flow.obtainCode();

    const response = await fixture.flow.exchangeCode(code, WRONG_VERIFIER).expect(400);

    expect(response.body.code).toBe('invalid_oauth_code');
    expect(await getInviteeAccess(fixture)).toEqual(NO_ACCESS);
  });

  it('with the correct verifier after a wrong one', async () => {
    const fixture = await setUpInvitee('apple');
    const code = await fixture.flow.obtainCode();
    await fixture.flow.exchangeCode(code, WRONG_VERIFIER);

    const response = await fixture.flow.exchangeCode(code).expect(400);

    expect(response.body.code).toBe('invalid_oauth_code');
    expect(await getInviteeAccess(fixture)).toEqual(NO_ACCESS);
  });

  it("with another provider's code", async () => {
    const fixture = await setUpInvitee('apple');
    const code = await fixture.flow.obtainCode();

    const response = await new OAuthFlow(fixture.server, 'google').exchangeCode(code).expect(400);

    expect(response.body.code).toBe('invalid_oauth_code');
    expect(await getInviteeAccess(fixture)).toEqual(NO_ACCESS);
  });

  it.each(['apple', 'google', 'facebook'] as const)(
    'with a wrong state from %s',
    async (providerName) => {
      const fixture = await setUpInvitee(providerName);
      const callback = await fixture.flow.obtainCallback();
      callback.parameters.state = 'wrong-state';

      const response = await fixture.flow.sendCallback(callback).expect(400);

      expect(response.body.code).toBe('invalid_oauth_state');
      expect(await getInviteeAccess(fixture)).toEqual(NO_ACCESS);
    },
  );

  it('with a return URL that is not allowed', async () => {
    const fixture = await setUpInvitee('apple');

    const response = await fixture.flow
      .startAttempt({ redirect_uri: 'https://other.test/oauth' })
      .expect(400);

    expect(response.get('Location')).toBeUndefined();
    expect(await getInviteeAccess(fixture)).toEqual(NO_ACCESS);
  });

  it.each([
    ['apple', { email_verified: 'false' }],
    ['google', { email_verified: true }],
    ['facebook', {}],
  ] as const)('with an address that %s does not vouch for', async (providerName, claims) => {
    const fixture = await setUpInvitee(providerName, { claims });

    expect(await fixture.flow.signIn()).toEqual({
      status: 'email_required',
      pendingToken: expect.any(String),
      email: 'maja@example.com',
      displayName: 'Maja Lind',
    });
    expect(await getInviteeAccess(fixture)).toEqual(NO_ACCESS);
  });

  it('with an email code that was sent to another address', async () => {
    const fixture = await setUpInvitee('facebook');
    const { pendingToken } = await fixture.flow.signIn();
    await fixture.flow.requestEmailCode(pendingToken, 'other@example.com');
    const code = fixture.server.mail.getLatestCode('other@example.com');

    const response = await fixture.flow
      .confirmEmail({ pendingToken, email: 'maja@example.com', code })
      .expect(400);

    expect(response.body.code).toBe('invalid_code');
    expect(await getInviteeAccess(fixture)).toEqual(NO_ACCESS);
  });
});
