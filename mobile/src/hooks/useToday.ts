import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getDeviceDate } from '../lib/dates';

const CLOCK_POLL_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The device's date. Unlike a cached `property.today`, it stays current offline. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, getDeviceDate);
}
