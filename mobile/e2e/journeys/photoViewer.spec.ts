import type { Page } from '@playwright/test';
import { clickButton } from '../support/clickButton';
import { expect, test } from '../support/fixtures';

const VIEWPORT_WIDTH = 390;
const CENTER = { x: VIEWPORT_WIDTH / 2, y: 420 };
const MOVE_EVENT_COUNT = 50;
const EVENT_INTERVAL_MS = 16;

interface TouchPath {
  startX: number;
  deltaX?: number;
  deltaY?: number;
}

/** Moves one touch point along each of `paths` at the same time. */
async function dragTouchPoints(page: Page, paths: TouchPath[]) {
  const session = await page.context().newCDPSession(page);
  const startTimeMs = Date.now();
  for (let eventIndex = 0; eventIndex <= MOVE_EVENT_COUNT; eventIndex++) {
    const progress = eventIndex / MOVE_EVENT_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: eventIndex === 0 ? 'touchStart' : 'touchMove',
      // Explicit timestamps keep the gesture's velocity independent of the machine's speed.
      timestamp: (startTimeMs + eventIndex * EVENT_INTERVAL_MS) / 1000,
      touchPoints: paths.map(({ startX, deltaX = 0, deltaY = 0 }) => ({
        x: startX + deltaX * progress,
        y: CENTER.y + deltaY * progress,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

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
