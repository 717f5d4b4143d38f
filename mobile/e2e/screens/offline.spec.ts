import { getServerUrl } from '../../test/support/devServer';
import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/fixtures';

test('start with an unreachable server', async ({ page, signIn, capture, t }) => {
  await signIn('owner');
  await expect(page.getByText('Solbakken')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.route(`${getServerUrl()}/**`, (route) => route.abort());

  await page.reload();
  await expect(page.getByText(t('offline.title'), { exact: true })).toBeVisible();
  await capture('offline-properties');

  await clickButton(page, /Solbakken/);
  await expect(page.getByText(t('calendar.upcoming.title'))).toBeVisible();
  await capture('offline-calendar');

  await clickButton(page, t('calendar.houseInfo'));
  await capture('offline-house-info');
});
