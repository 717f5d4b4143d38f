import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TREE_PATH } from '../../components/CabinIllustration';
import { scenes } from '../../lib/scenes';

const TREE_TRANSFORMS = [
  'translate(306 54) scale(0.3)',
  'translate(332 54) scale(0.46)',
  'translate(362 55) scale(0.64)',
];

/** A low strip of the night scene, which leaves room for a form and the keyboard. */
export function HorizonIllustration(): ReactElement {
  const { mountain, hill, ground } = scenes.night;
  return (
    <View aria-hidden style={styles.strip}>
      <Svg width="100%" height="100%" viewBox="0 0 390 60" preserveAspectRatio="none">
        <Path d="M0 34 52 14 98 30 160 8 226 32 280 16 390 40V56H0Z" fill={mountain} />
        <Path d="M0 42Q84 26 176 38T390 34V56H0Z" fill={hill} />
        {TREE_TRANSFORMS.map((transform) => (
          <Path key={transform} d={TREE_PATH} transform={transform} fill={ground} />
        ))}
        <Path d="M-1 54Q195 44 391 54V61H-1Z" fill={ground} />
      </Svg>
    </View>
  );
}

// The overlap prevents a line of sky at the bottom edge when the height is fractional.
const styles = StyleSheet.create({
  strip: { width: '100%', aspectRatio: 390 / 60, marginBottom: -1 },
});
