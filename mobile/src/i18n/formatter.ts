import { format } from 'date-fns/format';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { parseISO } from 'date-fns/parseISO';
import type { Locale } from '../api/generated';
import { getDeviceDate, getMonth, getYear, type DateRange } from '../lib/dates';
import { languages, type Translation } from './languages';

/** The date-fns patterns are in each language's `formats`. */
type FormatName = keyof Translation['formats'];

export interface Formatter {
  /** `isoValue` is a month, a date or a timestamp. */
  formatDate: (isoValue: string, formatName: FormatName) => string;
  /** "16 – 20 Jul" or "29 Jul – 1 Aug", with the year when it is not the current one. */
  formatDateRange: (range: DateRange) => string;
  /** "2 days ago" */
  formatTimeAgo: (timestamp: string) => string;
  formatNumber: (value: number) => string;
}

export function createFormatter(locale: Locale): Formatter {
  const { dateLocale, translation } = languages[locale];
  const options = { locale: dateLocale };
  const formatDate: Formatter['formatDate'] = (isoValue, formatName) =>
    format(parseISO(isoValue), translation.formats[formatName], options);

  return {
    formatDate,
    formatDateRange: (range) => {
      const [startFormat, endFormat] = getRangeFormats(range);
      return `${formatDate(range.startDate, startFormat)} – ${formatDate(range.endDate, endFormat)}`;
    },
    formatTimeAgo: (timestamp) =>
      // A device clock behind the server's would otherwise give "in less than a minute".
      formatDistanceToNow(Math.min(Date.parse(timestamp), Date.now()), {
        ...options,
        addSuffix: true,
      }),
    formatNumber: (value) => value.toLocaleString(locale),
  };
}

function getRangeFormats({ startDate, endDate }: DateRange): [FormatName, FormatName] {
  if (getYear(startDate) !== getYear(endDate)) return ['dayMonthYear', 'dayMonthYear'];
  const startFormat = getMonth(startDate) === getMonth(endDate) ? 'day' : 'dayMonth';
  return [startFormat, getYear(endDate) === getYear(getDeviceDate()) ? 'dayMonth' : 'dayMonthYear'];
}

/** For a heading that starts with a month or weekday, which most languages write in lower case. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
