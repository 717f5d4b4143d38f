import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { classifyFailure } from '../api/failure';
import { getHealth } from '../api/generated';
import { client } from '../api/generated/client.gen';

const PROBE_TIMEOUT_MS = 10_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;

function isConnectionFailure(error: unknown): boolean {
  const { kind } = classifyFailure(error);
  return kind === 'timeout' || kind === 'unreachable';
}

/** Requests `/health`, reports the result to `onlineManager`, and repeats until the server answers. */
class HealthProbe {
  private request: AbortController | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Replaces a request in flight, which may be waiting on a network that is gone. */
  restart(): void {
    this.stop();
    void this.sendRequest(MIN_RETRY_DELAY_MS);
  }

  startIfIdle(): void {
    if (!this.request && !this.retryTimer) this.restart();
  }

  stop(): void {
    this.request?.abort();
    clearTimeout(this.retryTimer);
    this.request = undefined;
    this.retryTimer = undefined;
  }

  reportOffline(retryDelayMs: number): void {
    this.stop();
    onlineManager.setOnline(false);
    const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    this.retryTimer = setTimeout(() => void this.sendRequest(nextDelayMs), retryDelayMs);
  }

  private async sendRequest(retryDelayMs: number): Promise<void> {
    this.request = new AbortController();
    const { signal } = this.request;
    const isReachable = await getHealth({ signal, timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      (error: unknown) => !isConnectionFailure(error),
    );
    if (signal.aborted) return;
    if (!isReachable) return this.reportOffline(retryDelayMs);
    this.stop();
    onlineManager.setOnline(true);
  }
}

/**
 * Keeps `onlineManager` false while there is no network or the server is unreachable. A failed
 * request only starts the probe, so one timeout does not disable the app. Returns the unsubscriber.
 */
export function monitorConnectivity(): () => void {
  const probe = new HealthProbe();
  onlineManager.setOnline(true);

  // NetInfo's own reachability check would contact a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let previousState: NetInfoState | undefined;
  const unsubscribeFromNetwork = NetInfo.addEventListener((state) => {
    const { type, isConnected } = state;
    // Changes of signal strength would otherwise restart the probe before it can time out.
    if (type === previousState?.type && isConnected === previousState.isConnected) return;
    previousState = state;
    // The probe also repeats without a network, because NetInfo can miss a reconnection.
    if (isConnected === false) probe.reportOffline(MAX_RETRY_DELAY_MS);
    else probe.restart();
  });
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) probe.restart();
  });
  const interceptorId = client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (isConnectionFailure(error)) probe.startIfIdle();
    throw error;
  });

  return () => {
    client.instance.interceptors.response.eject(interceptorId);
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
    probe.stop();
  };
}
