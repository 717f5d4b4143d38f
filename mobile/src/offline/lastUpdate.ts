import type { QueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { Formatter } from '../i18n/formatter';
import { addDaysToDate, formatIsoDate, getYear } from '../lib/dates';

/**
 * When stays last came from the server, or null if none are cached. Other queries do not count,
 * because an optimistic update changes their timestamp while offline.
 */
export function getLastUpdate(queryClient: QueryClient): Date | null {
  const timestamps = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => queryKey[2] === 'stays' })
    .map(({ state }) => state.dataUpdatedAt);
  const latestTimestamp = Math.max(0, ...timestamps);
  return latestTimestamp > 0 ? new Date(latestTimestamp) : null;
}

export function formatLastUpdate(
  lastUpdate: Date,
  today: string,
  t: TFunction,
  { formatDate }: Formatter,
): string {
  const date = formatIsoDate(lastUpdate);
  const time = formatDate(lastUpdate.toISOString(), 'time');
  if (date === today) return t('offline.updatedToday', { time });
  if (date === addDaysToDate(today, -1)) return t('offline.updatedYesterday', { time });
  const formatName = getYear(date) === getYear(today) ? 'dayMonth' : 'dayMonthYear';
  return t('offline.updatedOnDate', { date: formatDate(date, formatName), time });
}
