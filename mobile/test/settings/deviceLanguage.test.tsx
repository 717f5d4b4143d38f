import { screen } from '@testing-library/react-native';
import { languages } from '../../src/i18n/languages';
import { setDeviceLanguage } from '../support/device';
import { createTestUser } from '../support/factories';
import { renderApp } from '../support/renderApp';

test.each([
  ['nn-NO', 'nb'],
  ['de-AT', 'de'],
  ['pl-PL', 'en'],
] as const)('starts a phone set to %s in %s', async (languageTag, expectedLocale) => {
  setDeviceLanguage(languageTag);

  await renderApp();

  expect(
    await screen.findByText(languages[expectedLocale].translation.auth.tagline),
  ).toBeOnTheScreen();
});

test("prefers the account's language to the device's", async () => {
  setDeviceLanguage('de-DE');

  await renderApp({ user: await createTestUser({ locale: 'sv' }) });

  expect(await screen.findByText('Jag har en inbjudan')).toBeOnTheScreen();
});
