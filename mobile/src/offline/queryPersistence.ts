import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { getAccountPrefix, listStorageKeys } from './accountStorage';

/** Increment it when a persisted response type changes incompatibly. */
const CACHE_VERSION = '1';
/** The lifetime of an unused session. */
const MAX_AGE_MS = 400 * 24 * 60 * 60 * 1000;
/** Android writes a larger entry without an error, but cannot read it. */
const MAX_ENTRY_BYTES = 2_000_000;

const PERSISTED_RESOURCES: unknown[] = ['capabilities', 'properties'];
const PERSISTED_PROPERTY_RESOURCES: unknown[] = ['detail', 'members', 'invites', 'stays'];

function isPersisted(queryKey: QueryKey): boolean {
  const [resource, , propertyResource] = queryKey;
  return resource === 'property'
    ? PERSISTED_PROPERTY_RESOURCES.includes(propertyResource)
    : PERSISTED_RESOURCES.includes(resource);
}

/** Omits the rest of the state: a failed request in it would contain the session token. */
function serializeQuery({ state, ...query }: PersistedQuery): string {
  const { data, dataUpdatedAt } = state;
  return JSON.stringify({ ...query, state: { data, dataUpdatedAt } });
}

async function writeEntry(key: string, value: string): Promise<void> {
  if (new TextEncoder().encode(value).length > MAX_ENTRY_BYTES) await AsyncStorage.removeItem(key);
  else await AsyncStorage.setItem(key, value);
}

/** Reads key by key, because `multiGet` fails as a whole when one entry is unreadable. */
async function readEntries(prefix: string): Promise<[string, string][]> {
  const keys = await listStorageKeys(prefix);
  const entries = await Promise.all(
    keys.map(async (key) => ({ key, value: await AsyncStorage.getItem(key).catch(logFailure) })),
  );
  return entries.flatMap(({ key, value }) => (value ? [[key, value]] : []));
}

function logFailure(error: unknown): undefined {
  console.warn('An AsyncStorage operation of the query cache failed', error);
}

function createPersister(userId: string): ReturnType<typeof createQueryPersister> {
  const prefix = `${getAccountPrefix(userId)}query`;
  return createQueryPersister({
    prefix,
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
    serialize: serializeQuery,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: writeEntry,
      removeItem: (key) => AsyncStorage.removeItem(key),
      entries: () => readEntries(prefix),
    },
  });
}

/** Loads the stored queries of `userId` and marks them stale. A failed read is a cache miss. */
export async function restoreQueries(queryClient: QueryClient, userId: string): Promise<void> {
  await createPersister(userId).restoreQueries(queryClient).catch(logFailure);
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Mirrors fetches, `setQueryData` and removals to AsyncStorage. Returns the unsubscriber. */
export function persistQueries(queryClient: QueryClient, userId: string): () => void {
  const persister = createPersister(userId);
  return queryClient.getQueryCache().subscribe((event) => {
    const queryKey = event.query.queryKey as QueryKey;
    if (!isPersisted(queryKey)) return;
    if (event.type === 'updated' && event.action.type === 'success') {
      persister.persistQueryByKey(queryKey, queryClient).catch(logFailure);
    } else if (event.type === 'removed') {
      persister.removeQueries({ queryKey, exact: true }).catch(logFailure);
    }
  });
}
