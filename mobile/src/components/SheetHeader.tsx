import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetHeaderProps extends PropsWithChildren {
  title: string;
  /** Truncates the title, which otherwise wraps. */
  titleLineCount?: number;
  subtitle?: string;
  leading?: ReactNode;
  onClose: () => void;
}

/** `children` go below the title, for a subtitle that is more than text. */
export function SheetHeader({
  title,
  titleLineCount,
  subtitle,
  leading,
  onClose,
  children,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.labels}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={titleLineCount}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="callout" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      <IconButton
        icon="close"
        variant="raised"
        color="textSecondary"
        label={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.xs },
  labels: { flex: 1 },
});
