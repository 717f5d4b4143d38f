import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Member } from '../api/generated';
import { queries } from '../api/queries';

export function useMembersQuery(propertyId: string): UseQueryResult<Member[]> {
  return useQuery(queries.members(propertyId));
}
