import { setImmediate as flushWrites } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryKey } from '@tanstack/react-query';
import { subDays } from 'date-fns/subDays';
import { createQueryClient } from '../api/queryClient';
import { persistQueries, restoreQueries } from './queryPersistence';

const STAYS_KEY = ['property', 'solbakken', 'stays', 2027];

function createPersistedClient() {
  const queryClient = createQueryClient();
  persistQueries(queryClient, 'ingrid');
  return queryClient;
}

async function storeQuery(queryKey: QueryKey, data: unknown = ['stay'], ageInDays = 0) {
  const updatedAt = subDays(new Date(), ageInDays).getTime();
  createPersistedClient().setQueryData(queryKey, data, { updatedAt });
  await flushWrites();
}

async function listRestoredQueries(userId = 'ingrid') {
  const queryClient = createQueryClient();
  await restoreQueries(queryClient, userId);
  return queryClient.getQueriesData({});
}

beforeEach(() => AsyncStorage.clear());

test('restores data that setQueryData wrote a year ago', async () => {
  await storeQuery(STAYS_KEY, ['stay'], 365);
  expect(await listRestoredQueries()).toEqual([[STAYS_KEY, ['stay']]]);
});

test("does not restore another account's data", async () => {
  await storeQuery(STAYS_KEY);
  expect(await listRestoredQueries('ole')).toEqual([]);
});

test.each([
  [['photo', 'id', 'full']],
  [['property', 'solbakken', 'stay', 'id']],
  [['accountDeletionPreview']],
  [['account']],
])('does not store %j', async (queryKey) => {
  await storeQuery(queryKey);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('does not store the headers of a failed request', async () => {
  const queryClient = createPersistedClient();
  const queryFn = () => Promise.reject({ headers: { Authorization: 'Bearer secret' } });
  await Promise.allSettled([queryClient.query({ queryKey: STAYS_KEY, queryFn })]);
  queryClient.setQueryData(STAYS_KEY, []);
  await flushWrites();

  const [key] = await AsyncStorage.getAllKeys();
  expect(await AsyncStorage.getItem(key!)).not.toContain('secret');
});

test('deletes an entry that grows past 2 MB in UTF-8', async () => {
  await storeQuery(STAYS_KEY);
  await storeQuery(STAYS_KEY, 'ø'.repeat(1_000_000));
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('restores the other entries when one read fails', async () => {
  await storeQuery(['properties']);
  await storeQuery(STAYS_KEY);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big'));
  expect(await listRestoredQueries()).toEqual([[STAYS_KEY, ['stay']]]);
});

test('treats a corrupt entry as a cache miss', async () => {
  await storeQuery(STAYS_KEY);
  const [key] = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(key!, '{"state":');
  expect(await listRestoredQueries()).toEqual([]);
});
