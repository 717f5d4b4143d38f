import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { getErrorResponse } from './failure';
import { queries } from './queries';

/** Longer than the calendar's polling interval, so that mounting a row there sends no request. */
const STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
      },
      // The default mode would queue a write while offline and send it unseen later.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
    queryCache: new QueryCache({
      onError: (error, { queryKey: [resource] }) => {
        if (resource !== 'property' || getErrorResponse(error)?.code !== 'not_found') return;
        // The membership may have ended; the property list decides that.
        const { queryKey } = queries.properties();
        void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
      },
    }),
    mutationCache: new MutationCache({
      onError: (error) => {
        // Both codes mean that the cache is out of date: a role changed or a record was deleted.
        const code = getErrorResponse(error)?.code;
        if (code === 'forbidden' || code === 'not_found') void queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}
