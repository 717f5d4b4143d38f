import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { spacing, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: ReactNode;
  titleColor?: ColorName;
  titleLineCount?: number;
  subtitle?: string;
  /** Truncates the subtitle, which otherwise wraps. */
  subtitleLineCount?: number;
  /** The current setting, shown at the end of the row. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  /** Makes the row a disclosure button, with a chevron that shows the state. */
  expanded?: boolean;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  titleLineCount = 2,
  subtitle,
  subtitleLineCount,
  value,
  leading,
  trailing,
  chevron,
  expanded,
  onPress,
  disabled,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        <Text weight="medium" color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {chevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      {expanded !== undefined && (
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      )}
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-expanded={expanded}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  labels: { flex: 1, paddingVertical: spacing.xs },
  value: { maxWidth: '50%' },
});
