import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../store/palette';
import { radii, spacing, tones, type Tone } from '../theme';
import { Text } from './Text';

export function Badge({ label, tone = 'accent' }: { label: string; tone?: Tone }): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="label" color={foreground} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.badge },
});
