import { focusManager, onlineManager } from '@tanstack/react-query';
import { isRetryable } from '../api/failure';
import { signOut } from '../api/generated';
import type { TokenStorage } from '../gateways/TokenStorage';

const RETRY_INTERVAL_MS = 60_000;

async function revokeStoredToken(revocationStorage: TokenStorage): Promise<void> {
  const token = await revocationStorage.getToken();
  if (!token) return;
  try {
    await signOut({ auth: token });
  } catch (error) {
    if (isRetryable(error)) return;
  }
  await revocationStorage.deleteToken();
}

/**
 * Revokes the session in `revocationStorage` as soon as the server is reachable, which also stops
 * its push notifications. Returns the unsubscriber.
 */
export function scheduleRevocation(revocationStorage: TokenStorage): () => void {
  function attemptRevocation(): void {
    if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
    revokeStoredToken(revocationStorage).catch((error: unknown) =>
      console.warn('revocationStorage is inaccessible', error),
    );
  }

  attemptRevocation();
  const timer = setInterval(attemptRevocation, RETRY_INTERVAL_MS);
  const unsubscribeFromOnlineState = onlineManager.subscribe(attemptRevocation);
  const unsubscribeFromFocus = focusManager.subscribe(attemptRevocation);
  return () => {
    clearInterval(timer);
    unsubscribeFromOnlineState();
    unsubscribeFromFocus();
  };
}
