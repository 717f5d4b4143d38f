import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteAccount,
  signOut,
  updateAccount,
  type AccountDeletionPreview,
  type UpdateAccountRequest,
  type User,
} from '../api/generated';
import { queries } from '../api/queries';
import { changeLanguage } from '../i18n/i18n';
import { useCurrentUser, useSession } from '../store/session';
import { useToast } from '../store/toast';
import { useUnregisterPush } from './pushRegistration';
import { useIsOnline } from './useIsOnline';

/**
 * Fetches the account when the app starts or returns to the foreground, and copies each change,
 * from this device or another, into the session.
 */
export function useAccountSync(): void {
  const { updateUser } = useSession();
  const account = useQuery({ ...queries.account(), staleTime: 0 }).data;
  const saveAccount = useEffectEvent(updateUser);

  useEffect(() => {
    if (account) void saveAccount(account);
  }, [account]);
}

/** A new `locale` applies before the request, and is reverted if the request fails. */
export function useUpdateAccount(): UseMutationResult<User, Error, UpdateAccountRequest> {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  return useMutation({
    mutationFn: async (body) => (await updateAccount({ body })).data,
    onMutate: ({ locale }) => changeLanguage(locale ?? user.locale),
    onError: () => changeLanguage(user.locale),
    onSuccess: async (account) => {
      const { queryKey } = queries.account();
      // A response that was requested before the write would overwrite the saved account.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, account);
    },
  });
}

/** Ends the session on this device even if the server cannot revoke its token yet. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { deferRevocation, endSession } = useSession();
  const unregisterPush = useUnregisterPush();
  const isOnline = useIsOnline();
  return useMutation({
    mutationFn: async () => {
      if (!isOnline) return deferRevocation();
      await unregisterPush();
      await signOut();
    },
    onError: deferRevocation,
    onSettled: endSession,
  });
}

/** Never cached: an outdated preview would name the wrong properties. */
export function useAccountDeletionPreviewQuery(): UseQueryResult<AccountDeletionPreview> {
  return useQuery({ ...queries.accountDeletionPreview(), staleTime: 0, gcTime: 0 });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { endSession } = useSession();
  const { showSuccess } = useToast();
  return useMutation({
    mutationFn: () => deleteAccount(),
    onSuccess: async () => {
      await endSession();
      showSuccess(t('settings.deleteAccount.done'));
    },
    onError: () => {
      void queryClient.invalidateQueries({ queryKey: queries.accountDeletionPreview().queryKey });
    },
  });
}
