import { format } from 'date-fns/format';
import { zErrorCode, zLocale } from '../api/generated/zod.gen';
import { languages } from './languages';

function listEntries(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(messages: object) {
  return listEntries(messages)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    listEntries(messages).map(([key, text]) => [key, (text.match(/{{.*?}}|<.*?>/g) ?? []).sort()]),
  );
}

describe.each(zLocale.options.filter((locale) => locale !== 'en'))('%s', (locale) => {
  const { translation } = languages[locale];

  test('has exactly the English keys', () => {
    expect(listKeys(translation)).toEqual(listKeys(languages.en.translation));
  });

  test('has exactly the English placeholders', () => {
    expect(getPlaceholdersByKey(translation)).toEqual(
      getPlaceholdersByKey(languages.en.translation),
    );
  });
});

test.each(zLocale.options)('%s translates every API error code', (locale) => {
  expect(listKeys(languages[locale].translation.errors)).toEqual([...zErrorCode.options].sort());
});

test.each(zLocale.options)('%s has no empty text', (locale) => {
  expect(listEntries(languages[locale].translation).filter(([, text]) => !text.trim())).toEqual([]);
});

test.each(zLocale.options)('%s has only valid date patterns', (locale) => {
  const { translation, dateLocale } = languages[locale];

  for (const pattern of Object.values(translation.formats)) {
    expect(() => format(0, pattern, { locale: dateLocale })).not.toThrow();
  }
});
