import type { Page } from '@playwright/test';

export const VIEWPORT_WIDTH = 390;
export const CENTER = { x: VIEWPORT_WIDTH / 2, y: 420 };
const MOVE_EVENT_COUNT = 50;
const EVENT_INTERVAL_MS = 16;

interface TouchPath {
  startX: number;
  deltaX?: number;
  deltaY?: number;
}

/** Moves one touch point along each of `paths` at the same time. */
export async function dragTouchPoints(page: Page, paths: TouchPath[]) {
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
