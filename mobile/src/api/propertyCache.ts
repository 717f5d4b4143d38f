import type { QueryClient } from '@tanstack/react-query';
import type { PropertySummary } from './generated';
import { queries } from './queries';

type MembershipFields = Pick<PropertySummary, 'notices' | 'pushEnabled'>;

/** Applies `getChanges` to both cached copies of the property: its details and its list entry. */
export function updateCachedMembership(
  queryClient: QueryClient,
  propertyId: string,
  getChanges: (current: MembershipFields) => Partial<MembershipFields>,
): void {
  queryClient.setQueryData(
    queries.property(propertyId).queryKey,
    (property) => property && { ...property, ...getChanges(property) },
  );
  queryClient.setQueryData(queries.properties().queryKey, (properties) =>
    properties?.map((property) =>
      property.id === propertyId ? { ...property, ...getChanges(property) } : property,
    ),
  );
}

/** Invalidates the property's details and the property list. */
export function invalidateProperty(queryClient: QueryClient, propertyId: string): void {
  void queryClient.invalidateQueries({ queryKey: queries.property(propertyId).queryKey });
  void queryClient.invalidateQueries({ queryKey: queries.properties().queryKey });
}
