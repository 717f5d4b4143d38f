import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Stay } from '../api/generated';
import { queries } from '../api/queries';
import { getYear } from '../lib/dates';

export function useStaysQuery(propertyId: string, year: number): UseQueryResult<Stay[]> {
  return useQuery(queries.stays(propertyId, year));
}

/** The stay in progress and later ones through next year, by date. Undefined until loaded. */
export function useUpcomingStays(propertyId: string, today: string): Stay[] | undefined {
  const year = getYear(today);
  const currentYearStays = useStaysQuery(propertyId, year).data;
  const nextYearStays = useStaysQuery(propertyId, year + 1).data;
  return useMemo(
    () =>
      currentYearStays && [
        ...currentYearStays.filter((stay) => stay.endDate > today),
        ...(nextYearStays ?? []).filter((stay) => getYear(stay.startDate) > year),
      ],
    [currentYearStays, nextYearStays, today, year],
  );
}
