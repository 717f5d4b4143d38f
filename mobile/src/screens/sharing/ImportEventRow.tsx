import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportEvent, Property } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import type { Formatter } from '../../i18n/formatter';
import { getMonth } from '../../lib/dates';
import { getImportGroupKey, type ImportGroupKey } from '../../lib/importResult';
import { getPublicStayLabel } from '../../lib/stayLabels';
import { spacing, type Tone } from '../../theme';

const GROUP_ICONS: Record<ImportGroupKey, { icon: IconName; tone: Tone }> = {
  invalid: { icon: 'alert', tone: 'danger' },
  changed: { icon: 'swap-horizontal', tone: 'warning' },
  new: { icon: 'add', tone: 'success' },
  skipped: { icon: 'checkmark', tone: 'neutral' },
};

interface ImportEventRowProps {
  event: ImportEvent;
  property: Property;
  /** Called before the row's link leaves the screen. */
  onLeave: () => void;
}

export function ImportEventRow({ event, property, onLeave }: ImportEventRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const dates = formatEventDates(event, t, formatter);

  function openRelatedStay(): void {
    if (!event.relatedStay?.id) return;
    const { id: stayId, startDate } = event.relatedStay;
    onLeave();
    navigation.popTo('Calendar', { propertyId: property.id, month: getMonth(startDate), stayId });
  }

  return (
    <View style={styles.row}>
      <IconDisc {...GROUP_ICONS[getImportGroupKey(event)]} />
      <View style={styles.content}>
        <View accessible>
          <Text weight="medium" numberOfLines={2}>
            {event.title ?? t('import.untitled')}
          </Text>
          {!!dates && <Text variant="caption">{dates}</Text>}
          <Text variant="caption" color="textSecondary">
            {describeOutcome(event, property, t, formatter)}
          </Text>
          {event.titleTruncated && (
            <Text variant="caption" color="warning">
              {t('import.titleTruncated')}
            </Text>
          )}
          {event.noteTruncated && (
            <Text variant="caption" color="warning">
              {t('import.noteTruncated')}
            </Text>
          )}
        </View>
        {event.reason === 'dates_changed' && (
          <TextButton label={t('import.openStay')} onPress={openRelatedStay} style={styles.link} />
        )}
      </View>
    </View>
  );
}

function formatEventDates(
  { startDate, endDate, nightCount }: ImportEvent,
  t: TFunction,
  { formatDate, formatDateRange }: Formatter,
): string | null {
  if (!startDate) return null;
  if (!endDate || endDate === startDate) return formatDate(startDate, 'dayMonthYear');
  const dates = formatDateRange({ startDate, endDate });
  if (!nightCount || nightCount < 0) return dates;
  return `${dates} · ${t('common.nightCount', { count: nightCount })}`;
}

/** Why the event is not imported, or else the kind of stay that it becomes. */
function describeOutcome(
  { reason, relatedStay, guestEmail }: ImportEvent,
  property: Property,
  t: TFunction,
  { formatDate, formatDateRange }: Formatter,
): string {
  if (!reason)
    return guestEmail ? t('import.asBooking', { guest: guestEmail }) : t('import.asBlock');
  return t(`import.reasons.${reason}`, {
    stay: relatedStay && getPublicStayLabel(relatedStay, t),
    dates: relatedStay && formatDateRange(relatedStay),
    date: formatDate(property.bookingWindowEndDate, 'longDate'),
  });
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
  link: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md },
});
