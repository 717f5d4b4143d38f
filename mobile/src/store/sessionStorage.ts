import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Session, User } from '../api/generated';
import { zUser } from '../api/generated/zod.gen';
import type { TokenStorage } from '../gateways/TokenStorage';

const USER_KEY = 'session/user';

export async function loadSession(tokenStorage: TokenStorage): Promise<Session | null> {
  const [token, userJson] = await Promise.all([
    tokenStorage.getToken(),
    AsyncStorage.getItem(USER_KEY),
  ]);
  if (token && userJson) return { token, user: zUser.parse(JSON.parse(userJson)) };
  // The iOS keychain outlives a reinstall, and a device backup restores AsyncStorage without it.
  if (token || userJson) await deleteSession(tokenStorage);
  return null;
}

export async function saveSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  await Promise.all([tokenStorage.setToken(session.token), saveUser(session.user)]);
}

export async function saveUser(user: User): Promise<void> {
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function deleteSession(tokenStorage: TokenStorage): Promise<void> {
  await Promise.all([tokenStorage.deleteToken(), AsyncStorage.removeItem(USER_KEY)]);
}
