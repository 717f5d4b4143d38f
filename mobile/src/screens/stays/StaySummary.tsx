import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Stay } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Hint';
import { SheetHeader } from '../../components/SheetHeader';
import { StayAvatar } from '../../components/StayAvatar';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { useGuestMember } from '../../hooks/useGuestMember';
import { useToday } from '../../hooks/useToday';
import { getYear } from '../../lib/dates';
import { isOwnerWeek } from '../../lib/stayGuest';
import { getStayLabel } from '../../lib/stayLabels';
import { useCurrentUser } from '../../store/session';
import { spacing } from '../../theme';
import { StayDates } from './StayDates';

interface StaySummaryProps {
  stay: Stay;
  onClose: () => void;
}

export function StaySummary({ stay, onClose }: StaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const guest = useGuestMember(stay);
  const isOwnStay = stay.guestUserId === useCurrentUser().id;
  const wasChangedThisYear = new Date(stay.updatedAt).getFullYear() === getYear(useToday());

  return (
    <>
      <SheetHeader
        leading={<StayAvatar stay={stay} guest={guest} size={52} />}
        title={getStayLabel(stay, t)}
        onClose={onClose}
      >
        <View style={styles.subtitle}>
          {!!stay.title && (
            <Text color="textSecondary" style={styles.guest}>
              {getStayLabel({ ...stay, title: null }, t)}
            </Text>
          )}
          {isOwnStay && <Badge label={t('stays.yourStay')} />}
          {isOwnerWeek(stay, guest) && <Badge label={t('stays.ownerWeek')} tone="warning" />}
        </View>
      </SheetHeader>
      <StayDates range={stay} />
      {!!stay.note && (
        <Card style={styles.note}>
          <Text variant="caption" color="textSecondary">
            {t('stays.note')}
          </Text>
          <Text selectable>{stay.note}</Text>
        </Card>
      )}
      <Hint>
        {t(`stays.history.${stay.source}`, {
          name: stay.createdByName ?? t('common.formerMember'),
          time: formatDate(
            stay.updatedAt,
            wasChangedThisYear ? 'dayMonthTime' : 'dayMonthYearTime',
          ),
        })}
      </Hint>
    </>
  );
}

const styles = StyleSheet.create({
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  guest: { flexShrink: 1 },
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
