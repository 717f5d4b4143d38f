import type { TFunction } from 'i18next';
import type { Member, Stay } from '../../api/generated';
import type { Formatter } from '../../i18n/formatter';
import type { Translation } from '../../i18n/languages';

/** What every part of the grid reads. It keeps its identity across taps and swipes. */
export interface GridContext {
  stays: Stay[];
  members: Member[];
  today: string;
  bookingWindowEndDate: string;
  columnWidth: number;
  t: TFunction;
  /** Looked up once, since every day of the month reads them. */
  dayLabels: Translation['calendar']['day'];
  formatter: Formatter;
  onDayPress: (date: string) => void;
  onStayPress?: (stay: Stay) => void;
}
