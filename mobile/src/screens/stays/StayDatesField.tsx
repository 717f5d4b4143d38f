import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Property } from '../../api/generated';
import { MonthCalendar } from '../../components/month/MonthCalendar';
import { MonthHeader } from '../../components/month/MonthHeader';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { getMonth, type DateRange } from '../../lib/dates';
import { getSelectedRange, selectDate, type Selection } from '../../lib/selection';
import { spacing } from '../../theme';
import { StayDates } from './StayDates';

interface StayDatesFieldProps {
  property: Property;
  stayId?: string;
  value: DateRange;
  onChange: (range: DateRange) => void;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

/** The stay's dates, which expand to a calendar. */
export function StayDatesField(props: StayDatesFieldProps): ReactElement {
  const { value, isExpanded, onExpandedChange } = props;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();

  function toggleCalendar(): void {
    Keyboard.dismiss();
    onExpandedChange(!isExpanded);
  }

  return (
    <>
      <Touchable
        aria-label={t('stays.changeDates', { dates: formatDateRange(value) })}
        aria-expanded={isExpanded}
        onPress={toggleCalendar}
      >
        <StayDates range={value} color="accent" />
      </Touchable>
      {isExpanded && <DateRangePicker {...props} />}
    </>
  );
}

function DateRangePicker({
  property,
  stayId,
  value,
  onChange,
  onExpandedChange,
}: StayDatesFieldProps): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(getMonth(value.startDate));
  // Set between the tap on the arrival day and the tap on the departure day.
  const [openSelection, setOpenSelection] = useState<Selection | null>(null);

  function handleDayPress(date: string): void {
    const selection = selectDate(openSelection, date);
    setOpenSelection(selection?.endDate ? null : selection);
    if (selection) onChange(getSelectedRange(selection));
  }

  return (
    <View style={styles.picker}>
      <View style={styles.instruction}>
        <Text
          accessibilityLiveRegion="polite"
          variant="callout"
          color="textSecondary"
          style={styles.instructionText}
        >
          {t(openSelection ? 'stays.tapDeparture' : 'stays.tapArrival')}
        </Text>
        <TextButton label={t('common.done')} onPress={() => onExpandedChange(false)} />
      </View>
      <MonthHeader month={month} onMonthChange={setMonth} />
      <MonthCalendar
        property={property}
        month={month}
        onMonthChange={setMonth}
        selection={openSelection ?? value}
        onDayPress={handleDayPress}
        hiddenStayId={stayId}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { marginHorizontal: -spacing.lg, marginTop: -spacing.md },
  instruction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  instructionText: { flex: 1 },
});
