import { client } from '../../src/api/generated/client.gen';

/** Keeps the app's requests pending until the returned function is called. */
export function pauseRequests() {
  const { request: interceptors } = client.instance.interceptors;
  const pendingRequests: (() => void)[] = [];
  const interceptorId = interceptors.use(
    (config) => new Promise((resolve) => pendingRequests.push(() => resolve(config))),
  );
  return function resumeRequests() {
    interceptors.eject(interceptorId);
    pendingRequests.forEach((sendRequest) => sendRequest());
  };
}
