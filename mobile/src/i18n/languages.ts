import type { Locale as DateLocale } from 'date-fns/locale';
import { da as daDates } from 'date-fns/locale/da';
import { de as deDates } from 'date-fns/locale/de';
import { enGB as enDates } from 'date-fns/locale/en-GB';
import { fr as frDates } from 'date-fns/locale/fr';
import { it as itDates } from 'date-fns/locale/it';
import { nb as nbDates } from 'date-fns/locale/nb';
import { sv as svDates } from 'date-fns/locale/sv';
import type { Locale } from '../api/generated';
import da from './locales/da.json';
import de from './locales/de.json';
import en from './locales/en.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import nb from './locales/nb.json';
import sv from './locales/sv.json';

export type Translation = typeof en;

interface Language {
  /** In the language itself. */
  name: string;
  translation: Translation;
  dateLocale: DateLocale;
}

export const languages: Record<Locale, Language> = {
  en: { name: 'English', translation: en, dateLocale: enDates },
  da: { name: 'Dansk', translation: da, dateLocale: daDates },
  de: { name: 'Deutsch', translation: de, dateLocale: deDates },
  fr: { name: 'Français', translation: fr, dateLocale: frDates },
  it: { name: 'Italiano', translation: it, dateLocale: itDates },
  nb: { name: 'Norsk bokmål', translation: nb, dateLocale: nbDates },
  sv: { name: 'Svenska', translation: sv, dateLocale: svDates },
};
