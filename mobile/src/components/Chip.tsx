import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, useCardColor } from '../store/palette';
import { MIN_TOUCH_SIZE, radii, spacing, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle. */
  selected?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  disabled?: boolean;
  /** Shares the width of its row with the other chips, and needs less padding to fit. */
  stretch?: boolean;
}

/** The touch target includes the space between rows of chips, so a wrapping row needs no `rowGap`. */
export function Chip({
  label,
  onPress,
  selected,
  icon,
  iconColor,
  disabled,
  stretch,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useCardColor();
  const color = selected ? 'accent' : 'text';
  const iconName = selected ? 'checkmark' : icon;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, stretch && styles.stretchedTarget]}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor },
          selected && styles.selected,
          stretch && styles.stretchedChip,
        ]}
      >
        {iconName && <Icon name={iconName} size={16} color={iconColor ?? color} />}
        <Text variant="callout" weight="medium" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  stretchedTarget: { flexGrow: 1 },
  stretchedChip: { justifyContent: 'center', paddingHorizontal: spacing.xs },
  selected: { borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
