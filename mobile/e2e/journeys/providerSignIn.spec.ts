import { createUniqueEmail } from '../../test/support/factories';
import { readMailedCode } from '../../test/support/outbox';
import { answerConsentPopup } from '../support/consentPopup';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('signs in with Apple', async ({ page }) => {
  await answerConsentPopup(page, 'Continue with Apple', 'Maja Lund');
  await expect(page.getByText('Solbakken')).toBeVisible();
});

test('signs in with Google', async ({ page }) => {
  await answerConsentPopup(page, 'Continue with Google', 'Freja Skov');
  await expect(page.getByText('Welcome, Freja')).toBeVisible();
});

test('signs in with a Facebook account that has no email address', async ({ page }) => {
  const email = createUniqueEmail('henri');
  await answerConsentPopup(page, 'Continue with Facebook', 'Henri Moreau');
  await expect(page.getByText('Confirm your email')).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await readMailedCode(email));
  await expect(page.getByText('Welcome, Henri')).toBeVisible();
});
