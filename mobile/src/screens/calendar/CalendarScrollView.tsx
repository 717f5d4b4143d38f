import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WEEK_HEIGHT } from '../../components/month/gridMetrics';
import { PullToRefresh } from '../../components/PullToRefresh';
import { getMonth } from '../../lib/dates';
import { getMonthWeeks } from '../../lib/monthLayout';
import { spacing } from '../../theme';
import { FOOTER_HEIGHT } from './CalendarFooter';

interface CalendarScrollViewProps extends PropsWithChildren {
  month: string;
  /** The grid of `month`, above `children`. */
  calendar: ReactNode;
  /** Null while the sheet is closed. */
  tappedDate: string | null;
  sheetHeight: number;
  onRefresh: () => Promise<unknown>;
}

/** Pads the content by `sheetHeight`, and scrolls the week of `tappedDate` above the sheet. */
export function CalendarScrollView({
  month,
  calendar,
  tappedDate,
  sheetHeight,
  onRefresh,
  children,
}: CalendarScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const metricsRef = useRef({ viewportHeight: 0, calendarHeight: 0, scrollOffset: 0 });
  const coveredHeight = tappedDate ? sheetHeight + spacing.xl : insets.bottom + FOOTER_HEIGHT;

  // A new month starts at its first week, where the departure day of a selection is likely to be.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated });
  }, [month, animated]);

  useEffect(() => {
    if (!tappedDate) return;
    const { viewportHeight, calendarHeight, scrollOffset } = metricsRef.current;
    const laterWeeks = getMonthWeeks(getMonth(tappedDate)).filter(
      (week) => week.startDate > tappedDate,
    );
    const weekBottom = calendarHeight - laterWeeks.length * WEEK_HEIGHT;
    const minOffset = weekBottom - (viewportHeight - coveredHeight);
    if (scrollOffset < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset, animated });
  }, [tappedDate, coveredHeight, animated]);

  return (
    <ScrollView
      ref={scrollViewRef}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: coveredHeight }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      scrollEventThrottle={100}
      onScroll={(event) => {
        metricsRef.current.scrollOffset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        metricsRef.current.viewportHeight = event.nativeEvent.layout.height;
      }}
    >
      <View
        onLayout={(event) => {
          metricsRef.current.calendarHeight = event.nativeEvent.layout.height;
        }}
      >
        {calendar}
      </View>
      <View style={styles.details}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
