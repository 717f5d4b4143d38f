import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Property } from '../../api/generated';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { MonthCalendar } from '../../components/month/MonthCalendar';
import { MonthHeader } from '../../components/month/MonthHeader';
import { Section } from '../../components/Section';
import { useFormatter } from '../../hooks/useFormatter';
import { capitalizeText } from '../../i18n/formatter';
import { getMonth } from '../../lib/dates';
import { spacing } from '../../theme';

interface ArrivalFieldProps {
  property: Property;
  value: string | null;
  onChange: (startDate: string) => void;
}

/** The first arrival day. Its calendar is open until a day is picked. */
export function ArrivalField({ property, value, onChange }: ArrivalFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [month, setMonth] = useState(getMonth(property.today));
  const [isExpanded, setIsExpanded] = useState(true);

  function handleDayPress(date: string): void {
    onChange(date);
    setIsExpanded(false);
  }

  return (
    <Section title={t('rotation.firstArrival')}>
      {value ? (
        <Card>
          <ListRow
            expanded={isExpanded}
            leading={<IconDisc icon="calendar-outline" />}
            title={capitalizeText(formatDate(value, 'weekdayDayMonthYear'))}
            subtitle={t('rotation.changeover', { weekday: formatDate(value, 'weekday') })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Card>
      ) : (
        <Card>
          <ListRow
            leading={<IconDisc icon="calendar-outline" />}
            title={t('rotation.tapArrival')}
            subtitle={t('rotation.changeoverHint')}
          />
        </Card>
      )}
      {isExpanded && (
        <View style={styles.calendar}>
          <MonthHeader month={month} onMonthChange={setMonth} />
          <MonthCalendar
            property={property}
            month={month}
            onMonthChange={setMonth}
            selection={value ? { startDate: value, endDate: null } : null}
            onDayPress={handleDayPress}
          />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ calendar: { marginHorizontal: -spacing.lg } });
