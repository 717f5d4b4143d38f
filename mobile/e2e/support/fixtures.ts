import { test as base, expect } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import { storageKeys } from '../../dev/browser/storageKeys';
import { updateAccount, type Locale } from '../../src/api/generated';
import { languages } from '../../src/i18n/languages';
import { getServerUrl, startDevServer } from '../../test/support/devServer';
import { signInTestUser, type TestUser } from '../../test/support/factories';
import { captureScreen } from './captureScreen';
import { seededLogins, type SeededRole } from './seededLogins';

/** The app's AsyncStorage key for the signed-in user. In a browser it is a localStorage key. */
const SESSION_USER_KEY = 'session/user';

export interface DeviceOptions {
  safeAreaInsets: { top: number; bottom: number };
}

interface AppFixtures {
  language: Locale;
  t: TFunction;
  /** Opens the app with a session of a seeded role or a test user, in the project's language. */
  signIn: (account: SeededRole | TestUser) => Promise<TestUser>;
  /** Saves e2e/output/<project>/<name>.png and scans the page with axe. */
  capture: (name: string) => Promise<void>;
}

export const test = base.extend<DeviceOptions & AppFixtures, { devServer: void }>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  devServer: [
    async ({}, use) => {
      const server = await startDevServer({
        PREVIEW_RETURN_URL: `${process.env.E2E_APP_URL}/oauth`,
      });
      await use();
      await server.stop();
    },
    { scope: 'worker', auto: true },
  ],

  baseURL: ({}, use) => use(process.env.E2E_APP_URL),

  storageState: ({ baseURL }, use) => {
    const localStorage = [{ name: storageKeys.apiUrl, value: getServerUrl() }];
    return use({ cookies: [], origins: [{ origin: baseURL!, localStorage }] });
  },

  page: async ({ page, context, safeAreaInsets }, use) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    // Against a running Metro, an edit to the source must not reload the page mid-test.
    await context.routeWebSocket(/\/(hot|message)\b/, () => {});

    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await use(page);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  language: ({ locale }, use) => use(new Intl.Locale(locale!).language as Locale),

  t: async ({ language }, use) => {
    const resources = { [language]: { translation: languages[language].translation } };
    await use(
      await createInstance().init({
        lng: language,
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },

  signIn: ({ page, language }, use) =>
    use(async (account) => {
      const user =
        typeof account === 'string' ? await signInTestUser(seededLogins[account]) : account;
      await updateAccount({ client: user.client, body: { locale: language } });
      // An empty document gives access to the origin's storage without starting the app twice.
      await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
        times: 1,
      });
      await page.goto('/blank');
      await page.evaluate((entries) => void Object.assign(localStorage, entries), {
        [storageKeys.sessionToken]: user.session.token,
        [SESSION_USER_KEY]: JSON.stringify({ ...user.session.user, locale: language }),
      });
      await page.goto('/');
      return user;
    }),

  capture: ({ page }, use, { project }) => use((name) => captureScreen(page, project.name, name)),
});

export { expect };
