import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getInitials, getMemberColor } from '../lib/people';
import { fixedColors, radii } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  /** A display name or an email address. */
  name: string;
  /** Null for a person who is not a member. */
  colorIndex: number | null;
  size?: number;
}

export function Avatar({ name, colorIndex, size = 38 }: AvatarProps): ReactElement {
  const backgroundColor = getMemberColor(colorIndex);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ color: fixedColors.onMember, fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
