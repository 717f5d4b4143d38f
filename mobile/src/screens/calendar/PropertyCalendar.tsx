import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Property, Stay } from '../../api/generated';
import { Hint } from '../../components/Hint';
import { MAX_GRID_FONT_SCALE } from '../../components/month/gridMetrics';
import { MonthCalendar } from '../../components/month/MonthCalendar';
import { MonthHeader } from '../../components/month/MonthHeader';
import { TextButton } from '../../components/TextButton';
import { useRefetchProperty } from '../../hooks/properties';
import { useStaysQuery } from '../../hooks/stays';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { getHiddenProps } from '../../lib/accessibility';
import { getMonth, getYear } from '../../lib/dates';
import { getLastTappedDate, selectDate, type Selection } from '../../lib/selection';
import { PushOffer } from '../push/PushOffer';
import { StayDetailSheet } from '../stays/StayDetailSheet';
import { CalendarFooter } from './CalendarFooter';
import { CalendarScrollView } from './CalendarScrollView';
import { CalendarToolbar } from './CalendarToolbar';
import { SelectionSheet } from './SelectionSheet';
import { UpcomingStays } from './UpcomingStays';

interface PropertyCalendarProps {
  property: Property;
  month: string;
  stayId: string | undefined;
}

/** The month and the open stay are route parameters, so that a notification or another screen can set them. */
export function PropertyCalendar({ property, month, stayId }: PropertyCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const refetchProperty = useRefetchProperty(property.id);
  const [selection, setSelection] = useState<Selection | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const canSelectRange = property.permissions.includes('editStays');
  const year = getYear(month);
  const isYearLoaded = !!useStaysQuery(property.id, year).data;
  // Opening a stay ends the selection, also when a notification sets `stayId`.
  if (stayId && selection) setSelection(null);

  const showMonth = useCallback(
    (nextMonth: string) => navigation.setParams({ month: nextMonth }),
    [navigation],
  );
  const clearSelection = useCallback(() => setSelection(null), []);
  const selectDay = useCallback(
    (date: string) => setSelection((current) => selectDate(canSelectRange ? current : null, date)),
    [canSelectRange],
  );
  const closeStay = useCallback(() => navigation.setParams({ stayId: undefined }), [navigation]);
  const openStay = useCallback(
    (stay: Stay) => navigation.setParams({ stayId: stay.id }),
    [navigation],
  );

  const calendar = (
    <MonthCalendar
      property={property}
      month={month}
      onMonthChange={showMonth}
      selection={selection}
      onDayPress={selectDay}
      onStayPress={openStay}
    />
  );

  return (
    <View style={styles.fill}>
      <View style={styles.fill} {...getHiddenProps(!!stayId)}>
        <CalendarToolbar property={property} />
        <MonthHeader month={month} onMonthChange={showMonth}>
          <TextButton
            label={t('calendar.year')}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            onPress={() => navigation.navigate('Year', { propertyId: property.id, year })}
          />
        </MonthHeader>
        <CalendarScrollView
          month={month}
          calendar={calendar}
          tappedDate={selection && getLastTappedDate(selection)}
          sheetHeight={sheetHeight}
          onRefresh={refetchProperty}
        >
          {month >= getMonth(property.bookingWindowEndDate) && !selection && (
            <Hint>
              {t('calendar.restriction.beyondWindow', {
                date: formatDate(property.bookingWindowEndDate, 'longDate'),
              })}
            </Hint>
          )}
          <UpcomingStays property={property} onStayPress={openStay} />
          {isYearLoaded && <PushOffer property={property} />}
        </CalendarScrollView>
        {!selection && <CalendarFooter propertyId={property.id} onMonthChange={showMonth} />}
      </View>
      {selection && (
        <SelectionSheet
          property={property}
          selection={selection}
          onStayPress={openStay}
          onClose={clearSelection}
          onHeightChange={setSheetHeight}
        />
      )}
      {!!stayId && (
        <StayDetailSheet key={stayId} property={property} stayId={stayId} onClose={closeStay} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
