import { useQueries, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Photo, Property, PropertySummary } from '../api/generated';
import { queries } from '../api/queries';
import { useCapabilitiesQuery } from './capabilities';
import { useIsOnline } from './useIsOnline';
import { useToday } from './useToday';
import { getYear } from '../lib/dates';
import { useGateways } from '../store/gateways';
import { prefetchPhotos, prunePhotos } from '../offline/photoSync';

interface PropertyDetails {
  isFetching: boolean;
  /** The properties whose invites the user may list. */
  managedPropertyIds: string[];
  /** Undefined until every property has loaded. */
  photos: Photo[] | undefined;
}

function isAnyFetching(results: Pick<UseQueryResult, 'isFetching'>[]): boolean {
  return results.some((result) => result.isFetching);
}

function combineDetails(results: UseQueryResult<Property>[]): PropertyDetails {
  const properties = results.flatMap((result) => result.data ?? []);
  const isComplete = properties.length === results.length;
  return {
    isFetching: isAnyFetching(results),
    managedPropertyIds: properties
      .filter(({ permissions }) => permissions.includes('manageMembers'))
      .map(({ id }) => id),
    photos: isComplete ? properties.flatMap(({ photos }) => photos) : undefined,
  };
}

/**
 * Observes every query that the screens of `properties` need, so that each is fetched now and again
 * on invalidation, reconnection and return to the foreground. Photos load while no data is loading.
 */
export function usePrefetch(properties: PropertySummary[] | undefined): void {
  const propertyIds = properties?.map(({ id }) => id) ?? [];
  const currentYear = getYear(useToday());
  const years = [currentYear, currentYear + 1, currentYear - 1];

  useCapabilitiesQuery();
  const details = useQueries({
    queries: propertyIds.map((id) => queries.property(id)),
    combine: combineDetails,
  });
  const areListsFetching = useQueries({
    queries: [
      ...propertyIds.map((id) => queries.members(id)),
      ...years.flatMap((year) => propertyIds.map((id) => queries.stays(id, year))),
      ...details.managedPropertyIds.map((id) => queries.invites(id)),
    ],
    combine: isAnyFetching,
  });
  usePhotoSync(properties && details.photos, details.isFetching || areListsFetching);
}

function usePhotoSync(photos: Photo[] | undefined, isDataFetching: boolean): void {
  const queryClient = useQueryClient();
  const { photoCache } = useGateways();
  const canDownload = useIsOnline() && !isDataFetching;

  useEffect(() => {
    if (!photos) return;
    prunePhotos(queryClient, photoCache, photos).catch((error: unknown) =>
      console.warn('Deleting obsolete photos failed', error),
    );
  }, [queryClient, photoCache, photos]);

  useEffect(() => {
    if (!photos || !canDownload) return;
    return prefetchPhotos(queryClient, photoCache, photos);
  }, [queryClient, photoCache, photos, canDownload]);
}
