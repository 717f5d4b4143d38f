import type { TokenStorage } from '../../src/gateways/TokenStorage';
import { storageKeys } from './storageKeys';

export const browserTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(storageKeys.sessionToken),
  setToken: async (token) => localStorage.setItem(storageKeys.sessionToken, token),
  deleteToken: async () => localStorage.removeItem(storageKeys.sessionToken),
};
