import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { capitalizeText } from '../../i18n/formatter';
import { countNights, getYear, type DateRange } from '../../lib/dates';
import { spacing, type ColorName } from '../../theme';

interface StayDatesProps {
  range: DateRange;
  /** `accent` marks the dates as editable. */
  color?: ColorName;
}

export function StayDates({ range, color }: StayDatesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <LabelledDate label={t('stays.arrive')} date={range.startDate} color={color} />
      <Badge label={t('common.nightCount', { count: countNights(range) })} />
      <LabelledDate label={t('stays.leave')} date={range.endDate} color={color} align="right" />
    </Card>
  );
}

interface LabelledDateProps {
  label: string;
  date: string;
  color?: ColorName;
  align?: 'right';
}

function LabelledDate({ label, date, color, align }: LabelledDateProps): ReactElement {
  const { formatDate } = useFormatter();
  const isCurrentYear = getYear(date) === getYear(useToday());
  return (
    <View accessible style={styles.date}>
      <Text variant="caption" color="textSecondary" align={align}>
        {isCurrentYear ? label : `${label} · ${getYear(date)}`}
      </Text>
      <Text weight="semibold" color={color} align={align}>
        {capitalizeText(formatDate(date, 'weekdayDayMonth'))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  date: { flex: 1 },
});
