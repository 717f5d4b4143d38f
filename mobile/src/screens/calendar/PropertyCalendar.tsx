import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Property, Stay } from '../../api/generated';
import { Hint } from '../../components/Hint';
import { MonthCalendar } from '../../components/month/MonthCalendar';
import { TextButton } from '../../components/TextButton';
import { useRefetchProperty } from '../../hooks/properties';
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
    (stay: Stay) => {
      setSelection(null);
      navigation.setParams({ stayId: stay.id });
    },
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
      headerAction={
        <TextButton
          label={t('calendar.year')}
          onPress={() =>
            navigation.navigate('Year', { propertyId: property.id, year: getYear(month) })
          }
        />
      }
    />
  );

  return (
    <View style={styles.fill}>
      <View style={styles.fill} {...getHiddenProps(!!stayId)}>
        <CalendarToolbar property={property} />
        <CalendarScrollView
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
          <PushOffer property={property} />
        </CalendarScrollView>
        {!selection && <CalendarFooter propertyId={property.id} onMonthChange={showMonth} />}
      </View>
      {selection && !stayId && (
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
