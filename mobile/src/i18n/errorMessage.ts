import type { TFunction } from 'i18next';
import { classifyFailure } from '../api/failure';
import { BYTES_PER_MEGABYTE } from '../lib/limits';
import { getStayLabel } from '../lib/stayLabels';
import type { Formatter } from './formatter';

const PIXELS_PER_MEGAPIXEL = 1_000_000;

export function getErrorMessage(error: unknown, t: TFunction, formatter: Formatter): string {
  const failure = classifyFailure(error);
  if (failure.kind !== 'rejected') return t(`failures.${failure.kind}`);

  const { code, details = {} } = failure.response;
  const { conflictingStay, bookingWindowEndDate, limit } = details;
  if (details.reason === 'past') return t('failures.startInPast');
  if (details.currentStay) return t('failures.staleStay');
  return t(`errors.${code}`, {
    limit,
    megabytes: limit && Math.round(limit / BYTES_PER_MEGABYTE),
    megapixels: limit && limit / PIXELS_PER_MEGAPIXEL,
    stay: conflictingStay && getStayLabel(conflictingStay, t),
    dates: conflictingStay && formatter.formatDateRange(conflictingStay),
    date: bookingWindowEndDate && formatter.formatDate(bookingWindowEndDate, 'longDate'),
  });
}
