import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { dismissNotice, type Notice } from '../api/generated';
import { updateCachedMembership } from '../api/propertyCache';

/** Hides the notice at once. If the request fails, the next refetch shows it again. */
export function useDismissNotice(id: string): UseMutationResult<unknown, Error, Notice> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (notice) => dismissNotice({ path: { id, notice } }),
    onMutate: (notice) =>
      updateCachedMembership(queryClient, id, ({ notices }) => ({
        notices: notices.filter((other) => other !== notice),
      })),
  });
}
