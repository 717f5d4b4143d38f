import { updateNotifications } from '../../src/api/generated';
import { createOwnerWithProperty, createTestProperty } from '../../test/support/factories';
import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/fixtures';

test('the offer on the calendar', async ({ page, signIn, capture, t }) => {
  await signIn('owner');
  await clickButton(page, /Solbakken/);
  await page.getByText(t('push.offer.title')).evaluate((title) => title.scrollIntoView());
  await capture('push-offer');
});

test('notification settings', async ({ page, signIn, capture, t }) => {
  const { owner, property } = await createOwnerWithProperty();
  await createTestProperty(owner, { name: 'Bestemors gamle seter ved Gjendesheim' });
  await updateNotifications({
    client: owner.client,
    path: { id: property.id },
    body: { pushEnabled: true },
  });
  await signIn(owner);
  await clickButton(page, t('settings.title'));
  const allowButton = page.getByText(t('push.undetermined.action'));
  await expect(allowButton).toBeVisible();
  await capture('push-settings-new-phone');

  await page.evaluate(() => (fakePush.promptResult = 'denied'));
  await allowButton.click();
  await expect(page.getByText(t('push.denied.action'))).toBeVisible();
  await capture('push-settings-denied');

  await page.route('**/notifications', (route) => route.abort());
  await page.getByRole('switch', { name: 'Solbakken' }).click();
  await expect(page.getByText(t('failures.unreachable'))).toBeVisible();
  await capture('push-settings-error');
});
