import type { Page } from '@playwright/test';

/** Presses a provider's button on Sign-in, then a button on the mock provider's consent page. */
export async function answerConsentPopup(page: Page, providerLabel: string, choiceLabel: string) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: providerLabel }).click();
  const popup = await popupPromise;
  await popup.getByRole('button', { name: choiceLabel }).click();
}
