import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Member, Property, RotationWeek } from '../../api/generated';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import type { Formatter } from '../../i18n/formatter';
import { getMemberColor } from '../../lib/people';
import { getPublicStayLabel } from '../../lib/stayLabels';
import { useColors } from '../../store/palette';
import { fixedColors, radii } from '../../theme';

interface RotationWeekRowProps {
  week: RotationWeek;
  /** Undefined for a skipped week. */
  member: Member | undefined;
  property: Property;
}

export function RotationWeekRow({ week, member, property }: RotationWeekRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const colors = useColors();
  const title = member?.displayName ?? t('rotation.skipped');
  const details = [formatter.formatDateRange(week)];
  if (week.skipReason) details.push(describeSkipReason(week, property, t, formatter));
  const backgroundColor = member ? getMemberColor(member.colorIndex) : colors.surfaceRaised;
  const color = member ? fixedColors.onMember : colors.textSecondary;

  const weekNumber = (
    <View style={[styles.weekNumber, { backgroundColor }]}>
      <Text variant="label" weight="medium" style={{ color }}>
        {t('calendar.weekColumn')}
      </Text>
      <Text variant="callout" weight="bold" style={[styles.number, { color }]}>
        {week.isoWeek}
      </Text>
    </View>
  );
  return (
    <ListRow
      accessible
      role="group"
      aria-label={[t('calendar.week', { week: week.isoWeek }), title, ...details].join(', ')}
      leading={weekNumber}
      title={title}
      titleColor={member ? 'text' : 'textSecondary'}
      subtitle={details.join('\n')}
    />
  );
}

function describeSkipReason(
  { conflictingStay, startDate }: RotationWeek,
  { today, bookingWindowEndDate }: Property,
  t: TFunction,
  { formatDate, formatDateRange }: Formatter,
): string {
  if (conflictingStay) {
    return t('rotation.skipReasons.overlap', {
      stay: getPublicStayLabel(conflictingStay, t),
      dates: formatDateRange(conflictingStay),
    });
  }
  if (startDate < today) return t('rotation.skipReasons.past');
  return t('rotation.skipReasons.beyondWindow', {
    date: formatDate(bookingWindowEndDate, 'longDate'),
  });
}

const styles = StyleSheet.create({
  weekNumber: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.badge,
  },
  number: { marginTop: -3 },
});
