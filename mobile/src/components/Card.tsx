import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useCardColor } from '../store/palette';
import { radii, spacing } from '../theme';

interface CardProps extends PropsWithChildren {
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ padded, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useCardColor();
  return (
    <View style={[styles.card, { backgroundColor }, padded && styles.padded, style]}>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
