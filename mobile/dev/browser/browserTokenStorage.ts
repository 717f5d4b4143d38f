import type { TokenStorage } from '../../src/gateways/TokenStorage';

export function createBrowserTokenStorage(key: string): TokenStorage {
  return {
    getToken: async () => localStorage.getItem(key),
    setToken: async (token) => localStorage.setItem(key, token),
    deleteToken: async () => localStorage.removeItem(key),
  };
}
