import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../store/palette';
import { radii, spacing } from '../../theme';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  primary?: boolean;
  loading?: boolean;
  disabled: boolean;
}

export function ActionTile({
  icon,
  label,
  onPress,
  primary,
  loading = false,
  disabled,
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  const color = primary ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tile, primary && styles.primary]}
    >
      {loading ? <Spinner color={color} /> : <Icon name={icon} size={22} color={color} />}
      <Text
        variant="callout"
        weight="semibold"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: 72,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceRaised,
  },
  primary: { backgroundColor: colors.accent },
}));
