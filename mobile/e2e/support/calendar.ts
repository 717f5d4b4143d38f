import type { Page } from '@playwright/test';
import type { Locale } from '../../src/api/generated';
import { createFormatter } from '../../src/i18n/formatter';

/** Clicks the number of the day, above any stay bar. */
export async function clickDay(page: Page, language: Locale, date: string) {
  const name = createFormatter(language).formatDate(date, 'spokenDate');
  await page.getByRole('button', { name }).click({ position: { x: 20, y: 20 } });
}
