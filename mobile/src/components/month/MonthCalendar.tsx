import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import type { Property, Stay } from '../../api/generated';
import { useMembersQuery } from '../../hooks/members';
import { useStaysAroundYear, useStaysQuery } from '../../hooks/stays';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { getYear } from '../../lib/dates';
import { playSelectionHaptic } from '../../lib/haptics';
import type { Selection } from '../../lib/selection';
import { QueryFallback } from '../QueryFallback';
import type { GridContext } from './gridContext';
import { getColumnWidth } from './gridMetrics';
import { MonthPager } from './MonthPager';
import { MonthSkeleton } from './MonthSkeleton';

interface MonthCalendarProps {
  property: Property;
  month: string;
  onMonthChange: (month: string) => void;
  selection: Selection | null;
  /** Keep both handlers stable: a new function renders the whole grid again. */
  onDayPress: (date: string) => void;
  onStayPress?: (stay: Stay) => void;
  /** The stay being edited, whose nights are free to choose. */
  hiddenStayId?: string;
}

/** A property's swipeable months with their stays, for the calendar and for picking dates in a form. */
export function MonthCalendar({
  property: { id: propertyId, bookingWindowEndDate },
  month,
  onMonthChange,
  selection,
  onDayPress,
  onStayPress,
  hiddenStayId,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const yearQuery = useStaysQuery(propertyId, getYear(month));
  const stays = useStaysAroundYear(propertyId, getYear(month));
  const members = useMembersQuery(propertyId).data;

  const grid = useMemo<GridContext>(
    () => ({
      stays: stays.filter((stay) => stay.id !== hiddenStayId),
      members: members ?? [],
      today,
      bookingWindowEndDate,
      columnWidth: getColumnWidth(width),
      t,
      dayLabels: t('calendar.day', { returnObjects: true }),
      formatter,
      onDayPress: (date) => {
        playSelectionHaptic();
        onDayPress(date);
      },
      onStayPress,
    }),
    [
      stays,
      hiddenStayId,
      members,
      today,
      bookingWindowEndDate,
      width,
      t,
      formatter,
      onDayPress,
      onStayPress,
    ],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <View onLayout={handleLayout}>
      {yearQuery.data ? (
        <MonthPager
          // The window's width and the measured width differ in floating-point precision.
          key={Math.round(width)}
          month={month}
          onMonthChange={onMonthChange}
          selection={selection}
          grid={grid}
          width={width}
        />
      ) : (
        <QueryFallback query={yearQuery} skeleton={<MonthSkeleton />} />
      )}
    </View>
  );
}
