import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { storageKeys } from './browser/storageKeys';

const DEV_SERVER_PORT = 3000;

function getDevServerUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}

/** By default the dev server runs on the host that served the bundle. */
export function getApiUrl(): string {
  if (Platform.OS === 'web') {
    // Playwright workers share one bundle, and each has its own server.
    return localStorage.getItem(storageKeys.apiUrl) ?? getDevServerUrl(location.hostname);
  }
  const hostUri = Constants.expoConfig?.hostUri ?? 'localhost';
  return getDevServerUrl(new URL(`http://${hostUri}`).hostname);
}
