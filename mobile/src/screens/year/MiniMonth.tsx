import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { capitalizeText } from '../../i18n/formatter';
import { DAYS_PER_WEEK } from '../../lib/monthLayout';
import { getOccupantKey, type MonthOccupancy, type NightCell } from '../../lib/occupancy';
import { useColors } from '../../store/palette';
import { spacing } from '../../theme';
import { describeNights, getOccupantColor } from './occupantDisplay';

// In units of the view box.
const COLUMN_WIDTH = 16;
const ROW_HEIGHT = 13;
const CELL_GAP = 2;
const CORNER_DIAMETER = 6;
const MAX_ROW_COUNT = 6;
const VIEW_BOX_WIDTH = DAYS_PER_WEEK * COLUMN_WIDTH - CELL_GAP;
const VIEW_BOX_HEIGHT = MAX_ROW_COUNT * ROW_HEIGHT - CELL_GAP;

/** A rectangle inset by the corner radius. A round-joined stroke grows it to the rounded cell. */
function getCellPath({ row, column }: NightCell): string {
  const x = column * COLUMN_WIDTH + CORNER_DIAMETER / 2;
  const y = row * ROW_HEIGHT + CORNER_DIAMETER / 2;
  const width = COLUMN_WIDTH - CELL_GAP - CORNER_DIAMETER;
  const height = ROW_HEIGHT - CELL_GAP - CORNER_DIAMETER;
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

interface MiniMonthProps extends MonthOccupancy {
  isCurrent: boolean;
  onPress: (month: string) => void;
}

/** Draws one path per occupant instead of one view per night, so that a full year mounts quickly. */
export function MiniMonth({
  month,
  cellsByOccupant,
  isCurrent,
  onPress,
}: MiniMonthProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const colors = useColors();
  const groups = [...cellsByOccupant];
  const nightSummaries = groups.map(([occupant, cells]) =>
    describeNights(occupant, cells.length, t),
  );

  return (
    <Touchable
      aria-label={[formatDate(month, 'monthYear'), ...nightSummaries].join(', ')}
      onPress={() => onPress(month)}
      style={styles.month}
    >
      <Text
        variant="caption"
        weight="semibold"
        color={isCurrent ? 'accent' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {capitalizeText(formatDate(month, 'month'))}
      </Text>
      <View style={styles.nights}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
          {groups.map(([occupant, cells]) => (
            <Path
              key={getOccupantKey(occupant)}
              d={cells.map(getCellPath).join('')}
              fill={getOccupantColor(occupant, colors)}
              stroke={getOccupantColor(occupant, colors)}
              strokeWidth={CORNER_DIAMETER}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  month: { gap: spacing.xs },
  nights: { width: '100%', aspectRatio: VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT, pointerEvents: 'none' },
});
