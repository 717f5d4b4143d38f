import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import type { TestUser } from './factories';
import { renderApp } from './renderApp';

/** Capabilities and the list, then one owned property's details, members, invites and three years. */
const OWNER_QUERY_COUNT = 8;

export async function listAccountKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('account/'));
}

/** Every key and value that is stored for an account, as one string. */
export async function readAccountStorage() {
  return (await AsyncStorage.multiGet(await listAccountKeys())).flat().join('\n');
}

/** Starts the app as the owner of one property, and waits until its data is stored. */
export async function renderCachedApp(owner: TestUser) {
  const gateways = await renderApp({ user: owner });
  await waitFor(async () => expect(await listAccountKeys()).toHaveLength(OWNER_QUERY_COUNT));
  return gateways;
}
