// Hermes has no Intl.PluralRules, without which i18next applies English rules to every language.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Locale } from '../api/generated';
import { languages, type Translation } from './languages';
import { matchLocale } from './matchLocale';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/** Starts in the device's language. A session then switches to its account's. */
export function initializeI18n(): void {
  const resources = Object.fromEntries(
    Object.entries(languages).map(([locale, { translation }]) => [locale, { translation }]),
  );
  void i18next.use(initReactI18next).init({
    resources,
    lng: matchLocale(getLocales().map((locale) => locale.languageCode)),
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders every string as text.
    interpolation: { escapeValue: false },
  });
}

export function getCurrentLocale(): Locale {
  return matchLocale([i18next.language]);
}

export function changeLanguage(locale: Locale): void {
  if (locale !== i18next.language) void i18next.changeLanguage(locale);
}
