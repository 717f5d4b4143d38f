import type { ReactElement } from 'react';
import { MonthSkeleton } from '../../components/month/MonthSkeleton';
import { QueryFallback } from '../../components/QueryFallback';
import { usePropertyQuery } from '../../hooks/properties';
import { useToday } from '../../hooks/useToday';
import { getMonth } from '../../lib/dates';
import { clampMonth } from '../../lib/months';
import type { AppScreenProps } from '../../navigation/routes';
import { CalendarToolbar } from './CalendarToolbar';
import { PropertyCalendar } from './PropertyCalendar';
import { usePropertyPolling } from './usePropertyPolling';

export function CalendarScreen({ route }: AppScreenProps<'Calendar'>): ReactElement {
  const today = useToday();
  const { propertyId, stayId, month = getMonth(today) } = route.params;
  const propertyQuery = usePropertyQuery(propertyId);
  usePropertyPolling(propertyId);

  if (propertyQuery.data) {
    return (
      <PropertyCalendar
        key={propertyId}
        property={propertyQuery.data}
        month={clampMonth(month)}
        stayId={stayId}
      />
    );
  }
  return (
    <>
      <CalendarToolbar />
      <QueryFallback query={propertyQuery} skeleton={<MonthSkeleton />} />
    </>
  );
}
