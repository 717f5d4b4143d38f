import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnlineState = (listener: () => void): (() => void) =>
  onlineManager.subscribe(listener);
const getOnlineState = (): boolean => onlineManager.isOnline();

/** False without a network, and also while the server is unreachable. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, getOnlineState);
}
