import { useQueries, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Stay } from '../api/generated';
import { queries } from '../api/queries';
import { findCachedStay } from '../api/stayCache';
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

/** The stays of `year` and the years on either side, so that a month swipe never waits. */
export function useStaysAroundYear(propertyId: string, year: number): Stay[] {
  return useQueries({
    queries: [year - 1, year, year + 1].map((queryYear) => queries.stays(propertyId, queryYear)),
    combine: mergeStays,
  });
}

function mergeStays(results: UseQueryResult<Stay[]>[]): Stay[] {
  const stays = results.flatMap((result) => result.data ?? []);
  return [...new Map(stays.map((stay) => [stay.id, stay])).values()];
}

interface StayResult {
  stay: Stay | undefined;
  query: UseQueryResult<Stay>;
}

/** Reloads one stay. Returns the copy from the cached year lists until that succeeds. */
export function useStay(propertyId: string, stayId: string): StayResult {
  const queryClient = useQueryClient();
  const query = useQuery({ ...queries.stay(propertyId, stayId), refetchOnMount: 'always' });
  const reloadedStay = query.isSuccess && query.isFetchedAfterMount ? query.data : undefined;
  return {
    stay: reloadedStay ?? findCachedStay(queryClient, propertyId, stayId) ?? query.data,
    query,
  };
}
