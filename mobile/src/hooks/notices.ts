import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { dismissNotice, type Notice } from '../api/generated';
import { queries } from '../api/queries';

/** Hides the notice at once. If the request fails, the next refetch shows it again. */
export function useDismissNotice(id: string): UseMutationResult<unknown, Error, Notice> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (notice) => dismissNotice({ path: { id, notice } }),
    onMutate: (notice) => {
      queryClient.setQueryData(
        queries.property(id).queryKey,
        (property) => property && removeNotice(property, notice),
      );
      queryClient.setQueryData(queries.properties().queryKey, (properties) =>
        properties?.map((property) =>
          property.id === id ? removeNotice(property, notice) : property,
        ),
      );
    },
  });
}

function removeNotice<Resource extends { notices: Notice[] }>(
  resource: Resource,
  notice: Notice,
): Resource {
  return { ...resource, notices: resource.notices.filter((other) => other !== notice) };
}
