import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { getHiddenProps } from '../../lib/accessibility';
import { getMonthWeeks } from '../../lib/monthLayout';
import { getMonthIndex, MONTHS } from '../../lib/months';
import type { Selection } from '../../lib/selection';
import type { GridContext } from './gridContext';
import { WEEK_HEIGHT } from './gridMetrics';
import { MonthGrid } from './MonthGrid';

interface MonthPagerProps {
  month: string;
  onMonthChange: (month: string) => void;
  selection: Selection | null;
  grid: GridContext;
  width: number;
}

export function MonthPager({
  month,
  onMonthChange,
  selection,
  grid,
  width,
}: MonthPagerProps): ReactElement {
  const listRef = useRef<FlatList<string>>(null);
  const scrolledMonthRef = useRef(month);
  const [initialIndex] = useState(() => getMonthIndex(month));

  // Follows a change of month that did not come from a swipe.
  useEffect(() => {
    if (month === scrolledMonthRef.current) return;
    scrolledMonthRef.current = month;
    listRef.current?.scrollToIndex({ index: getMonthIndex(month), animated: false });
  }, [month]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // A list reports offset 0 while it is hidden, and until it has reached `initialScrollIndex`.
    if (nativeEvent.contentOffset.x === 0) return;
    const scrolledMonth = MONTHS[Math.round(nativeEvent.contentOffset.x / width)];
    if (!scrolledMonth || scrolledMonth === scrolledMonthRef.current) return;
    scrolledMonthRef.current = scrolledMonth;
    onMonthChange(scrolledMonth);
  }

  return (
    <FlatList
      ref={listRef}
      testID="month-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ height: getMonthWeeks(month).length * WEEK_HEIGHT }}
      data={MONTHS}
      keyExtractor={(item) => item}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      onScroll={handleScroll}
      renderItem={({ item }) => (
        <View style={{ width }} {...getHiddenProps(item !== month)}>
          <MonthGrid month={item} selection={selection} grid={grid} />
        </View>
      )}
    />
  );
}
