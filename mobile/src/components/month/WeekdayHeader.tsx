import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { addDaysToDate } from '../../lib/dates';
import { DAYS_PER_WEEK } from '../../lib/monthLayout';
import { spacing } from '../../theme';
import { Text } from '../Text';
import { END_MARGIN, MAX_GRID_FONT_SCALE, WEEK_NUMBER_WIDTH } from './gridMetrics';

const REFERENCE_MONDAY = '2024-01-01';
const WEEKDAY_DATES = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
  addDaysToDate(REFERENCE_MONDAY, index),
);

export const WeekdayHeader = memo(function WeekdayHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <View aria-hidden style={styles.row}>
      <Text
        variant="label"
        color="textSecondary"
        align="center"
        allowFontScaling={false}
        style={styles.week}
      >
        {t('calendar.weekColumn')}
      </Text>
      {WEEKDAY_DATES.map((date) => (
        <Text
          key={date}
          variant="label"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.weekday}
        >
          {formatDate(date, 'weekdayInitial')}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingRight: END_MARGIN,
  },
  week: { width: WEEK_NUMBER_WIDTH, fontSize: 11 },
  weekday: { flex: 1 },
});
