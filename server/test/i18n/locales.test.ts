import { describe, expect, it } from 'vitest';
import { locales, messagesByLocale } from '../../src/i18n/locales.js';

function listEntries(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(locale) {
  return listEntries(messagesByLocale[locale]).map(([key]) => key);
}

function getPlaceholdersByKey(locale) {
  return Object.fromEntries(
    listEntries(messagesByLocale[locale]).map(([key, text]) => [
      key,
      (text.match(/{{.*?}}/g) ?? []).toSorted(),
    ]),
  );
}

describe.each(locales.filter((locale) => locale !== 'en'))('%s translations', (locale) => {
  it('have exactly the English keys', () => {
    expect(listKeys(locale)).toEqual(listKeys('en'));
  });

  it('have exactly the English placeholders', () => {
    expect(getPlaceholdersByKey(locale)).toEqual(getPlaceholdersByKey('en'));
  });

  it('have no empty or English text', () => {
    const englishTextByKey = Object.fromEntries(listEntries(messagesByLocale.en));

    const untranslatedEntries = listEntries(messagesByLocale[locale]).filter(
      ([key, text]) => text === '' || text === englishTextByKey[key],
    );

    expect(untranslatedEntries).toEqual([]);
  });
});
