import type { Page } from '@playwright/test';
import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/fixtures';
import { CENTER, dragTouchPoints, VIEWPORT_WIDTH } from '../support/touch';

async function getPhotoScale(page: Page) {
  const bounds = await page.getByTestId('photo-viewer').locator('img').first().boundingBox();
  return (bounds?.width ?? 0) / VIEWPORT_WIDTH;
}

test.beforeEach(async ({ page, signIn }) => {
  await signIn('viewer');
  await clickButton(page, /Solbakken/);
  await clickButton(page, 'House info');
  await clickButton(page, 'Photo 1 of 3');
  await expect.poll(() => getPhotoScale(page)).toBe(1);
});

test('zooms on a double tap', async ({ page }) => {
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expect.poll(() => getPhotoScale(page)).toBe(4);
});

test('zooms on a pinch', async ({ page }) => {
  await dragTouchPoints(page, [
    { startX: CENTER.x - 40, deltaX: -100 },
    { startX: CENTER.x + 40, deltaX: 100 },
  ]);
  await expect.poll(() => getPhotoScale(page)).toBeGreaterThan(2);
});

test('shows the next photo on a swipe', async ({ page }) => {
  await dragTouchPoints(page, [{ startX: 360, deltaX: -330 }]);
  await expect(page.getByText('2 / 3')).toBeVisible();
});

test('returns to house info on a downward drag', async ({ page }) => {
  await dragTouchPoints(page, [{ startX: CENTER.x, deltaY: 300 }]);
  await expect(page.getByRole('button', { name: 'Photo 1 of 3' })).toBeVisible();
});
