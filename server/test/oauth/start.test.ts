import { describe, expect, it } from 'vitest';
import { getRedirectUrl, OAuthFlow, setUpOAuth } from '../support/oauthFlow.js';
import { startTestServer } from '../support/testServer.js';

describe('GET /auth/oauth/:provider/start', () => {
  it('sends the provider a callback URL under PUBLIC_URL', async () => {
    const { flow } = await setUpOAuth('google');

    const { searchParams } = getRedirectUrl(await flow.startAttempt());

    expect(searchParams.get('redirect_uri')).toBe(
      'https://kabino.example/auth/oauth/google/callback',
    );
  });

  it.each(['state', 'nonce', 'code_challenge'])(
    'generates a new %s for each attempt',
    async (name) => {
      const { flow } = await setUpOAuth('google');

      const firstUrl = getRedirectUrl(await flow.startAttempt());
      const secondUrl = getRedirectUrl(await flow.startAttempt());

      expect(secondUrl.searchParams.get(name)).not.toBe(firstUrl.searchParams.get(name));
    },
  );

  it.each([
    'https://other.test/oauth',
    'app.other://oauth',
    'app.kabino://oauth/',
    'app.kabino://oauth.other.test',
    'app.kabino://oauth?next=other',
    'APP.KABINO://oauth',
    'http://localhost:8081/oauth',
  ])('rejects the return URL %s', async (returnUrl) => {
    const { flow } = await setUpOAuth('google');

    const response = await flow.startAttempt({ redirect_uri: returnUrl }).expect(400);

    expect(response.body.code).toBe('invalid_return_url');
  });

  it.each([
    { code_challenge: undefined },
    { code_challenge: 'short' },
    { code_challenge_method: 'plain' },
    { state: undefined },
  ])('rejects the query %o', async (query) => {
    const { flow } = await setUpOAuth('google');

    const response = await flow.startAttempt(query).expect(400);

    expect(response.body.code).toBe('validation_failed');
  });

  it('returns 404 for a provider that is not configured', async () => {
    const flow = new OAuthFlow(await startTestServer(), 'google');

    const response = await flow.startAttempt().expect(404);

    expect(response.body.code).toBe('oauth_provider_unavailable');
  });
});
