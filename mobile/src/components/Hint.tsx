import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

export function Hint({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" style={styles.hint}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: 2 } });
