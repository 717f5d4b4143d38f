import { isAxiosError } from 'axios';
import { getErrorResponse } from './failure';
import { client } from './generated/client.gen';

export const REQUEST_TIMEOUT_MS = 15_000;

let sessionToken: string | undefined;

export function configureApiClient(baseURL: string): void {
  client.setConfig({ baseURL, timeout: REQUEST_TIMEOUT_MS, auth: () => sessionToken });
}

export function setSessionToken(token: string | undefined): void {
  sessionToken = token;
}

/** For requests that do not go through a generated function: uploads and photo downloads. */
export function getAuthorizationHeaders(): Record<string, string> {
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

export function getApiUrl(path: string): string {
  return client.instance.getUri({ baseURL: client.getConfig().baseURL, url: path });
}

/** Calls `handler` when the server rejects the current session token. Returns the unsubscriber. */
export function onSessionRejected(handler: () => void): () => void {
  const interceptorId = client.instance.interceptors.response.use(undefined, (error: unknown) => {
    // A late response to an earlier session's request must not end the current session.
    const usedCurrentToken =
      isAxiosError(error) && error.config?.headers.Authorization === `Bearer ${sessionToken}`;
    if (usedCurrentToken && getErrorResponse(error)?.code === 'unauthenticated') handler();
    throw error;
  });
  return () => client.instance.interceptors.response.eject(interceptorId);
}
