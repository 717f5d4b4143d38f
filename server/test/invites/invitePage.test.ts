import { describe, expect, it } from 'vitest';
import { createTestProperty, createTestUser } from '../support/factories.js';
import { redeemToken, setUpInvites } from '../support/invites.js';

async function setUpPage() {
  const fixture = await setUpInvites();
  const invite = await fixture.sendInvite();
  const openPage = (token = invite.token) => fixture.server.anonymous.get(`/invite/${token}`);
  return { ...fixture, invite, openPage };
}

describe('GET /invite/:token', () => {
  it('names the property, inviter and role', async () => {
    const { openPage } = await setUpPage();

    const { text } = await openPage()
      .expect(200)
      .expect('Content-Type', 'text/html; charset=utf-8');

    expect(text).toMatch(/<h1>You’re invited to Solbakken.*Ingrid Berg.*Your role: maintainer/s);
  });

  it('links into the app', async () => {
    const { invite, openPage } = await setUpPage();

    const { text } = await openPage();

    expect(text).toContain(`href="app.kabino://invite/${invite.token}"`);
  });

  it('does not consume the token', async () => {
    const { server, invite, openPage } = await setUpPage();

    await openPage().expect(200);

    expect((await redeemToken(createTestUser(server), invite.token)).status).toBe(200);
  });

  it('has a content security policy that allows its inline stylesheet', async () => {
    const { openPage } = await setUpPage();

    const { headers } = await openPage();

    expect(headers['content-security-policy']).toMatch(/style-src [^;]*'unsafe-inline'/);
  });

  it('keeps the token out of caches and referrers', async () => {
    const { openPage } = await setUpPage();

    const { headers } = await openPage();

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('shows markup and line breaks in names as text', async () => {
    const { server, sendInvite, openPage } = await setUpPage();
    const sender = createTestUser(server, { displayName: '<i>Åse</i>' });
    const property = createTestProperty(server, sender, { name: '<b>Sol</b>\nbakken' });
    const { token } = await sendInvite({ propertyId: property.id }, sender);

    const { text } = await openPage(token);

    expect(text).toContain('&lt;b&gt;Sol&lt;/b&gt; bakken</h1>');
    expect(text).not.toMatch(/<[bi]>/);
  });

  it.each([
    ['de-CH,de;q=0.9,en;q=0.8', 'de'],
    ['sv-SE', 'sv'],
    ['no', 'nb'],
    ['nn-NO,en;q=0.5', 'nb'],
    ['es,fr;q=0.5', 'fr'],
    ['ja', 'en'],
  ])('for Accept-Language %s uses locale %s', async (acceptLanguage, expectedLocale) => {
    const { openPage } = await setUpPage();

    const { text } = await openPage().set('Accept-Language', acceptLanguage);

    expect(text).toContain(`<html lang="${expectedLocale}">`);
  });
});

describe('GET /invite/:token with an invalid token', () => {
  it('explains that an unknown link no longer works', async () => {
    const { openPage } = await setUpPage();

    const { text } = await openPage('unknown')
      .expect(404)
      .expect('Content-Type', /text\/html/);

    expect(text).toContain('This link no longer works');
  });

  it.each([
    ['expired', ({ server }) => server.clock.advance({ days: 30 })],
    ['used', ({ server, invite }) => redeemToken(createTestUser(server), invite.token)],
    ['cancelled', ({ owner, invite }) => owner.api.delete(`/invites/${invite.id}`)],
    ['replaced', ({ owner, invite }) => owner.api.post(`/invites/${invite.id}/resend`)],
  ])('shows the same page for a token that was %s', async (_state, invalidateToken) => {
    const fixture = await setUpPage();
    await invalidateToken(fixture);

    const { text } = await fixture.openPage().expect(404);

    expect(text).toBe((await fixture.openPage('unknown')).text);
  });
});
