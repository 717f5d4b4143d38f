import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../store/palette';
import { BAR_HEIGHT } from './gridMetrics';

const STRIPE_SPACING = 9;

export function Hatching({ width }: { width: number }): ReactElement {
  const colors = useColors();
  const stripeCount = Math.ceil((width + BAR_HEIGHT) / STRIPE_SPACING);
  const stripe = `l${BAR_HEIGHT} ${-BAR_HEIGHT}m${STRIPE_SPACING - BAR_HEIGHT} ${BAR_HEIGHT}`;
  return (
    <Svg width={width} height={BAR_HEIGHT} style={styles.canvas}>
      <Path
        d={`M${-BAR_HEIGHT} ${BAR_HEIGHT}${stripe.repeat(stripeCount)}`}
        stroke={colors.blockedStripe}
        strokeWidth={2}
        strokeLinecap="square"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
