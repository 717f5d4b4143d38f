import {
  createOwnerWithProperty,
  createTestInvite,
  createTestStay,
  createTestUser,
} from '../../test/support/factories';
import { expect, test } from '../support/fixtures';

test('property list', async ({ page, context, t, signIn, capture }) => {
  await signIn('owner');
  await expect(page.getByText('Solbakken')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await capture('properties-list');

  await page.getByRole('button', { name: t('properties.add.title') }).click();
  await expect(page.getByText(t('properties.add.redeemHint'))).toBeInViewport();
  await capture('properties-add');

  await page.getByRole('button', { name: t('common.close') }).click();
  await context.setOffline(true);
  await expect(page.getByText(t('offline.title'))).toBeVisible();
  await capture('properties-offline');
});

test('property list after joining a property with a long name', async ({
  page,
  t,
  signIn,
  capture,
}) => {
  const { owner: user, property: ownProperty } = await createOwnerWithProperty();
  await createTestStay(user, ownProperty);
  const { owner, property } = await createOwnerWithProperty({
    name: 'Fjellro, the old summer farm above Lake Ustevatn in Hallingdal',
  });
  await createTestInvite(owner, property, user.email, 'maintainer');
  await signIn(user);
  await expect(page.getByText(t('properties.status.free'))).toBeVisible();
  await capture('properties-joined');
});

test('property list while loading', async ({ page, t, signIn, capture }) => {
  await page.route('**/properties', () => {});
  await signIn('owner');
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture('properties-loading');
});

test('property list after a server error', async ({ page, t, signIn, capture }) => {
  await page.route('**/properties', (route) => route.fulfill({ status: 500 }));
  await signIn('owner');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await capture('properties-error');
});

test('empty list and invite form', async ({ page, t, signIn, capture }) => {
  await signIn(await createTestUser());
  await expect(page.getByText(t('properties.empty.action'))).toBeVisible();
  await capture('properties-empty');

  await page.getByRole('button', { name: t('properties.add.redeem') }).click();
  await capture('properties-redeem');

  await page.getByRole('textbox', { name: t('properties.redeem.label') }).fill('hT4kq9ZxW2');
  await page.getByRole('button', { name: t('properties.redeem.submit'), exact: true }).click();
  await expect(page.getByText(t('errors.invalid_invite_token'))).toBeVisible();
  await capture('properties-redeem-error');
});

test('expired invite link', async ({ page, t, signIn, capture }) => {
  await signIn('viewer');
  await page.goto('/invite/expired');
  await expect(page.getByText(t('properties.redeem.failed'))).toBeVisible();
  await capture('properties-invite-link-error');
});
