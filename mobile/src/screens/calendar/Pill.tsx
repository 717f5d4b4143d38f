import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../store/palette';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

interface PillButtonProps {
  label: string;
  icon?: IconName;
  accessibilityHint?: string;
  onPress: () => void;
}

export function PillButton({
  label,
  icon,
  accessibilityHint,
  onPress,
}: PillButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={[styles.pill, styles.button]}
    >
      {icon && <Icon name={icon} style={styles.icon} />}
      <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Holds icon buttons. */
export function PillGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.pill}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  pill: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 3px 12px ${colors.shadow}`,
  },
  button: { flexShrink: 1, gap: 6, paddingHorizontal: spacing.lg },
  icon: { marginLeft: -spacing.xs },
  label: { flexShrink: 1 },
}));
