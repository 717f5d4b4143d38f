import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { fixedColors, radii, spacing } from '../../theme';

interface OverlayButtonProps {
  label: string;
  /** Shown in place of `label`. */
  icon?: IconName;
  onPress: () => void;
  disabled?: boolean;
}

/** A button that stays legible on any photo. */
export function OverlayButton({
  label,
  icon,
  onPress,
  disabled,
}: OverlayButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={styles.pill}>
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
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 2 },
  pill: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.scrim,
  },
  icon: { color: fixedColors.white },
  label: { paddingHorizontal: spacing.lg, color: fixedColors.white },
});
