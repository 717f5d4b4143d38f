import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import {
  addMember,
  createOwnerWithProperty,
  createTestInvite,
  createUniqueEmail,
} from '../../test/support/factories';
import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Anne-Marie Wilhelmine von Hohenzollern-Sigmaringen Østergaard';

async function openMembers(page: Page, t: TFunction) {
  await clickButton(page, /Solbakken/);
  await clickButton(page, t('members.title'));
}

test('members, as an owner', async ({ page, context, signIn, capture, t }) => {
  await signIn('owner');
  await openMembers(page, t);
  await expect(page.getByText(t('members.invite.resend'), { exact: true }).first()).toBeVisible();
  await capture('members-list');

  await clickButton(page, /maja@example.com/);
  await capture('members-sheet');
  await clickButton(page, t('members.remove.action'));
  await capture('members-remove');
  await clickButton(page, t('common.close'));

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: t('members.inviteTitle') })).toBeDisabled();
  await capture('members-offline');
});

test('invite form', async ({ page, signIn, capture, t }) => {
  const { owner } = await createOwnerWithProperty();
  await signIn(owner);
  await openMembers(page, t);
  await expect(page.getByText(t('members.empty.title'))).toBeVisible();
  await capture('members-empty');

  await clickButton(page, t('members.empty.action'));
  await capture('members-invite');
  await page.getByRole('textbox', { name: t('common.email') }).fill(owner.email);
  await clickButton(page, t('members.invite.send'));
  await expect(page.getByText(t('errors.already_member'))).toBeVisible();
  await capture('members-invite-error');
});

test('members, as a viewer', async ({ page, signIn, capture, t }) => {
  await signIn('viewer');
  await openMembers(page, t);
  await expect(page.getByText(t('members.readOnlyHint'))).toBeVisible();
  await capture('members-viewer');
});

test('30 members, long names and an invite that was not sent', async ({
  page,
  signIn,
  capture,
  t,
}) => {
  const { owner, property } = await createOwnerWithProperty();
  const email = createUniqueEmail('anne-marie.von.hohenzollern-sigmaringen');
  await addMember(owner, property, 'maintainer', { displayName: LONG_NAME, email });
  await Promise.all(Array.from({ length: 28 }, () => addMember(owner, property, 'viewer')));
  await createTestInvite(owner, property, 'sara@example.invalid');
  await signIn(owner);
  await openMembers(page, t);
  await expect(page.getByText(t('members.invite.acceptedTitle'))).toBeVisible();
  await capture('members-many');

  await clickButton(page, /Wilhelmine/);
  await capture('members-sheet-long-name');
  await clickButton(page, t('common.close'));
  await page.getByText(t('members.onlyOwner')).scrollIntoViewIfNeeded();
  await capture('members-many-end');

  await clickButton(page, /Ingrid Berg/);
  await capture('members-sheet-only-owner');
});

test('members, loading', async ({ page, signIn, capture, t }) => {
  await page.route('**/members', () => {});
  await signIn('owner');
  await openMembers(page, t);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('members-loading');
});

test('members, failed to load', async ({ page, signIn, capture, t }) => {
  await page.route('**/members', (route) => route.fulfill({ status: 500 }));
  await signIn('owner');
  await openMembers(page, t);
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('members-error');
});
