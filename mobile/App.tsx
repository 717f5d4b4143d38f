import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useLayoutEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { configureApiClient } from './src/api/client';
import type { Gateways } from './src/gateways/Gateways';
import { initializeI18n } from './src/i18n/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { GatewaysContext } from './src/store/gateways';
import { SessionProvider } from './src/store/SessionProvider';

void SplashScreen.preventAutoHideAsync();

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

interface AppProps {
  apiUrl: string;
  gateways: Gateways;
}

export function App({ apiUrl, gateways }: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  // Runs before any screen renders, because SessionProvider first reads the stored session.
  useLayoutEffect(() => {
    configureApiClient(apiUrl);
    initializeI18n();
  }, [apiUrl]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <GatewaysContext value={gateways}>
            <SessionProvider>{(areFontsLoaded || fontError) && <RootNavigator />}</SessionProvider>
          </GatewaysContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
