import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { addMember, createOwnerWithProperty } from '../../test/support/factories';
import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/fixtures';

async function openPropertySettings(page: Page, t: TFunction) {
  await clickButton(page, /Solbakken/);
  await expect(page.getByRole('button', { name: t('members.title') })).toBeVisible();
  await clickButton(page, t('settings.title'));
}

test('settings, as an owner', async ({ page, context, signIn, capture, t }) => {
  await signIn('owner');
  await openPropertySettings(page, t);
  await capture('settings-owner');

  await clickButton(page, /ingrid@example.com/);
  await capture('settings-profile');
  await clickButton(page, t('common.close'));

  await page.getByRole('button', { name: t('settings.language') }).click();
  await capture('settings-language');
  await clickButton(page, t('common.close'));

  await clickButton(page, t('settings.deleteProperty.title'));
  await page.getByRole('textbox').fill('Solbakken');
  await capture('settings-delete-property');
  await clickButton(page, t('common.close'));

  await clickButton(page, t('settings.deleteAccount.title'));
  await expect(page.getByText(t('settings.deleteAccount.message'))).toBeVisible();
  await capture('settings-delete-account');
  await clickButton(page, t('common.back'));

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: t('settings.property.title') })).toBeDisabled();
  await page.getByText(t('offline.title')).last().scrollIntoViewIfNeeded();
  await capture('settings-offline');
});

test('name and time zone', async ({ page, signIn, capture, t }) => {
  await signIn('owner');
  await openPropertySettings(page, t);
  await clickButton(page, t('settings.property.title'));
  await capture('settings-property');

  const searchField = page.getByRole('textbox', { name: t('settings.timeZone.search') });
  await searchField.fill('spa');
  await capture('settings-time-zone-search');
  await searchField.fill('Geilo');
  await expect(page.getByText(t('settings.timeZone.noResults'))).toBeVisible();
  await capture('settings-time-zone-empty');
});

test('settings, as a viewer', async ({ page, signIn, capture, t }) => {
  await signIn('viewer');
  await openPropertySettings(page, t);
  await capture('settings-viewer');

  await page.route('**/account', (route) => route.fulfill({ status: 500 }));
  await page.getByRole('button', { name: t('settings.language') }).click();
  await page.getByRole('radio', { name: 'Dansk' }).click();
  await expect(page.getByText(t('failures.unknown'))).toBeVisible();
  await capture('settings-language-error');
});

test('account deletion with an own property', async ({ page, signIn, capture, t }) => {
  const { owner, property } = await createOwnerWithProperty();
  await signIn(owner);
  await clickButton(page, t('settings.title'));
  await capture('settings-account-only');

  await clickButton(page, t('settings.deleteAccount.title'));
  await expect(page.getByText(t('settings.deleteAccount.deletedTitle'))).toBeVisible();
  await capture('settings-delete-account-with-property');
  await clickButton(page, t('common.back'));

  await addMember(owner, property, 'viewer');
  await clickButton(page, t('settings.deleteAccount.title'));
  await expect(page.getByText(t('settings.deleteAccount.blockedHeading'))).toBeVisible();
  await capture('settings-delete-account-blocked');
});
