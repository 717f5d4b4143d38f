import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface VerticalGradientProps {
  color: string;
  /** `offset` runs from 0 at the top to 1 at the bottom. */
  stops: { offset: number; opacity: number }[];
  style: StyleProp<ViewStyle>;
}

/** A decorative overlay that receives no touches. */
export function VerticalGradient({ color, stops, style }: VerticalGradientProps): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.overlay, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops.map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
