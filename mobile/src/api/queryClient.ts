import { MutationCache, QueryClient } from '@tanstack/react-query';
import { getErrorResponse } from './failure';

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      // The default mode would queue a write while offline and send it unseen later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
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
