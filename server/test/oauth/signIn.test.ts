import { describe, expect, it } from 'vitest';
import { oauthCodes } from '../../src/db/schema/oauth.js';
import { createApiClient } from '../support/factories.js';
import { OAuthFlow, setUpOAuth } from '../support/oauthFlow.js';

describe('sign-in with an address that the provider vouches for', () => {
  it.each(['apple', 'google'] as const)(
    'creates an account from the %s profile',
    async (providerName) => {
      const { flow, server } = await setUpOAuth(providerName, { email: 'Maja@Gmail.com' });

      const { token } = await flow.signIn();

      const response = await createApiClient(server, token).get('/account');
      expect(response.body).toMatchObject({
        email: 'maja@gmail.com',
        displayName: 'Maja Lind',
        locale: 'nb',
      });
    },
  );

  it('links an existing account without changing it', async () => {
    const { flow, owner } = await setUpOAuth('apple', { email: 'ingrid@example.com' });

    const { user } = await flow.signIn();

    expect(user).toMatchObject({ id: owner.id, displayName: 'Ingrid Berg', locale: 'en' });
  });

  it('accepts a pending invite', async () => {
    const { flow, server, owner, property } = await setUpOAuth('apple');
    await owner.api
      .post('/invites')
      .send({ propertyId: property.id, email: 'maja@example.com', role: 'maintainer' });

    const { token } = await flow.signIn();

    const response = await createApiClient(server, token).get('/properties');
    expect(response.body).toMatchObject([{ id: property.id, role: 'maintainer' }]);
  });

  it("keeps the account when the provider's address changes to that of another account", async () => {
    const { flow, account, owner } = await setUpOAuth('apple');
    const { user } = await flow.signIn();
    account.email = owner.email;

    expect((await flow.signIn()).user).toEqual(user);
  });

  it('treats an equal subject at another provider as another identity', async () => {
    const { flow, server } = await setUpOAuth('apple');
    await flow.signIn();

    const result = await new OAuthFlow(server, 'facebook').signIn();

    expect(result.status).toBe('email_required');
  });

  it("keeps Apple's first-time name when the first sign-in is abandoned", async () => {
    const { flow } = await setUpOAuth('apple');
    await flow.obtainCode();

    expect((await flow.signIn()).user.displayName).toBe('Maja Lind');
  });

  it.each([
    { description: 'blank', firstName: ' ' },
    { description: 'too long', firstName: 'M'.repeat(81) },
  ])("uses the address's local part when the name is $description", async ({ firstName }) => {
    const { flow } = await setUpOAuth('apple', { firstName, lastName: '' });

    expect((await flow.signIn()).user.displayName).toBe('maja');
  });

  it('stores only a hash of the one-time code', async () => {
    const { flow, server } = await setUpOAuth('apple');

    const code = await flow.obtainCode();

    const rows = server.db.select().from(oauthCodes).all();
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(code);
  });
});
