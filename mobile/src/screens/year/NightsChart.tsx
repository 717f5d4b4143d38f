import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { getOccupantKey, type OccupantTotal } from '../../lib/occupancy';
import { useColors } from '../../store/palette';
import { radii, spacing } from '../../theme';
import { describeNights, getOccupantColor, getOccupantName } from './occupantDisplay';

/** At least one of `totals` must have a night. */
export function NightsChart({ totals }: { totals: OccupantTotal[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const maxNightCount = Math.max(...totals.map((total) => total.nightCount));
  return (
    <Card padded>
      {totals.map(({ occupant, nightCount }) => (
        <View
          key={getOccupantKey(occupant)}
          accessible
          role="group"
          aria-label={describeNights(occupant, nightCount, t)}
          style={styles.row}
        >
          <Text variant="callout" numberOfLines={2} style={styles.name}>
            {getOccupantName(occupant, t)}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(nightCount / maxNightCount) * 100}%`,
                  backgroundColor: getOccupantColor(occupant, colors),
                },
              ]}
            />
          </View>
          <Text
            variant="callout"
            weight="semibold"
            align="right"
            maxFontSizeMultiplier={1.3}
            style={styles.count}
          >
            {nightCount}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const BAR_HEIGHT = 10;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { width: '34%', paddingRight: spacing.sm },
  track: { flex: 1 },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.pill },
  count: { width: 38, fontVariant: ['tabular-nums'] },
});
