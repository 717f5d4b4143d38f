import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getDateInMonth, getRangeInMonth } from '../../test/support/dates';
import { addMember, createOwnerWithProperty, createTestStay } from '../../test/support/factories';
import { clickDay } from '../support/calendar';
import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/fixtures';

async function openYear(page: Page, t: TFunction) {
  await clickButton(page, /Solbakken/);
  await clickButton(page, t('calendar.year'));
  await expect(page.getByText(t('year.nightsPerPerson'))).toBeVisible();
}

test('year overview', async ({ page, context, signIn, capture, t }) => {
  await signIn('owner');
  await openYear(page, t);
  await capture('year-overview');

  await context.setOffline(true);
  await page.getByText(t('rotation.title')).scrollIntoViewIfNeeded();
  await capture('year-offline');
});

test('empty, loading and failed year', async ({ page, signIn, capture, t }) => {
  await signIn((await createOwnerWithProperty()).owner);
  await openYear(page, t);
  await page.getByText(t('year.emptyHint')).scrollIntoViewIfNeeded();
  await capture('year-empty');

  await page.route('**/stays?*', () => {});
  await clickButton(page, t('year.next'));
  await clickButton(page, t('year.next'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('year-loading');

  await page.route('**/stays?*', (route) => route.fulfill({ status: 500 }));
  await clickButton(page, t('year.next'));
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await capture('year-error');
});

test('owner weeks', async ({ page, signIn, capture, t, language }) => {
  const { owner, property } = await createOwnerWithProperty();
  await addMember(owner, property, 'owner', { displayName: 'Jonas Berg' });
  await addMember(owner, property, 'owner', { displayName: 'Anne-Charlotte Lindqvist' });
  await addMember(owner, property, 'viewer');
  const block = getRangeInMonth(1, 15, 18);
  await createTestStay(owner, property, { kind: 'blocked', title: 'Roof repair', ...block });
  await signIn(owner);
  await openYear(page, t);

  await clickButton(page, t('rotation.title'));
  await clickButton(page, t('calendar.nextMonth'));
  await capture('rotation-start');

  await clickDay(page, language, getDateInMonth(1, 6));
  await expect(page.getByText(t('rotation.totals'))).toBeVisible();
  await capture('rotation-form');
  await page.getByRole('group').last().scrollIntoViewIfNeeded();
  await capture('rotation-preview');

  await createTestStay(owner, property, getRangeInMonth(1, 28, 29));
  await clickButton(page, t('rotation.bookWeeks', { count: 5 }));
  await expect(page.getByText(t('errors.rotation_changed'))).toBeInViewport();
  await capture('rotation-conflict');

  await clickButton(page, t('rotation.bookWeeks', { count: 4 }));
  await expect(page.getByText(t('year.nightsPerPerson'))).toBeVisible();
  await capture('rotation-booked');
});
