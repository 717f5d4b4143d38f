import NetInfo, {
  type NetInfoChangeHandler,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

/**
 * - `offline`: airplane mode, which NetInfo reports.
 * - `unreachable`: NetInfo reports a connection, but requests fail.
 * - `timeout`: requests time out, without delay, before they reach the server.
 * - `slow`: like `timeout`, but the health probe is answered, so the app stays online.
 * - `responseTimeout`: the server handles each request, and its response times out.
 */
type NetworkState = 'online' | 'offline' | 'unreachable' | 'timeout' | 'slow' | 'responseTimeout';

const sendHttpRequest = axios.getAdapter('http');
const netInfoHandlers = new Set<NetInfoChangeHandler>();
let networkState: NetworkState = 'online';
/** Null unless requests are paused. */
let pausedRequestResolvers: (() => void)[] | null = null;
let requests: { description: string; response: Promise<unknown> }[] = [];

function getNetInfoState() {
  const isConnected = networkState !== 'offline';
  const type = isConnected ? 'wifi' : 'none';
  return { type, isConnected, isInternetReachable: isConnected } as NetInfoState;
}

async function sendRequest(config: InternalAxiosRequestConfig) {
  if (pausedRequestResolvers)
    await new Promise<void>((resolve) => pausedRequestResolvers?.push(resolve));
  const httpConfig = { ...config, proxy: false as const };
  if (networkState === 'online') return sendHttpRequest(httpConfig);
  if (networkState === 'slow' && config.url?.endsWith('/health'))
    return sendHttpRequest(httpConfig);
  if (networkState === 'offline' || networkState === 'unreachable') {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  if (networkState === 'responseTimeout') await Promise.allSettled([sendHttpRequest(httpConfig)]);
  throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ECONNABORTED, config);
}

/** Must run before the app creates its axios instance, which copies the defaults. */
export function installSimulatedNetwork() {
  axios.defaults.adapter = (config) => {
    const { pathname, search } = new URL(axios.getUri(config));
    const response = sendRequest(config);
    requests.push({
      description: `${config.method?.toUpperCase()} ${pathname}${search}`,
      response,
    });
    return response;
  };
  jest.mocked(NetInfo.addEventListener).mockImplementation((handler) => {
    netInfoHandlers.add(handler);
    handler(getNetInfoState());
    return () => netInfoHandlers.delete(handler);
  });
}

export function setNetworkState(state: NetworkState) {
  const hasConnectionChanged = (state === 'offline') !== (networkState === 'offline');
  networkState = state;
  if (hasConnectionChanged) emitNetInfoState();
}

function emitNetInfoState() {
  act(() => netInfoHandlers.forEach((handler) => handler(getNetInfoState())));
}

/** Keeps the app's new requests pending until `resumeRequests` or the end of the test. */
export function pauseRequests() {
  pausedRequestResolvers = [];
}

export function resumeRequests() {
  pausedRequestResolvers?.forEach((resolve) => resolve());
  pausedRequestResolvers = null;
}

/** Lists the requests that the app attempted in this test, such as `GET /properties`. */
export function listRequests() {
  return requests.map(({ description }) => description);
}

/** Waits for requests in flight, so that no response arrives during the next test. */
export async function resetNetwork() {
  resumeRequests();
  await Promise.allSettled(requests.map(({ response }) => response));
  requests = [];
  networkState = 'online';
  emitNetInfoState();
}
