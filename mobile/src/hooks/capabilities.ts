import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { GetCapabilitiesResponse } from '../api/generated';
import { queries } from '../api/queries';

/** Which sign-in providers the server has credentials for, and whether it can send push. */
export function useCapabilitiesQuery(): UseQueryResult<GetCapabilitiesResponse> {
  return useQuery(queries.capabilities());
}
