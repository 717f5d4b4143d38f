import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PhotoCache } from '../gateways/PhotoCache';

const ACCOUNTS_PREFIX = 'account/';

/** The prefix of the AsyncStorage keys that are deleted when the session ends. */
export function getAccountPrefix(userId: string): string {
  return `${ACCOUNTS_PREFIX}${userId}/`;
}

function getPropertiesPrefix(userId: string): string {
  return `${getAccountPrefix(userId)}property/`;
}

/** The prefix of the AsyncStorage keys that are also deleted when the membership ends. */
export function getPropertyPrefix(userId: string, propertyId: string): string {
  return `${getPropertiesPrefix(userId)}${propertyId}/`;
}

export async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Deletes the entries under the prefix of every property that is not in `propertyIds`. */
export async function retainPropertyEntries(userId: string, propertyIds: string[]): Promise<void> {
  const retainedPrefixes = propertyIds.map((propertyId) => getPropertyPrefix(userId, propertyId));
  const keys = await listStorageKeys(getPropertiesPrefix(userId));
  const obsoleteKeys = keys.filter(
    (key) => !retainedPrefixes.some((prefix) => key.startsWith(prefix)),
  );
  await deleteEntries(obsoleteKeys);
}

/** Deletes the cached queries, checklists and photos of every account on this device. */
export async function deleteAccountData(photoCache: PhotoCache): Promise<void> {
  await Promise.all([
    listStorageKeys(ACCOUNTS_PREFIX).then(deleteEntries),
    photoCache.retainPhotos([]),
  ]);
}

async function deleteEntries(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
