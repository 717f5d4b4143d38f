import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../output');
const SETTLE_DURATION_MS = 300;

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The app has no frames, so the scan needs no second page to merge their results.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Saves a screenshot. A serious or critical axe finding fails the test, which still continues. */
export async function captureScreen(page: Page, projectName: string, name: string) {
  // Sheets and images settle over several layout passes, and no event marks the last one.
  await page.waitForTimeout(SETTLE_DURATION_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, projectName, `${name}.png`),
    animations: 'disabled',
  });
  expect.soft(await findSeriousViolations(page), `axe findings in ${name}`).toEqual([]);
}
