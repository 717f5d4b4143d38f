import { rawTimeZones } from '@vvo/tzdb';
import { getName, registerLocale, type LocaleData } from 'i18n-iso-countries';
import da from 'i18n-iso-countries/langs/da.json';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import nb from 'i18n-iso-countries/langs/nb.json';
import sv from 'i18n-iso-countries/langs/sv.json';
import type { Locale } from '../api/generated';

const COUNTRY_NAMES: Record<Locale, LocaleData> = { da, de, en, fr, it, nb, sv };
Object.values(COUNTRY_NAMES).forEach(registerLocale);

type TimeZone = (typeof rawTimeZones)[number];

export interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  country: string;
  cities: string;
}

function getCountryName(zone: TimeZone, locale: Locale): string {
  return getName(zone.countryCode, locale) ?? zone.countryName;
}

function createOption(zone: TimeZone, locale: Locale): TimeZoneOption {
  return {
    name: zone.name,
    country: getCountryName(zone, locale),
    cities: zone.mainCities.join(', '),
  };
}

/** "America/New_York" gives "New York". */
function getLocationName(timeZoneName: string): string {
  return timeZoneName.slice(timeZoneName.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** Resolves an alias such as Asia/Calcutta. A zone without a country, such as UTC, keeps its name. */
export function getTimeZoneOption(name: string, locale: Locale): TimeZoneOption {
  const zone =
    rawTimeZones.find((candidate) => candidate.name === name) ??
    rawTimeZones.find((candidate) => candidate.group.includes(name));
  return zone ? createOption(zone, locale) : { name, country: getLocationName(name), cities: '' };
}

/** Lowercases `text`, strips its diacritics and puts one space before each word. */
function normalizeWords(text: string): string {
  return ` ${text.trim()}`
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s,-]+/g, ' ')
    .toLowerCase();
}

/**
 * Matches the start of a word in a city, or in the country's name in `locale` or English.
 * Country matches come first.
 */
export function searchTimeZones(query: string, locale: Locale): TimeZoneOption[] {
  const normalizedQuery = normalizeWords(query);
  const matchesQuery = (text: string): boolean => normalizeWords(text).includes(normalizedQuery);
  const countryMatches = rawTimeZones.filter((zone) =>
    [getCountryName(zone, locale), zone.countryName].some(matchesQuery),
  );
  const cityMatches = rawTimeZones.filter((zone) =>
    [...zone.mainCities, getLocationName(zone.name)].some(matchesQuery),
  );
  return [...new Set([...countryMatches, ...cityMatches])].map((zone) =>
    createOption(zone, locale),
  );
}
