import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixedColors, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OverlayButtonProps {
  label: string;
  /** Shown in place of `label`. */
  icon?: IconName;
  onPress: () => void;
  disabled?: boolean;
}

/** A button that stays legible on any photo: `disabled` dims its content, not its background. */
export function OverlayButton({
  label,
  icon,
  onPress,
  disabled,
}: OverlayButtonProps): ReactElement {
  return (
    <View style={[styles.pill, disabled && styles.opaque]}>
      <Touchable
        aria-label={label}
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.target}
      >
        {icon ? (
          <Icon name={icon} size={22} style={styles.icon} />
        ) : (
          <Text
            variant="callout"
            weight="semibold"
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {label}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radii.pill, backgroundColor: fixedColors.scrim },
  opaque: { backgroundColor: fixedColors.black },
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  icon: { color: fixedColors.white },
  label: { paddingHorizontal: spacing.lg, color: fixedColors.white },
});
