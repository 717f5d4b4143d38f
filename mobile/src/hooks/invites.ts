import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  cancelInvite,
  createInvite,
  resendInvite,
  type CreateInviteRequest,
  type Invite,
} from '../api/generated';
import { queries } from '../api/queries';

/** Requires the `manageMembers` permission. */
export function useInvitesQuery(propertyId: string): UseQueryResult<Invite[]> {
  return useQuery(queries.invites(propertyId));
}

/** Also needed after a failure: the request may have timed out after the server saved it. */
function useInvalidateInvites(): (propertyId: string) => void {
  const queryClient = useQueryClient();
  return (propertyId) => {
    void queryClient.invalidateQueries({ queryKey: queries.invites(propertyId).queryKey });
    // An invite that was accepted in the meantime added a member.
    void queryClient.invalidateQueries({ queryKey: queries.members(propertyId).queryKey });
  };
}

export function useCreateInvite(): UseMutationResult<Invite, Error, CreateInviteRequest> {
  const invalidateInvites = useInvalidateInvites();
  return useMutation({
    mutationFn: async (body) => (await createInvite({ body })).data,
    onSettled: (_invite, _error, { propertyId }) => invalidateInvites(propertyId),
  });
}

export function useResendInvite({
  id,
  propertyId,
}: Invite): UseMutationResult<Invite, Error, void> {
  const invalidateInvites = useInvalidateInvites();
  return useMutation({
    mutationFn: async () => (await resendInvite({ path: { id } })).data,
    onSettled: () => invalidateInvites(propertyId),
  });
}

export function useCancelInvite({
  id,
  propertyId,
}: Invite): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  const invalidateInvites = useInvalidateInvites();
  return useMutation({
    mutationFn: () => cancelInvite({ path: { id } }),
    onSuccess: () =>
      queryClient.setQueryData(queries.invites(propertyId).queryKey, (invites) =>
        invites?.filter((invite) => invite.id !== id),
      ),
    onSettled: () => invalidateInvites(propertyId),
  });
}
