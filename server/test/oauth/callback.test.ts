import { describe, expect, it } from 'vitest';
import { OAUTH_PROVIDER_NAMES } from '../../src/gateways/oauth/OAuthProvider.js';
import { submitConsent } from '../support/mockProviders.js';
import { getRedirectUrl, OAuthFlow, setUpOAuth } from '../support/oauthFlow.js';

const SERVER_ERROR_URL = 'app.kabino://oauth?state=app-state&error=server_error';

describe.each(OAUTH_PROVIDER_NAMES)('/auth/oauth/%s/callback', (providerName) => {
  it("returns to the app with the app's state and a one-time code", async () => {
    const { flow } = await setUpOAuth(providerName);

    const response = await flow.sendCallback(await flow.obtainCallback());

    expect(response.get('Location')).toMatch(
      /^app\.kabino:\/\/oauth\?state=app-state&code=[\w-]{43}$/,
    );
  });

  it('returns access_denied when the user cancels', async () => {
    const { flow } = await setUpOAuth(providerName);

    const response = await flow.sendCallback(await flow.obtainCallback({ outcome: 'cancel' }));

    expect(response.get('Location')).toBe('app.kabino://oauth?state=app-state&error=access_denied');
  });

  it('returns server_error when the provider reports an error', async () => {
    const { flow } = await setUpOAuth(providerName);

    const response = await flow.sendCallback(await flow.obtainCallback({ outcome: 'error' }));

    expect(response.get('Location')).toBe(SERVER_ERROR_URL);
  });

  it("logs the failure when the provider rejects the callback's code", async () => {
    const { flow, server } = await setUpOAuth(providerName);
    const callback = await flow.obtainCallback();
    callback.parameters.code = 'unknown';

    await flow.sendCallback(callback).expect('Location', SERVER_ERROR_URL);

    expect(server.logEntries).toContainEqual(
      expect.objectContaining({ msg: 'Provider sign-in failed', provider: providerName }),
    );
  });
});

describe('callback state', () => {
  it("preserves reserved characters in the app's state", async () => {
    const { flow } = await setUpOAuth('google');
    const authorizationUrl = getRedirectUrl(await flow.startAttempt({ state: 'a&code=b #ø' }));

    const response = await flow.sendCallback(await submitConsent(authorizationUrl));

    expect(getRedirectUrl(response).searchParams.get('state')).toBe('a&code=b #ø');
  });

  it('rejects a repeated callback', async () => {
    const { flow } = await setUpOAuth('apple');
    const callback = await flow.obtainCallback();
    await flow.sendCallback(callback).expect(303);

    const response = await flow.sendCallback(callback).expect(400);

    expect(response.body.code).toBe('invalid_oauth_state');
  });

  it("rejects the state of another provider's attempt", async () => {
    const { flow, server } = await setUpOAuth('google');
    const callback = await flow.obtainCallback();

    const response = await new OAuthFlow(server, 'facebook').sendCallback(callback).expect(400);

    expect(response.body.code).toBe('invalid_oauth_state');
  });

  it.each(['apple', 'google'] as const)(
    "returns server_error for a code from %s with another attempt's state",
    async (providerName) => {
      const { flow } = await setUpOAuth(providerName);
      const callback = await flow.obtainCallback();
      callback.parameters.state =
        getRedirectUrl(await flow.startAttempt()).searchParams.get('state') ?? '';

      const response = await flow.sendCallback(callback);

      expect(response.get('Location')).toBe(SERVER_ERROR_URL);
    },
  );

  it('returns server_error after 15 minutes', async () => {
    const { flow, server } = await setUpOAuth('google');
    const callback = await flow.obtainCallback();
    server.clock.advance({ minutes: 15 });

    const response = await flow.sendCallback(callback);

    expect(response.get('Location')).toBe(SERVER_ERROR_URL);
  });

  it("explains an unknown state on a page in the browser's language", async () => {
    const { flow } = await setUpOAuth('google');

    const response = await flow
      .sendCallback({ method: 'GET', parameters: { state: 'unknown' } })
      .set({ Accept: 'text/html,*/*;q=0.8', 'Accept-Language': 'de-DE' })
      .expect(400);

    expect(response.text).toContain('<h1>Diese Anmeldung ist abgelaufen</h1>');
  });
});
