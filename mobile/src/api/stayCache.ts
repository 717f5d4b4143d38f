import type { QueryClient } from '@tanstack/react-query';
import { addDaysToDate, getYear } from '../lib/dates';
import type { Stay } from './generated';
import { getStaysKey, queries } from './queries';

// A write goes into the cache directly, because the refetch that follows it can fail.

export function findCachedStay(
  queryClient: QueryClient,
  propertyId: string,
  stayId: string,
): Stay | undefined {
  return queryClient
    .getQueriesData<Stay[]>({ queryKey: getStaysKey(propertyId) })
    .flatMap(([, stays]) => stays ?? [])
    .find((stay) => stay.id === stayId);
}

export function removeCachedStay(queryClient: QueryClient, { id, propertyId }: Stay): void {
  queryClient.setQueriesData<Stay[]>({ queryKey: getStaysKey(propertyId) }, (stays) =>
    stays?.filter((stay) => stay.id !== id),
  );
}

export function storeCachedStay(queryClient: QueryClient, stay: Stay): void {
  removeCachedStay(queryClient, stay);
  queryClient.setQueryData(queries.stay(stay.propertyId, stay.id).queryKey, stay);
  const lastYear = getYear(addDaysToDate(stay.endDate, -1));
  for (let year = getYear(stay.startDate); year <= lastYear; year += 1) {
    queryClient.setQueryData(
      queries.stays(stay.propertyId, year).queryKey,
      (stays) =>
        stays &&
        [...stays, stay].sort((first, second) => (first.startDate < second.startDate ? -1 : 1)),
    );
  }
}

export function refetchStays(queryClient: QueryClient, propertyId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getStaysKey(propertyId) });
}
