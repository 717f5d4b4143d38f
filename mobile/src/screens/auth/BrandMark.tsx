import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { fixedColors, memberColors, palettes } from '../../theme';

const SIZE = 38;
const HOUSE_PATH =
  'M45.4 1.9a7 7 0 0 1 9.2 0l42.7 37.4a8 8 0 0 1 2.7 6V86a14 14 0 0 1-14 14H14A14 14 0 0 1 0 86V45.3a8 8 0 0 1 2.7-6Z';
const [, AMBER, GREEN] = memberColors;

/** The drawing in assets/mark.svg. */
export function BrandMark(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 100 100">
        <Path d={HOUSE_PATH} fill={fixedColors.white} />
        <Rect x="18" y="49" width="42" height="13" rx="6.5" fill={palettes.light.accent} />
        <Rect x="65" y="49" width="17" height="13" rx="6.5" fill={GREEN} />
        <Rect x="18" y="69" width="17" height="13" rx="6.5" fill={GREEN} />
        <Rect x="40" y="69" width="42" height="13" rx="6.5" fill={AMBER} />
      </Svg>
    </View>
  );
}
