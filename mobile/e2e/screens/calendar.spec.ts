import type { Page } from '@playwright/test';
import { updateStay } from '../../src/api/generated';
import { getYear } from '../../src/lib/dates';
import { getMonthWeeks } from '../../src/lib/monthLayout';
import { getDateFromToday, getDateInMonth, getRangeInMonth } from '../../test/support/dates';
import { addMember, createOwnerWithProperty, createTestStay } from '../../test/support/factories';
import { clickDay } from '../support/calendar';
import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/fixtures';

function clickStayBar(page: Page, guestName: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${guestName}, `) })
    .last()
    .click();
}

async function advanceMonths(page: Page, label: string, monthCount: number) {
  for (let index = 0; index < monthCount; index += 1) await clickButton(page, label);
}

test('month, Stay detail and Edit', async ({ page, signIn, capture, t }) => {
  await signIn('owner');
  await clickButton(page, /Solbakken/);
  await expect(page.getByText(t('calendar.upcoming.title'))).toBeVisible();
  await capture('calendar-month');

  await clickButton(page, new RegExp(t('stays.yourStay')));
  await expect(page.getByText(t('stays.arrive'))).toBeInViewport();
  await capture('calendar-stay-detail');

  await clickButton(page, t('common.edit'));
  await expect(page.getByText(t('stays.guestSection'))).toBeVisible();
  await capture('calendar-edit');
  await page
    .getByRole('button', { expanded: false })
    .filter({ hasText: t('stays.arrive') })
    .click();
  await expect(page.getByText(t('stays.tapArrival'))).toBeVisible();
  await capture('calendar-edit-dates');
});

test('selection, booking and conflicts', async ({ page, signIn, capture, t, language }) => {
  const { owner, property } = await createOwnerWithProperty();
  const guest = await addMember(owner, property, 'viewer');
  await addMember(owner, property, 'maintainer', { displayName: 'Maja Lund' });
  const range = getRangeInMonth(1, 15, 18);
  const stay = await createTestStay(owner, property, { ...range, guestEmail: guest.email });
  await signIn(owner);
  await clickButton(page, /Solbakken/);
  await clickButton(page, t('calendar.nextMonth'));

  await clickDay(page, language, getDateInMonth(1, 11));
  await expect(page.getByText(t('calendar.markAvailable'))).toBeInViewport();
  await capture('calendar-first-tap');
  await clickDay(page, language, getDateInMonth(1, 16));
  await capture('calendar-selection');

  await clickButton(page, t('calendar.book'));
  await clickButton(page, t('common.save'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('calendar-booking-overlap');
  await clickButton(page, t('common.close'));

  await clickStayBar(page, 'Ole Dahl');
  await clickButton(page, t('common.edit'));
  await page.getByRole('textbox', { name: t('stays.note') }).fill('We bring firewood.');
  await updateStay({
    client: owner.client,
    path: { id: stay.id },
    body: { ...stay, title: 'Ski trip' },
  });
  await clickButton(page, t('common.save'));
  await expect(page.getByText(t('failures.staleStay'))).toBeVisible();
  await capture('calendar-edit-conflict');
});

test('empty calendar and booking window', async ({ page, signIn, capture, t, language }) => {
  const { owner } = await createOwnerWithProperty({ bookingWindowMonths: 3 });
  await signIn(owner);
  await clickButton(page, /Solbakken/);
  await expect(page.getByText(t('calendar.upcoming.emptyHint'))).toBeVisible();
  await capture('calendar-empty');

  await advanceMonths(page, t('calendar.nextMonth'), 3);
  await capture('calendar-window-end');
  await clickButton(page, t('calendar.nextMonth'));
  await clickDay(page, language, getDateInMonth(4, 12));
  await expect(page.getByText(t('calendar.markAvailable'))).toBeInViewport();
  await capture('calendar-beyond-window');
});

test('crowded six-week month with long names', async ({ page, signIn, capture, t, language }) => {
  const monthOffset = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11].find(
    (offset) => getMonthWeeks(getDateInMonth(offset, 1).slice(0, 7)).length === 6,
  )!;
  const getRange = (startDay: number, endDay: number) =>
    getRangeInMonth(monthOffset, startDay, endDay);
  const name = 'Solbakken øvre seter ved Ustevatn';
  const { owner, property } = await createOwnerWithProperty({ name });
  const displayName = 'Wilhelmine-Alexandra Montgomery-Wiesenthal';
  const { email: guestEmail } = await addMember(owner, property, 'owner', { displayName });
  await createTestStay(owner, property, { ...getRange(4, 5), guestEmail });
  await createTestStay(owner, property, { ...getRange(5, 6), guestEmail: 'sara.lind@example.com' });
  await createTestStay(owner, property, { ...getRange(6, 7), kind: 'blocked' });
  await createTestStay(owner, property, { ...getRange(7, 9), guestEmail: 'sara.lind@example.com' });
  const title = 'Replacing the roof and painting the whole north wall';
  await createTestStay(owner, property, { ...getRange(11, 14), kind: 'blocked', title });
  await createTestStay(owner, property, {
    ...getRange(17, 25),
    guestEmail,
    title,
    note: `${title}. `.repeat(12),
  });
  await signIn(owner);
  await clickButton(page, /Solbakken/);
  await advanceMonths(page, t('calendar.nextMonth'), monthOffset);
  await capture('calendar-crowded');

  await clickDay(page, language, getDateInMonth(monthOffset + 1, 0));
  await expect(page.getByText(t('calendar.markAvailable'))).toBeInViewport();
  await capture('calendar-six-weeks-sheet');
  await clickButton(page, t('common.close'));

  await clickStayBar(page, displayName);
  await expect(page.getByText(t('stays.arrive'))).toBeInViewport();
  await capture('calendar-stay-detail-long');
});

test('selection and block across New Year', async ({ page, signIn, capture, t, language }) => {
  const year = getYear(getDateFromToday(0));
  await signIn((await createOwnerWithProperty()).owner);
  await clickButton(page, /Solbakken/);
  await advanceMonths(page, t('calendar.nextMonth'), 11 - new Date().getMonth());

  await clickDay(page, language, `${year}-12-31`);
  await clickButton(page, t('calendar.nextMonth'));
  await clickDay(page, language, `${year + 1}-01-04`);
  await capture('calendar-new-year-selection');

  await clickButton(page, t('calendar.block'));
  await clickStayBar(page, t('common.blocked'));
  await expect(page.getByRole('status')).toBeHidden();
  await capture('calendar-new-year-block');
});

test("viewer's day list", async ({ page, signIn, capture, t, language }) => {
  await signIn('viewer');
  await clickButton(page, /Solbakken/);
  await clickDay(page, language, getDateFromToday(0));
  await expect(page.getByText(t('calendar.night.booked'))).toBeInViewport();
  await capture('calendar-viewer-day');
});

test('removed stay', async ({ page, signIn, capture, t }) => {
  const json = { code: 'not_found', message: 'Stay not found' };
  await page.route(/\/stays\/[\w-]+$/, (route) => route.fulfill({ status: 404, json }));
  await signIn('owner');
  await clickButton(page, /Solbakken/);
  await clickButton(page, new RegExp(t('stays.yourStay')));
  await expect(page.getByText(t('stays.removed.title'))).toBeInViewport();
  await capture('calendar-stay-removed');
});

test('loading month', async ({ page, signIn, capture }) => {
  await page.route('**/stays?*', () => {});
  await signIn('owner');
  await clickButton(page, /Solbakken/);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('calendar-loading');
});

test('failed month', async ({ page, signIn, capture, t }) => {
  await page.route('**/stays?*', (route) => route.fulfill({ status: 500 }));
  await signIn('owner');
  await clickButton(page, /Solbakken/);
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await capture('calendar-error');
});
