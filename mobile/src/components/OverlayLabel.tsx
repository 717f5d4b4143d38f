import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fixedColors, radii, spacing } from '../theme';
import { Text } from './Text';

interface OverlayLabelProps {
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** A short text that stays legible on any photo. */
export function OverlayLabel({ text, style }: OverlayLabelProps): ReactElement {
  return (
    <View style={[styles.label, style]}>
      <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: fixedColors.scrim,
  },
  text: { color: fixedColors.white },
});
