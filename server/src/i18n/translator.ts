import { createInstance, type TFunction } from 'i18next';
import { locales, messagesByLocale, type Locale, type Messages } from './locales.js';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

const i18n = createInstance();
await i18n.init({
  fallbackLng: 'en',
  resources: Object.fromEntries(
    locales.map((locale) => [locale, { translation: messagesByLocale[locale] }]),
  ),
  // Translations are plain text; the HTML templates escape them.
  interpolation: { escapeValue: false },
});

export function getTranslator(locale: Locale): TFunction {
  return i18n.getFixedT(locale);
}
