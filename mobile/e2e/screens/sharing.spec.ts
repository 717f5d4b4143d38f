import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { resetFeed } from '../../src/api/generated';
import { createCalendarFile, importTestEvents } from '../../test/support/calendarFiles';
import { getDateFromToday } from '../../test/support/dates';
import { createOwnerWithProperty, createTestStay } from '../../test/support/factories';
import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/fixtures';

function getRange(startOffset: number, endOffset: number) {
  return { startDate: getDateFromToday(startOffset), endDate: getDateFromToday(endOffset) };
}

async function openSharing(page: Page, t: TFunction) {
  await clickButton(page, /Solbakken/);
  await clickButton(page, t('sharing.title'));
  await expect(page.getByText(t('sharing.link.title'))).toBeVisible();
}

async function pickFile(page: Page, t: TFunction, content: string, name = 'cabin-2027.ics') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('import.action') }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/calendar', buffer: Buffer.from(content) });
}

test('link, steps and offline', async ({ page, context, signIn, capture, t }) => {
  await signIn('owner');
  await openSharing(page, t);
  await capture('sharing-link');

  await clickButton(page, t('sharing.guides.google.name'));
  await page.getByRole('button', { expanded: true }).evaluate((row) => row.scrollIntoView());
  await capture('sharing-steps');

  await clickButton(page, t('sharing.guides.google.name'));
  await context.setOffline(true);
  await page.getByText(t('import.offline')).scrollIntoViewIfNeeded();
  await capture('sharing-offline');
});

test('reset notice and Download invite', async ({ page, signIn, capture, t }) => {
  const { owner, property } = await createOwnerWithProperty();
  const stay = await createTestStay(owner, property, { title: 'Berry weekend' });
  await resetFeed({ client: owner.client, path: { id: property.id } });
  await signIn(owner);
  await clickButton(page, /Solbakken/);
  await expect(page.getByText(t('sharing.resetNotice.message'))).toBeVisible();
  await capture('sharing-reset-notice');

  await clickButton(page, new RegExp(t('stays.yourStay')));
  const download = page.waitForEvent('download');
  await clickButton(page, t('sharing.invite.download'));
  expect((await download).suggestedFilename()).toBe(`Solbakken-${stay.startDate}.ics`);
  await capture('sharing-invite');
});

test('import preview and result', async ({ page, signIn, capture, t }) => {
  const { owner, property } = await createOwnerWithProperty();
  const knownEvent = { uid: 'known', title: 'Winter holiday', ...getRange(20, 27) };
  const movedEvent = { uid: 'moved', title: 'Painting', ...getRange(30, 32) };
  await createTestStay(owner, property, getRange(5, 12));
  await importTestEvents(owner, property, [knownEvent, movedEvent]);
  const file = createCalendarFile([
    { title: 'Fishing trip', ...getRange(9, 11) },
    { title: 'Chimney sweep' },
    knownEvent,
    { ...movedEvent, ...getRange(33, 36) },
    { title: 'Easter', ...getRange(40, 45), lines: ['ATTENDEE:mailto:sara@example.com'] },
    { title: 'The whole family visits. '.repeat(10), ...getRange(50, 52) },
    { title: 'Roof repair', ...getRange(60, 63) },
  ]);
  await signIn(owner);
  await openSharing(page, t);

  await pickFile(page, t, file);
  await expect(page.getByText('Fishing trip')).toBeInViewport();
  await capture('sharing-import-preview');
  await page.getByText(t('import.titleTruncated')).scrollIntoViewIfNeeded();
  await capture('sharing-import-preview-scrolled');

  await createTestStay(owner, property, getRange(61, 62));
  await clickButton(page, t('import.confirm'));
  await expect(page.getByText(t('import.differsFromPreview'))).toBeInViewport();
  await capture('sharing-import-result');

  await clickButton(page, t('common.done'));
  await pickFile(page, t, file);
  await expect(page.getByText(t('import.nothingNew'))).toBeInViewport();
  await capture('sharing-import-nothing-new');
});

test('import of a long, a refused and a slow file', async ({ page, signIn, capture, t }) => {
  const events = Array.from({ length: 2000 }, (_, index) => ({
    title: `Reservation ${index + 1}`,
    ...getRange(index - 3000, index - 2999),
  }));
  await signIn('maintainer');
  await openSharing(page, t);

  await pickFile(page, t, createCalendarFile(events), `${'family-cabin-'.repeat(8)}export.ics`);
  await expect(page.getByRole('button', { name: t('common.cancel') })).toBeInViewport();
  await capture('sharing-import-long');
  await clickButton(page, t('common.cancel'));

  await pickFile(page, t, 'Not a calendar');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('sharing-import-error');

  await page.route('**/imports/preview', () => {});
  await pickFile(page, t, createCalendarFile([]));
  await page.getByRole('progressbar').scrollIntoViewIfNeeded();
  await capture('sharing-import-progress');
});
