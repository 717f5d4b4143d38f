import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CabinIllustration } from '../../components/CabinIllustration';
import { Text } from '../../components/Text';
import { fixedColors, spacing } from '../../theme';
import { BrandMark } from './BrandMark';

/** Fills the remaining height, so the fields do not shift when provider buttons load. */
export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.hero}>
      <CabinIllustration scene="night" style={styles.illustration} />
      <View style={styles.topSpacer} />
      <View style={styles.wordmark}>
        <BrandMark />
        <Text role="heading" variant="wordmark" allowFontScaling={false}>
          {t('auth.appName')}
        </Text>
      </View>
      <Text align="center" style={styles.tagline}>
        {t('auth.tagline')}
      </Text>
      <View style={styles.bottomSpacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: fixedColors.brandSky,
  },
  illustration: { position: 'absolute', bottom: -spacing.xl, width: '100%', aspectRatio: 3 / 2 },
  topSpacer: { flexGrow: 1, height: spacing.xs },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tagline: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
  // Keeps the tagline above the cabin's roof.
  bottomSpacer: { flexGrow: 2, height: 90 },
});
