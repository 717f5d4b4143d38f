import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { capitalizeText } from '../../i18n/formatter';
import { getYear } from '../../lib/dates';
import { shiftMonth } from '../../lib/months';
import { fonts, REGULAR_WINDOW_WIDTH, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { MAX_GRID_FONT_SCALE } from './gridMetrics';
import { WeekdayHeader } from './WeekdayHeader';

interface MonthHeaderProps extends PropsWithChildren {
  month: string;
  onMonthChange: (month: string) => void;
}

export function MonthHeader({ month, onMonthChange, children }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const sizeStyle = useWindowDimensions().width < REGULAR_WINDOW_WIDTH && styles.compactTitle;
  return (
    <>
      <View style={styles.header}>
        <Text
          role="heading"
          accessibilityLiveRegion="polite"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={[styles.title, sizeStyle]}
        >
          {capitalizeText(formatDate(month, 'month'))}{' '}
          <Text
            variant="title"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={[styles.year, sizeStyle]}
          >
            {getYear(month)}
          </Text>
        </Text>
        {children}
        <IconButton
          icon="chevron-back"
          color="accent"
          label={t('calendar.previousMonth')}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          color="accent"
          label={t('calendar.nextMonth')}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      <WeekdayHeader />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  // `adjustsFontSizeToFit` does not scale `lineHeight`. If that never fits, iOS uses a 4-point font.
  title: { flex: 1, lineHeight: undefined },
  compactTitle: { fontSize: 24 },
  year: { fontFamily: fonts.medium, lineHeight: undefined },
});
