import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { OAuthEmailRequired } from '../../api/generated';
import type { AuthScreenProps } from '../../navigation/authRoutes';
import { fixedColors, spacing } from '../../theme';
import { AuthScrollView } from './AuthScrollView';
import { ProviderButtons } from './ProviderButtons';
import { SignInForm } from './SignInForm';
import { SignInHero } from './SignInHero';
import { SignInNotices } from './SignInNotices';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const insets = useSafeAreaInsets();

  function openEmailStep({ pendingToken, email, displayName }: OAuthEmailRequired): void {
    navigation.navigate('OAuthEmail', {
      pendingToken,
      email: email ?? '',
      displayName: displayName ?? '',
    });
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <AuthScrollView>
        <SignInHero />
        <View style={styles.form}>
          <SignInNotices />
          <ProviderButtons onEmailRequired={openEmailStep} />
          <SignInForm
            onForgotPassword={(email) => navigation.navigate('PasswordReset', { email })}
            onCreateAccount={(email) => navigation.navigate('SignUp', { email })}
          />
        </View>
      </AuthScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.brandSky },
  form: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
});
