import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CabinIllustration } from '../../components/CabinIllustration';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getFirstName } from '../../lib/people';
import { useCurrentUser } from '../../store/session';
import { spacing } from '../../theme';

/** The empty state of the property list. */
export function WelcomeCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  return (
    <Card>
      <CabinIllustration scene="summer" style={styles.illustration} />
      <View style={styles.content}>
        <Text role="heading" variant="heading" align="center">
          {t('properties.empty.title', { name: getFirstName(user.displayName) })}
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {t('properties.empty.message')}
        </Text>
        <Button
          label={t('properties.empty.action')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('Setup')}
        />
        <TextButton
          label={t('properties.add.redeem')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('RedeemInvite')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '100%', aspectRatio: 16 / 9 },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  message: { marginBottom: spacing.md },
});
