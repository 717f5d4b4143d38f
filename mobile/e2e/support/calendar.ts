import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Locale } from '../../src/api/generated';
import { createFormatter } from '../../src/i18n/formatter';

interface CalendarFixtures {
  page: Page;
  t: TFunction;
  language: Locale;
}

/** Clicks the number of the day, above any stay bar. */
export async function clickDay({ page, t, language }: CalendarFixtures, date: string) {
  const name = createFormatter(t, language).formatDate(date, 'spokenDate');
  await page.getByRole('button', { name }).click({ position: { x: 20, y: 20 } });
}
