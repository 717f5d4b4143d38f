import type { Page } from '@playwright/test';
import { updatePhoto } from '../../src/api/generated';
import { createTestUser, createUniqueEmail, SAMPLE_IMAGE_PATH } from '../../test/support/factories';
import { createTestHouse } from '../../test/support/houseInfo';
import { expect, test } from '../support/fixtures';

function clickLastButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function pickImages(page: Page, buttonName: string, imageCount: number) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickLastButton(page, buttonName);
  await (await fileChooser).setFiles(Array(imageCount).fill(SAMPLE_IMAGE_PATH));
}

test('guided setup', async ({ page, signIn, capture, t }) => {
  await signIn(await createTestUser());
  await clickLastButton(page, t('properties.empty.action'));
  await page.getByLabel(t('setup.name.label')).fill('Solbakken');
  await capture('setup-1-name');
  await clickLastButton(page, t('setup.next'));

  await page.getByLabel(t('house.facts.address')).fill('Solbakkvegen 12, 3580 Geilo');
  await page.getByLabel(t('house.facts.sizeInput')).fill('84');
  await clickLastButton(page, t('common.increase', { label: t('house.facts.rooms') }));
  await page.getByRole('checkbox', { name: t('house.amenities.sauna') }).click();
  await page.getByRole('button', { name: t('house.facts.heating') }).click();
  await capture('setup-2-heating');
  await page.getByRole('radio', { name: t('house.heatingKinds.wood') }).click();
  await capture('setup-2-facts');
  await clickLastButton(page, t('setup.next'));

  await expect(page.getByText(t('setup.photos.title'))).toBeVisible();
  await capture('setup-3-photos');
  await clickLastButton(page, t('setup.skip'));

  await capture('setup-4-invites');
  await page.getByLabel(t('common.email')).fill(createUniqueEmail('ole'));
  await clickLastButton(page, t('members.invite.send'));
  await expect(page.getByText(t('setup.invites.invited'), { exact: true })).toBeVisible();
  await capture('setup-4-invited');
  await clickLastButton(page, t('setup.finish'));
  await clickLastButton(page, t('calendar.houseInfo'));
  await expect(page.getByRole('status')).toBeHidden();
  await capture('house-empty');
});

test('house info and its forms', async ({ page, context, signIn, capture, t }) => {
  await signIn('owner');
  await clickLastButton(page, /Solbakken/);
  await clickLastButton(page, t('calendar.houseInfo'));
  await capture('house-info');

  for (const section of ['facts', 'checkInNotes', 'emergencyContacts'] as const) {
    await clickLastButton(page, t(`house.edit.${section}`));
    await capture(`house-edit-${section}`);
    await clickLastButton(page, t('common.close'));
  }

  await page.getByRole('checkbox').first().click();
  await clickLastButton(page, t('house.shortcuts.checkInNotes'));
  await capture('house-checklist');
  await clickLastButton(page, t('house.shortcuts.emergencyContacts'));
  await capture('house-contacts');

  await context.setOffline(true);
  await page.mouse.wheel(0, -5000);
  await capture('house-offline');
});

test('house info of a viewer', async ({ page, signIn, capture, t }) => {
  await signIn('owner');
  await clickLastButton(page, /Fjellro/);
  await clickLastButton(page, t('calendar.houseInfo'));
  await capture('house-read-only');
});

test('stale save with long text', async ({ page, signIn, capture, t }) => {
  const { owner, updateOnServer } = await createTestHouse({
    address: 'Øvre Solbakkvegen 112 B, second gate after the cattle grid, 3580 Geilo, Norway',
    sizeSqm: 1284.5,
    rooms: 12,
    bedrooms: 8,
    heating: 'Pellet stove and underfloor heating',
  });
  await signIn(owner);
  await clickLastButton(page, /Solbakken/);
  await clickLastButton(page, t('calendar.houseInfo'));
  await capture('house-long-text');
  await clickLastButton(page, t('house.edit.houseRules'));
  await page.getByRole('textbox').fill('Shoes off at the door.');
  await updateOnServer({ houseRules: 'Dogs are welcome, but not on the beds.' });
  await clickLastButton(page, t('common.save'));
  await expect(page.getByText(t('house.conflict.message'))).toBeVisible();
  await capture('house-conflict');
});

test('photos', async ({ page, signIn, capture, t }) => {
  await signIn('owner');
  await clickLastButton(page, /Solbakken/);
  await clickLastButton(page, t('calendar.houseInfo'));
  await clickLastButton(page, t('house.edit.photos'));
  await capture('photos-edit');

  await page.getByText(t('photos.cover'), { exact: true }).click();
  await capture('photos-viewer');
  await clickLastButton(page, t('common.close'));
  await page
    .getByRole('button', { name: t('photos.captionButton', { position: 1, caption: '' }) })
    .click();
  await capture('photos-caption');
  await clickLastButton(page, t('common.close'));

  // The first upload fails and the second is never answered, so the seeded photos stay unchanged.
  await page.route('**/photos', () => {});
  await page.route('**/photos', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await pickImages(page, t('photos.add'), 2);
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('photos-uploads');
});

test('20 photos and a long caption', async ({ page, signIn, capture, t }) => {
  const { owner, photoIds } = await createTestHouse({}, 20);
  const caption =
    'The fuse box is behind the coats in the hallway. The main switch is the red one at the top left, and the sauna has its own fuse, second from the right in the bottom row.';
  await updatePhoto({ client: owner.client, path: { id: photoIds[19]! }, body: { caption } });
  await signIn(owner);
  await clickLastButton(page, /Solbakken/);
  await clickLastButton(page, t('calendar.houseInfo'));
  await clickLastButton(page, t('house.edit.photos'));
  await capture('photos-limit');
  await clickLastButton(page, t('photos.position', { position: 20, photoCount: 20 }));
  await capture('photos-viewer-long-caption');
});
