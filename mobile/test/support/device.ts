import { EventEmitter } from 'node:events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import * as Localization from 'expo-localization';
import { AppState, Dimensions, Linking, type AppStateStatus } from 'react-native';
import { TIME_ZONE } from './dates';

const WINDOW_SIZE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const systemEvents = new EventEmitter().setMaxListeners(0);

function addSystemListener(eventName: string, listener: (event: unknown) => void) {
  systemEvents.on(eventName, listener);
  return { remove: () => systemEvents.off(eventName, listener) };
}

/** Moves the app to the background or back to the foreground. */
export function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => void systemEvents.emit('change', status));
}

export function reopenApp() {
  setAppState('background');
  setAppState('active');
}

/** Delivers a link to the running app. */
export function openDeepLink(url: string) {
  act(() => void systemEvents.emit('url', { url }));
}

/** Sets the link that starts the app. */
export function setLaunchUrl(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

export function setDeviceLanguage(languageTag: string) {
  const [languageCode, regionCode = null] = languageTag.split('-');
  const locale = { languageTag, languageCode, regionCode } as Localization.Locale;
  jest.mocked(Localization.getLocales).mockReturnValue([locale]);
}

export function setFontScale(fontScale: number) {
  const size = { ...WINDOW_SIZE, fontScale };
  Dimensions.set({ window: size, screen: size });
}

/** Restores a fresh installation on an English phone. */
export async function resetDevice() {
  await AsyncStorage.clear();
  Dimensions.set({ window: WINDOW_SIZE, screen: WINDOW_SIZE });
  AppState.currentState = 'active';
  (AppState.addEventListener as jest.Mock).mockImplementation(addSystemListener);
  (Linking.addEventListener as jest.Mock).mockImplementation(addSystemListener);
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  setLaunchUrl(null);
  setDeviceLanguage('en-GB');
  const calendar = { timeZone: TIME_ZONE } as Localization.Calendar;
  jest.mocked(Localization.getCalendars).mockReturnValue([calendar]);
}
