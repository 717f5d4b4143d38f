import type { Locale } from '../api/generated';
import { zLocale } from '../api/generated/zod.gen';

const NORWEGIAN_ALIASES: (string | null)[] = ['no', 'nn'];

/** The first supported language in the device's order of preference, else English. */
export function matchLocale(languageCodes: (string | null)[]): Locale {
  for (const languageCode of languageCodes) {
    const locale = zLocale.safeParse(
      NORWEGIAN_ALIASES.includes(languageCode) ? 'nb' : languageCode,
    );
    if (locale.success) return locale.data;
  }
  return 'en';
}
