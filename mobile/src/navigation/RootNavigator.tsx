import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { ToastProvider } from '../components/ToastProvider';
import { OfflineSync } from '../components/OfflineSync';
import { PushListener } from '../screens/push/PushListener';
import { InviteLinkProvider } from '../store/InviteLinkProvider';
import { PaletteContext } from '../store/palette';
import { QueryProvider } from '../store/QueryProvider';
import { useSession } from '../store/session';
import { AppNavigator } from './AppNavigator';
import { AuthNavigator } from './AuthNavigator';
import { getNavigationTheme } from './navigationTheme';

export function RootNavigator(): ReactElement {
  const { user } = useSession();
  const systemPaletteName = useColorScheme() === 'light' ? 'light' : 'dark';
  const paletteName = user ? systemPaletteName : 'brand';
  const theme = useMemo(() => getNavigationTheme(paletteName), [paletteName]);

  return (
    <PaletteContext value={paletteName}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <ToastProvider>
        <InviteLinkProvider>
          <QueryProvider key={user?.id}>
            <NavigationContainer theme={theme} onReady={SplashScreen.hide}>
              {user ? <AppNavigator /> : <AuthNavigator />}
              {user && <OfflineSync />}
              {user && <PushListener />}
            </NavigationContainer>
          </QueryProvider>
        </InviteLinkProvider>
      </ToastProvider>
    </PaletteContext>
  );
}
