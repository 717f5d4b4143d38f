import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { recordTap } from './tapHistory';

/** Loads the module anew with the same storage, as a new process does. */
function reloadRecordTap(): typeof recordTap {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  return jest.requireActual('./tapHistory').recordTap;
}

test('accepts only the first of two concurrent deliveries', async () => {
  const tapId = randomUUID();
  expect(await Promise.all([recordTap(tapId), recordTap(tapId)])).toEqual([true, false]);
});

test('refuses a tap that an earlier process recorded', async () => {
  const tapId = randomUUID();
  await recordTap(tapId);
  await recordTap(randomUUID());
  expect(await reloadRecordTap()(tapId)).toBe(false);
});

test('accepts a tap when the storage is full', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  expect(await recordTap(randomUUID())).toBe(true);
});
