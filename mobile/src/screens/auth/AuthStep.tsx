import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Text } from '../../components/Text';
import { fixedColors, spacing } from '../../theme';
import { AuthScrollView } from './AuthScrollView';
import { HorizonIllustration } from './HorizonIllustration';

interface AuthStepProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** The layout of the signed-out screens behind Sign-in. `children` is the form. */
export function AuthStep({ title, message, children }: AuthStepProps): ReactElement {
  return (
    <AuthScrollView>
      <View style={styles.header}>
        <View style={styles.labels}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text>{message}</Text>
        </View>
        <HorizonIllustration />
      </View>
      <View style={styles.form}>
        <OfflineBanner />
        {children}
      </View>
    </AuthScrollView>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: fixedColors.brandSky },
  labels: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xs },
  form: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
