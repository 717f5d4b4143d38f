import AsyncStorage from '@react-native-async-storage/async-storage';

const HISTORY_KEY = 'push/handledTapIds';
const MAX_STORED_TAP_COUNT = 100;

/** Catches a duplicate that arrives while the first delivery is still being stored. */
const recordedTapIds = new Set<string>();

/**
 * Resolves to false if `tapId` was recorded before. Android can deliver the tap that started the app
 * twice, and delivers it again each time it restores that task in a new process.
 */
export async function recordTap(tapId: string): Promise<boolean> {
  if (recordedTapIds.has(tapId)) return false;
  recordedTapIds.add(tapId);
  try {
    const storedTapIds = (await AsyncStorage.getItem(HISTORY_KEY))?.split('\n') ?? [];
    if (storedTapIds.includes(tapId)) return false;
    const tapIds = [...storedTapIds, tapId].slice(-MAX_STORED_TAP_COUNT);
    await AsyncStorage.setItem(HISTORY_KEY, tapIds.join('\n'));
  } catch (error) {
    console.warn(`AsyncStorage key ${HISTORY_KEY} is inaccessible`, error);
  }
  return true;
}
