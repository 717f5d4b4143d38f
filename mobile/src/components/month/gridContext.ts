import type { TFunction } from 'i18next';
import type { Member, Stay } from '../../api/generated';
import type { Formatter } from '../../i18n/formatter';

/** What every part of the grid reads. It keeps its identity across taps and swipes. */
export interface GridContext {
  stays: Stay[];
  members: Member[];
  today: string;
  bookingWindowEndDate: string;
  columnWidth: number;
  t: TFunction;
  formatter: Formatter;
  onDayPress: (date: string) => void;
  onStayPress?: (stay: Stay) => void;
}
