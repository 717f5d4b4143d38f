import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { resetFeed, type FeedLink } from '../api/generated';
import { queries } from '../api/queries';

export function useResetFeed(id: string): UseMutationResult<FeedLink, Error, void> {
  const queryClient = useQueryClient();
  const { queryKey } = queries.property(id);
  return useMutation({
    mutationFn: async () => (await resetFeed({ path: { id } })).data,
    onSuccess: ({ feedUrl }) =>
      queryClient.setQueryData(queryKey, (property) => property && { ...property, feedUrl }),
    // Also after an error: a request that timed out may have replaced the link.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
