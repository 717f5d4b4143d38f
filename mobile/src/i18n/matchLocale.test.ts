import { matchLocale } from './matchLocale';

test.each(['nb', 'no', 'nn'])('maps %s to Norwegian Bokmål', (languageCode) => {
  expect(matchLocale([languageCode])).toBe('nb');
});

test("takes the first supported language in the device's order", () => {
  expect(matchLocale([null, 'pl', 'sv', 'en'])).toBe('sv');
});

test('falls back to English when no language is supported', () => {
  expect(matchLocale(['pl'])).toBe('en');
});
