import { useId, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { scenes, type SceneName } from '../lib/scenes';

interface CabinIllustrationProps {
  scene: SceneName;
  /** Sets the size. The drawing fills it and is cropped from the top. */
  style: StyleProp<ViewStyle>;
}

export const TREE_PATH = 'M0-80 17-50H9L24-26H13L30 0H-30L-13-26H-24L-9-50H-17Z';
const TREE_TRANSFORMS = [
  'translate(24 222) scale(1)',
  'translate(58 222) scale(0.76)',
  'translate(88 222) scale(0.52)',
  'translate(296 222) scale(0.48)',
  'translate(330 222) scale(0.86)',
  'translate(366 222) scale(1.16)',
];
const WINDOW_COLOR = '#FFDF9E';

export function CabinIllustration({ scene, style }: CabinIllustrationProps): ReactElement {
  const colors = scenes[scene];
  const gradientId = useId();
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 390 260" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.25" stopColor={colors.zenith} />
            <Stop offset="0.65" stopColor={colors.horizon} />
          </LinearGradient>
        </Defs>
        <Rect width="390" height="240" fill={`url(#${gradientId})`} />
        <Path
          d="M0 148 70 92 118 128 182 76 258 138 312 104 390 152V240H0Z"
          fill={colors.mountain}
        />
        <Path
          d="M182 76 206 95.6 194 93 185 102 175 93 158 95.5ZM70 92 87 104.8 76 103 69 109 63 103 54 104.8Z"
          fill={colors.peak}
        />
        <Path d="M0 174Q84 140 176 166T390 160V240H0Z" fill={colors.hill} />
        <Rect x="251" y="146" width="9" height="22" rx="1" fill={colors.ground} />
        <Path d="M196 178 234 146 272 178V224H196Z" fill={colors.wall} />
        <Path
          d="M190 179 234 143 278 179"
          fill="none"
          stroke={colors.ground}
          strokeWidth="7"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Rect x="208" y="186" width="16" height="16" rx="1.5" fill={WINDOW_COLOR} />
        <Rect x="242" y="186" width="17" height="32" rx="1.5" fill={WINDOW_COLOR} />
        {TREE_TRANSFORMS.map((transform) => (
          <Path key={transform} d={TREE_PATH} transform={transform} fill={colors.ground} />
        ))}
        <Path d="M-1 219Q195 206 391 219V261H-1Z" fill={colors.ground} />
      </Svg>
    </View>
  );
}
