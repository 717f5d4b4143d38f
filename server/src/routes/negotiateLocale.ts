import type { Request } from 'express';
import { locales, type Locale } from '../i18n/locales.js';

/** Selects the language of an HTML page from the Accept-Language header. */
export function negotiateLocale(request: Request): Locale {
  const language = request.acceptsLanguages(...locales, 'no', 'nn');
  if (language === 'no' || language === 'nn') return 'nb';
  return locales.find((locale) => locale === language) ?? 'en';
}
