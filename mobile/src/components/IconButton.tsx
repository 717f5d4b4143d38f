import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../store/palette';
import { MIN_TOUCH_SIZE, radii, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'raised' | 'accent';
  color?: ColorName;
  loading?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'accent' ? 'onAccent' : 'text',
  loading = false,
  disabled,
  testID,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const iconSize = variant === 'plain' ? 24 : 21;
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled}
      onPress={loading ? undefined : () => onPress()}
      style={styles.target}
      testID={testID}
    >
      <View style={[styles.disc, styles[variant]]}>
        {loading ? <Spinner color={color} /> : <Icon name={icon} size={iconSize} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { backgroundColor: 'transparent' },
  raised: { backgroundColor: colors.surfaceRaised },
  accent: { backgroundColor: colors.accent },
}));
