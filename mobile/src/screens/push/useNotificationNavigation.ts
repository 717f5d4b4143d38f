import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { getPropertyKey } from '../../api/queries';
import type { PushPayload } from '../../gateways/PushGateway';
import { getMonth } from '../../lib/dates';
import type { AppRoutes } from '../../navigation/routes';
import { useGateways } from '../../store/gateways';

/** Both actions emit `beforeRemove`, so a form with unsaved input asks before it closes. */
function createCalendarAction(
  { routes }: NavigationState,
  params: AppRoutes['Calendar'],
): NavigationAction {
  if (routes.some(({ name }) => name === 'Calendar')) return StackActions.popTo('Calendar', params);
  return CommonActions.reset({
    index: 1,
    routes: [
      { name: 'PropertyList', key: routes[0]?.key },
      { name: 'Calendar', params },
    ],
  });
}

/** Opens the stay of a tapped notification. The gateway holds a tap until this hook subscribes. */
export function useNotificationNavigation(): void {
  const { push } = useGateways();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  const openStay = useEffectEvent(({ propertyId, stayId, startDate }: PushPayload) => {
    const params = { propertyId, stayId, month: getMonth(startDate) };
    void queryClient.invalidateQueries({ queryKey: getPropertyKey(propertyId) });
    navigation.dispatch((state) => createCalendarAction(state, params));
  });

  useEffect(() => push.onOpen((payload) => openStay(payload)), [push]);
}
