import type { ReactElement } from 'react';
import { Pressable, Text } from 'react-native';
import type { Stay } from '../../api/generated';
import type { BarSegment } from '../../lib/monthLayout';
import { getFirstName, getInitials, getMemberColor } from '../../lib/people';
import { findGuestMember, isOwnerWeek } from '../../lib/stayGuest';
import { getCalendarLabel } from '../../lib/stayLabels';
import { createStyles } from '../../store/palette';
import { fixedColors, fonts, radii, spacing, typography } from '../../theme';
import { Icon } from '../Icon';
import type { GridContext } from './gridContext';
import {
  BAR_HEIGHT,
  DAY_NUMBER_HEIGHT,
  MAX_GRID_FONT_SCALE,
  WEEK_HEIGHT,
  WEEK_NUMBER_WIDTH,
} from './gridMetrics';
import { Hatching } from './Hatching';

const BAR_GAP = 2;
const MIN_NIGHTS_FOR_NAME = 2;
const MIN_NIGHTS_FOR_OWNER_WEEK = 4;

interface StayBarProps {
  stay: Stay;
  segment: BarSegment;
  weekIndex: number;
  grid: GridContext;
}

export function StayBar({ stay, segment, weekIndex, grid }: StayBarProps): ReactElement {
  const styles = useStyles();
  const { t, columnWidth } = grid;
  const guest = findGuestMember(stay, grid.members);
  const isBooked = stay.kind === 'booked';
  const name = getCalendarLabel(stay, t);
  const isNarrow = segment.nightCount < MIN_NIGHTS_FOR_NAME;
  const hasOwnerWeekLabel =
    segment.nightCount >= MIN_NIGHTS_FOR_OWNER_WEEK && isOwnerWeek(stay, guest);
  const frame = {
    top: weekIndex * WEEK_HEIGHT + DAY_NUMBER_HEIGHT,
    left: WEEK_NUMBER_WIDTH + segment.column * columnWidth + BAR_GAP / 2,
    width: segment.nightCount * columnWidth - BAR_GAP,
  };

  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${grid.formatter.formatDateRange(stay)}`}
      onPress={() => grid.onStayPress?.(stay)}
      style={({ pressed }) => [
        styles.bar,
        frame,
        isBooked && { backgroundColor: getMemberColor(guest?.colorIndex ?? null) },
        isNarrow && styles.narrow,
        segment.continuesBefore && styles.openStart,
        segment.continuesAfter && styles.openEnd,
        pressed && styles.pressed,
      ]}
    >
      {!isBooked && <Hatching width={frame.width} />}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={isNarrow ? 1 : MAX_GRID_FONT_SCALE}
        style={[styles.label, !isBooked && styles.blockLabel]}
      >
        {isBooked && <Text style={styles.initials}>{getInitials(name)}</Text>}
        {!isNarrow && (isBooked ? ` ${getFirstName(name)}` : name)}
        {hasOwnerWeekLabel && ` · ${t('stays.ownerWeek')}`}
      </Text>
      {guest?.role === 'owner' && <Icon name="key" size={isNarrow ? 9 : 11} style={styles.key} />}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    position: 'absolute',
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.blockedFill,
    overflow: 'hidden',
  },
  // Fits the widest initials and the key icon in one column of a 360-point window.
  narrow: { paddingLeft: 5, paddingRight: 3 },
  openStart: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  openEnd: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  pressed: { opacity: 0.6 },
  label: { ...typography.label, flex: 1, fontFamily: fonts.medium, color: fixedColors.onMember },
  blockLabel: { fontFamily: fonts.semibold, color: colors.text },
  initials: { fontFamily: fonts.bold },
  key: { color: fixedColors.onMember },
}));
