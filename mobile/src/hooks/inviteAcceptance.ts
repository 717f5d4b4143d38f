import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { acceptPendingInvites, redeemInvite, type RedeemInviteRequest } from '../api/generated';
import { queries } from '../api/queries';
import { subscribeToForeground } from '../lib/appState';
import { useInviteLink } from '../store/inviteLink';
import { useAppNavigation } from './useAppNavigation';
import { useIsOnline } from './useIsOnline';

async function reloadProperties(queryClient: QueryClient): Promise<void> {
  const { queryKey } = queries.properties();
  // Invalidation alone would reuse a first load in flight, which lacks the new membership.
  await queryClient.cancelQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey });
}

export function useRedeemInvite(): UseMutationResult<unknown, Error, RedeemInviteRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => redeemInvite({ body }),
    onSuccess: () => reloadProperties(queryClient),
  });
}

/**
 * Accepts the invites to the user's address at start, on reconnection and on each return to the
 * foreground. Returns a function that does so on demand. The next trigger retries a failure.
 */
export function useAcceptPendingInvites(): () => void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { mutate: acceptInvites } = useMutation({
    mutationFn: async () => (await acceptPendingInvites()).data,
    onSuccess: async ({ propertyIds }) => {
      if (propertyIds.length > 0) await reloadProperties(queryClient);
    },
  });

  useEffect(() => {
    if (!isOnline) return;
    acceptInvites();
    return subscribeToForeground(acceptInvites);
  }, [acceptInvites, isOnline]);

  return acceptInvites;
}

/** Opens RedeemInvite for each invite link. Call it from a screen that stays mounted. */
export function useInviteLinkNavigation(): void {
  const navigation = useAppNavigation();
  const { token, clearToken } = useInviteLink();
  useEffect(() => {
    if (!token) return;
    navigation.navigate('RedeemInvite', { token });
    clearToken();
  }, [navigation, token, clearToken]);
}
