import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../store/palette';
import { spacing } from '../theme';

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyles((colors) => ({
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: spacing.lg,
    backgroundColor: colors.border,
  },
}));
