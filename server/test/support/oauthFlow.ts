import type { Response } from 'supertest';
import type { MockAccount } from '../../dev/mockOAuth/accounts.js';
import type { OAuthProviderName } from '../../src/gateways/oauth/OAuthProvider.js';
import { setUpProperty } from './factories.js';
import { startMockProviders, submitConsent, type ConsentForm } from './mockProviders.js';
import type { TestServer } from './testServer.js';

// The example pair of RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

/** Sends the requests of the app and the system browser during a provider sign-in. */
export class OAuthFlow {
  constructor(
    private readonly server: TestServer,
    private readonly providerName: OAuthProviderName,
  ) {}

  startAttempt(query: Record<string, string | undefined> = {}) {
    return this.server.anonymous.get(`/auth/oauth/${this.providerName}/start`).query({
      redirect_uri: 'app.kabino://oauth',
      state: 'app-state',
      code_challenge: CODE_CHALLENGE,
      code_challenge_method: 'S256',
      ...query,
    });
  }

  /** Starts an attempt and answers the consent page, without sending the resulting callback. */
  async obtainCallback(form?: ConsentForm) {
    const response = await this.startAttempt().expect(302);
    return submitConsent(getRedirectUrl(response), form);
  }

  sendCallback({ method, parameters }: { method: string; parameters: Record<string, string> }) {
    const path = `/auth/oauth/${this.providerName}/callback`;
    const { anonymous } = this.server;
    return method === 'POST'
      ? anonymous.post(path).type('form').send(parameters)
      : anonymous.get(path).query(parameters);
  }

  async obtainCode() {
    const response = await this.sendCallback(await this.obtainCallback()).expect(303);
    return getRedirectUrl(response).searchParams.get('code') ?? '';
  }

  exchangeCode(code: string, codeVerifier = CODE_VERIFIER) {
    return this.server.anonymous
      .post(`/auth/oauth/${this.providerName}/exchange`)
      .send({ code, codeVerifier, locale: 'nb' });
  }

  /** Runs the flow up to the exchange and returns its response body. */
  async signIn() {
    return (await this.exchangeCode(await this.obtainCode()).expect(200)).body;
  }

  requestEmailCode(pendingToken: string, email: string) {
    return this.server.anonymous
      .post('/auth/oauth/email')
      .send({ pendingToken, email, locale: 'nb' });
  }

  confirmEmail(fields: { pendingToken: string; email: string; code: string | undefined }) {
    return this.server.anonymous
      .post('/auth/oauth/email/confirm')
      .send({ displayName: 'Maja L.', locale: 'nb', ...fields });
  }

  async verifyEmail(pendingToken: string, email: string) {
    await this.requestEmailCode(pendingToken, email).expect(202);
    const code = this.server.mail.getLatestCode(email);
    return (await this.confirmEmail({ pendingToken, email, code }).expect(200)).body;
  }
}

export function getRedirectUrl(response: Response) {
  return new URL(response.get('Location') ?? '');
}

/** Starts a server with one property and the mock providers, whose account is maja@example.com. */
export async function setUpOAuth(providerName: OAuthProviderName, account?: Partial<MockAccount>) {
  const mock = await startMockProviders(account);
  const fixture = await setUpProperty({ oauthProviders: mock.providers });
  return { ...mock, ...fixture, flow: new OAuthFlow(fixture.server, providerName) };
}
