import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { updateNotifications, type PropertyReference } from '../api/generated';
import { invalidateProperty, updateCachedMembership } from '../api/propertyCache';
import type { PushPermission } from '../gateways/PushGateway';
import { useGateways } from '../store/gateways';
import { useToast } from '../store/toast';
import { useCapabilitiesQuery } from './capabilities';
import { usePushOfferDismissal } from './usePushOfferDismissal';

const PERMISSION_KEY = ['pushPermission'];

/** Whether the server can send push notifications. */
export function useIsPushAvailable(): boolean {
  return useCapabilitiesQuery().data?.pushAvailable ?? false;
}

/** Read again on each return to the foreground, since the system settings can change it. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useGateways();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
  }).data;
}

/** Returns a function that shows the system's prompt, unless the user has already answered it. */
export function useRequestPushPermission(): () => Promise<PushPermission> {
  const { push } = useGateways();
  const queryClient = useQueryClient();
  return async () => {
    const permission = await push.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, permission);
    return permission;
  };
}

/**
 * The mutation's variable is `pushEnabled`. It is saved even if the user denies the permission, so
 * that granting it in the system settings is the only step left.
 */
export function useSetPushEnabled({
  id,
  name,
}: PropertyReference): UseMutationResult<{ isEffective: boolean }, Error, boolean> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { showSuccess } = useToast();
  const requestPermission = useRequestPushPermission();
  const { dismissOffer } = usePushOfferDismissal(id);
  return useMutation({
    mutationFn: async (pushEnabled) => {
      const isEffective = !pushEnabled || (await requestPermission()) === 'granted';
      await updateNotifications({ path: { id }, body: { pushEnabled } });
      return { isEffective };
    },
    onSuccess: ({ isEffective }, pushEnabled) => {
      updateCachedMembership(queryClient, id, () => ({ pushEnabled }));
      // Invalidation also cancels a response that was requested before the write.
      invalidateProperty(queryClient, id);
      dismissOffer();
      if (!isEffective) return;
      showSuccess(t(pushEnabled ? 'push.enabled' : 'push.disabled', { property: name }));
    },
  });
}
