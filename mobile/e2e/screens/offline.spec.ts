import type { Page } from '@playwright/test';
import { getProperty, listProperties } from '../../src/api/generated';
import { getServerUrl } from '../../test/support/devServer';
import type { TestUser } from '../../test/support/factories';
import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/fixtures';

async function countPhotos({ client }: TestUser) {
  const { data: properties } = await listProperties({ client });
  const responses = await Promise.all(
    properties.map(({ id }) => getProperty({ client, path: { id } })),
  );
  return responses.flatMap(({ data }) => data.photos).length;
}

function countStoredFiles(page: Page) {
  return page.evaluate(async () => (await (await caches.open('photos')).keys()).length);
}

test('start with an unreachable server', async ({ page, signIn, capture, t }) => {
  const photoCount = await countPhotos(await signIn('owner'));
  // Photos are stored last, each in two sizes.
  await expect.poll(() => countStoredFiles(page)).toBe(photoCount * 2);
  await page.route(`${getServerUrl()}/**`, (route) => route.abort());

  await page.reload();
  await expect(page.getByText(t('offline.title'), { exact: true })).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').first()).toBeVisible();
  await capture('offline-properties');

  await clickButton(page, /Solbakken/);
  await expect(page.getByText(t('calendar.upcoming.title'))).toBeVisible();
  await capture('offline-calendar');

  await clickButton(page, t('calendar.houseInfo'));
  await capture('offline-house-info');
});
