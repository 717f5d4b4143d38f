import { signOut } from '../../src/api/generated';
import { createTestUser, createUniqueEmail } from '../../test/support/factories';
import { answerConsentPopup } from '../support/consentPopup';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ page, t, capture }) => {
  await page.goto('/');
  await expect(page.getByText(t('auth.signIn.emailDivider'))).toBeVisible();
  await capture('auth-sign-in');

  await page.getByLabel(t('common.email'), { exact: true }).fill('sara@example.com');
  await page.getByLabel(t('auth.password'), { exact: true }).fill('wrong-password');
  await page.getByRole('button', { name: t('auth.signIn.submit'), exact: true }).click();
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await capture('auth-sign-in-error');
});

test('sign-in without providers', async ({ page, t, capture }) => {
  await page.route('**/capabilities', (route) =>
    route.fulfill({ json: { oauthProviders: [], pushAvailable: false } }),
  );
  await page.goto('/');
  await expect(page.getByText(t('auth.tagline'))).toBeVisible();
  await capture('auth-sign-in-no-providers');
  await expect(page.getByText(t('auth.signIn.emailDivider'))).toBeHidden();
});

test('sign-in with an invite while the server is unreachable', async ({ page, t, capture }) => {
  await page.route(/\/(capabilities|health)$/, (route) => route.abort());
  await page.goto('/invite/token');
  await expect(page.getByText(t('auth.signIn.pendingInvite'))).toBeVisible();
  await capture('auth-sign-in-unreachable');
});

test('sign-in after the session expired', async ({ page, t, signIn, capture }) => {
  const user = await signIn(await createTestUser());
  await expect(page.getByText(t('properties.empty.action'))).toBeVisible();
  await signOut({ client: user.client });
  await page.reload();
  await expect(page.getByText(t('errors.unauthenticated'))).toBeVisible();
  await capture('auth-sign-in-expired');
});

test('sign-up', async ({ page, t, capture }) => {
  await page.goto('/');
  await page.getByRole('button', { name: t('auth.signIn.createAccount') }).click();
  await page.getByRole('textbox', { name: t('auth.name') }).fill('Sara Lind');
  await capture('auth-sign-up');

  await page.getByRole('textbox', { name: t('common.email') }).fill(createUniqueEmail('sara'));
  await page.getByRole('button', { name: t('auth.code.send') }).click();
  await page.getByRole('textbox', { name: t('auth.code.label') }).fill('4821');
  await capture('auth-sign-up-code');
});

test('password reset', async ({ page, t, capture }) => {
  await page.goto('/');
  await page.getByRole('button', { name: t('auth.signIn.forgotPassword') }).click();
  await capture('auth-reset');

  await page.getByRole('textbox', { name: t('common.email') }).fill(createUniqueEmail('sara'));
  await page.getByRole('button', { name: t('auth.code.send') }).click();
  await page.getByRole('button', { name: t('auth.reset.submit') }).click();
  await expect(page.getByText(t('auth.code.incomplete'))).toBeVisible();
  await capture('auth-reset-code-errors');
});

test('provider sign-in', async ({ page, t, capture }) => {
  const provider = 'Google';
  const providerLabel = t('auth.oauth.continue', { provider });
  await page.goto('/');
  await answerConsentPopup(page, providerLabel, 'Simulate a provider error');
  await expect(page.getByText(t('auth.oauth.failed', { provider }))).toBeVisible();
  await capture('auth-provider-error');

  await answerConsentPopup(page, providerLabel, 'Lukas Weber');
  await expect(page.getByText(t('auth.oauth.emailMessage'))).toBeVisible();
  await capture('auth-provider-email');

  await page.getByRole('button', { name: t('auth.code.send') }).click();
  await expect(page.getByText(t('auth.code.hint'))).toBeVisible();
  await capture('auth-provider-code');
});
