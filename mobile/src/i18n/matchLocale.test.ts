import { matchLocale } from './matchLocale';

it.each(['nb', 'no', 'nn'])('maps %s to Norwegian Bokmål', (languageCode) => {
  expect(matchLocale([languageCode])).toBe('nb');
});

it("takes the first supported language in the device's order", () => {
  expect(matchLocale([null, 'pl', 'sv', 'en'])).toBe('sv');
});

it('falls back to English when no language is supported', () => {
  expect(matchLocale(['pl'])).toBe('en');
});
