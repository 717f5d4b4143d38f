import type { Locale } from '../i18n/locales.js';
import { getTranslator } from '../i18n/translator.js';
import { compilePageTemplate } from './pageLayout.js';

const renderPage = compilePageTemplate('<p>{{explanation}}</p>');

export function renderSignInExpiredPage(locale: Locale): string {
  const t = getTranslator(locale);
  return renderPage(locale, {
    heading: t('signInExpiredPage.heading'),
    explanation: t('signInExpiredPage.explanation'),
  });
}
