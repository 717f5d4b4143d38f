import { usePushRegistration } from '../../hooks/pushRegistration';
import { useNotificationNavigation } from './useNotificationNavigation';

/** Render it after the signed-in navigator, which must be mounted before a tap is handled. */
export function PushListener(): null {
  usePushRegistration();
  useNotificationNavigation();
  return null;
}
