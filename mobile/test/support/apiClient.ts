import { createClient } from '../../src/api/generated/client';
import { getServerUrl } from './devServer';

/** Creates a client for the generated SDK that the simulated network state does not affect. */
export function createApiClient(token?: string) {
  const client = createClient({
    baseURL: getServerUrl(),
    adapter: 'http',
    proxy: false,
    throwOnError: true,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.instance.interceptors.response.use(undefined, (error) => {
    const { config, response } = error;
    const outcome = response ? `${response.status} ${JSON.stringify(response.data)}` : error.code;
    // An AxiosError is circular, so a Jest worker cannot report it.
    throw new Error(`${config.method.toUpperCase()} ${config.url} failed: ${outcome}`);
  });
  return client;
}

/** Requests a public URL, such as a feed, and resolves for every status. */
export async function fetchUrl(url: string) {
  const { status, data } = await createApiClient().instance.get(url, { validateStatus: null });
  return { status, data };
}
