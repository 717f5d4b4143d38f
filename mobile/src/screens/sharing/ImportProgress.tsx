import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface ImportProgressProps {
  label: string;
  progress: number;
}

export function ImportProgress({ label, progress }: ImportProgressProps): ReactElement {
  return (
    <Card padded>
      <View aria-hidden style={styles.row}>
        <Text weight="medium" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Spinner />
      </View>
      <ProgressBar label={label} progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
