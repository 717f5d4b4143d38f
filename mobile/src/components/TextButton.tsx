import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing, type ColorName } from '../theme';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where several buttons share it, such as "Edit". */
  accessibilityLabel?: string;
  color?: ColorName;
  loading?: boolean;
  disabled?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'accent',
  loading = false,
  disabled,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled}
      onPress={loading ? undefined : () => onPress()}
      style={[styles.button, style]}
    >
      {loading && <Spinner color={color} />}
      <Text
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1, fontSize: 15 },
});
