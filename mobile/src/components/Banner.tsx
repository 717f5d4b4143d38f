import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../store/palette';
import { radii, spacing, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface BannerProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  /** A TextButton below the text. */
  action?: ReactNode;
  onDismiss?: () => void;
}

export function Banner({ icon, tone, action, onDismiss, children }: BannerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={styles.row}>
        <Icon name={icon} color={foreground} />
        <Text variant="callout" weight="medium" style={styles.text}>
          {children}
        </Text>
        {onDismiss && (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common.dismiss')}
            onPress={onDismiss}
          />
        )}
      </View>
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: spacing.md, borderRadius: radii.button },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  action: { alignItems: 'flex-start', marginTop: -spacing.sm, marginLeft: spacing.xxl },
});
