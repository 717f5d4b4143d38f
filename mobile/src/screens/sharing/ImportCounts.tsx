import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportResult } from '../../api/generated';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';

/** Hidden from screen readers, which get the same counts from the summary above. */
export function ImportCounts({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const tiles = [
    { status: 'new', count: result.newCount, color: 'success' },
    { status: 'skipped', count: result.skippedCount, color: 'textSecondary' },
    { status: 'invalid', count: result.invalidCount, color: 'danger' },
  ] as const;
  return (
    <View aria-hidden style={styles.row}>
      {tiles.map(({ status, count, color }) => (
        <Card key={status} style={styles.tile}>
          <Text
            variant="title"
            color={count > 0 ? color : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatNumber(count)}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
            {t(`import.statuses.${status}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
