import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { createInvite, type CreateInviteRequest, type Invite } from '../api/generated';
import { queries } from '../api/queries';

export function useCreateInvite(): UseMutationResult<Invite, Error, CreateInviteRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await createInvite({ body })).data,
    onSuccess: ({ propertyId }) => {
      void queryClient.invalidateQueries({ queryKey: queries.invites(propertyId).queryKey });
    },
  });
}
