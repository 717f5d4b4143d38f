import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../TokenStorage';

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

function createSecureStorage(key: string): TokenStorage {
  return {
    getToken: () => SecureStore.getItemAsync(key, OPTIONS),
    setToken: (token) => SecureStore.setItemAsync(key, token, OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}

export const secureTokenStorage = createSecureStorage('session.token');
export const secureRevocationStorage = createSecureStorage('session.tokenToRevoke');
