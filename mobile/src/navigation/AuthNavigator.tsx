import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { OAuthEmailCodeScreen } from '../screens/auth/OAuthEmailCodeScreen';
import { OAuthEmailScreen } from '../screens/auth/OAuthEmailScreen';
import { PasswordResetCodeScreen } from '../screens/auth/PasswordResetCodeScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpCodeScreen } from '../screens/auth/SignUpCodeScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { fixedColors, palettes } from '../theme';
import type { AuthRoutes } from './authRoutes';
import { getPageOptions } from './screenOptions';

const Stack = createNativeStackNavigator<AuthRoutes>();

// Each screen has its heading in its body, so the header holds only the back button.
const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  ...getPageOptions(palettes.brand),
  headerStyle: { backgroundColor: fixedColors.brandSky },
  headerTitle: '',
};

export function AuthNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="SignUpCode" component={SignUpCodeScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      <Stack.Screen name="PasswordResetCode" component={PasswordResetCodeScreen} />
      <Stack.Screen name="OAuthEmail" component={OAuthEmailScreen} />
      <Stack.Screen name="OAuthEmailCode" component={OAuthEmailCodeScreen} />
    </Stack.Navigator>
  );
}
