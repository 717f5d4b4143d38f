import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { DeviceToken } from '../gateways/PushGateway';
import { useGateways } from '../store/gateways';
import { useIsPushAvailable, usePushPermission } from './push';

const DEVICE_TOKEN_KEY = ['deviceToken'];

/**
 * Registers the device token whenever the system supplies it: at start, on a token change, on
 * reconnection and on each return to the foreground. The last two repeat a failed registration.
 */
export function usePushRegistration(): void {
  const { push } = useGateways();
  const queryClient = useQueryClient();
  const permission = usePushPermission();
  const isEnabled = useIsPushAvailable() && permission === 'granted';
  const { data: deviceToken, dataUpdatedAt } = useQuery({
    queryKey: DEVICE_TOKEN_KEY,
    queryFn: () => push.getDeviceToken(),
    enabled: isEnabled,
  });
  const { mutate: registerToken } = useMutation({
    // The scope serializes the requests, because the server keeps a session's last token.
    scope: { id: 'registerDeviceToken' },
    mutationFn: ({ token, platform }: DeviceToken) => push.register(token, platform),
  });

  useEffect(
    () => push.onTokenChange((newToken) => queryClient.setQueryData(DEVICE_TOKEN_KEY, newToken)),
    [push, queryClient],
  );

  useEffect(() => {
    if (isEnabled && deviceToken) registerToken(deviceToken);
  }, [isEnabled, deviceToken, dataUpdatedAt, registerToken]);
}

/** Returns a function that stops the signed-in user's notifications to this device. */
export function useUnregisterPush(): () => Promise<void> {
  const { push } = useGateways();
  const queryClient = useQueryClient();
  return async () => {
    const deviceToken = queryClient.getQueryData<DeviceToken>(DEVICE_TOKEN_KEY);
    if (deviceToken) await push.unregister(deviceToken.token);
  };
}
