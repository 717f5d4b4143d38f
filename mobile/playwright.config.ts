import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';
import type { DeviceOptions } from './e2e/support/fixtures';

// The zone of the seeded properties, so that tests, browser and server agree on today's date.
process.env.TZ = 'Europe/Oslo';

const largePhone = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const smallPhone = {
  viewport: { width: 360, height: 640 },
  safeAreaInsets: { top: 24, bottom: 16 },
};

export default defineConfig<DeviceOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'e2e/output/results',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...largePhone,
    actionTimeout: 20_000,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: process.env.TZ,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys', use: { colorScheme: 'dark' } },
    { name: 'dark', testDir: 'e2e/screens', use: { colorScheme: 'dark' } },
    { name: 'light', testDir: 'e2e/screens', use: { colorScheme: 'light' } },
    {
      name: 'de',
      testDir: 'e2e/screens',
      use: { ...smallPhone, colorScheme: 'dark', locale: 'de-DE' },
    },
    {
      name: 'fr',
      testDir: 'e2e/screens',
      use: { ...smallPhone, colorScheme: 'light', locale: 'fr-FR' },
    },
  ],
});
