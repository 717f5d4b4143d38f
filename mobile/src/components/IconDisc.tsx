import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../store/palette';
import { radii, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'accent', size = 38 }: IconDiscProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
