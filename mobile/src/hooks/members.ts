import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { removeMember, updateMember, type Member, type Role } from '../api/generated';
import { getPropertyKey, queries } from '../api/queries';

export function useMembersQuery(propertyId: string): UseQueryResult<Member[]> {
  return useQuery(queries.members(propertyId));
}

/** A membership change can also change permissions, invites, stays and the feed link. */
function useUpdateCachedMembers(
  propertyId: string,
): (updateMembers: (members: Member[]) => Member[]) => void {
  const queryClient = useQueryClient();
  return (updateMembers) => {
    queryClient.setQueryData(
      queries.members(propertyId).queryKey,
      (members) => members && updateMembers(members),
    );
    void queryClient.invalidateQueries({ queryKey: getPropertyKey(propertyId) });
    void queryClient.invalidateQueries({ queryKey: queries.properties().queryKey });
  };
}

export function useChangeRole(
  propertyId: string,
  memberId: string,
): UseMutationResult<Member, Error, Role> {
  const updateCachedMembers = useUpdateCachedMembers(propertyId);
  return useMutation({
    mutationFn: async (role) =>
      (await updateMember({ path: { id: memberId }, body: { role } })).data,
    onSuccess: (savedMember) =>
      updateCachedMembers((members) =>
        members.map((member) => (member.id === memberId ? savedMember : member)),
      ),
  });
}

export function useRemoveMember(
  propertyId: string,
  memberId: string,
): UseMutationResult<unknown, Error, { resetFeed: boolean }> {
  const updateCachedMembers = useUpdateCachedMembers(propertyId);
  return useMutation({
    mutationFn: (query) => removeMember({ path: { id: memberId }, query }),
    onSuccess: () => updateCachedMembers((members) => members.filter(({ id }) => id !== memberId)),
  });
}
