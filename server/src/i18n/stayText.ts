import type { StayChangeAction } from '../gateways/push/PushGateway.js';
import type { DateRange } from '../lib/dateRange.js';
import type { Stay } from '../schemas/stays.js';
import { messagesByLocale, type Locale } from './locales.js';
import { getTranslator } from './translator.js';

type LabelledStay = Pick<Stay, 'kind' | 'title' | 'guestName'>;

interface StayNotificationInput {
  propertyName: string;
  action: StayChangeAction;
  /** The first of the `stayCount` stays that the operation affected. */
  stay: LabelledStay & DateRange;
  stayCount: number;
}

/** Never contains an email address, since feeds and lock screens are read outside the app. */
export function getStayLabel(locale: Locale, stay: LabelledStay): string {
  // A feed labels thousands of stays, which would double its time if each went through i18next.
  return stay.title ?? stay.guestName ?? messagesByLocale[locale].stayKinds[stay.kind];
}

export function formatStayNotification(
  locale: Locale,
  { propertyName, action, stay, stayCount }: StayNotificationInput,
): { title: string; body: string } {
  const t = getTranslator(locale);
  const dateRange = formatDateRange(locale, stay.startDate, stay.endDate);
  const body =
    stayCount === 1
      ? t(`push.${action}.single`, { stayLabel: getStayLabel(locale, stay), dateRange })
      : t(`push.${action}.multiple`, { stayCount, dateRange });
  return { title: propertyName, body };
}

function formatDateRange(locale: Locale, startDate: string, endDate: string): string {
  // The app writes the day before the month in English too.
  const formatter = new Intl.DateTimeFormat(locale === 'en' ? 'en-GB' : locale, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    // A YYYY-MM-DD string parses as midnight UTC.
    timeZone: 'UTC',
  });
  return formatter.formatRange(new Date(startDate), new Date(endDate));
}
