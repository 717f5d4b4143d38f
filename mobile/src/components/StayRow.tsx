import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stay } from '../api/generated';
import { useFormatter } from '../hooks/useFormatter';
import { useGuestMember } from '../hooks/useGuestMember';
import { useToday } from '../hooks/useToday';
import { containsNight, countNights } from '../lib/dates';
import { isOwnerWeek } from '../lib/stayGuest';
import { getCalendarLabel } from '../lib/stayLabels';
import { useCurrentUser } from '../store/session';
import { Badge } from './Badge';
import { ListRow } from './ListRow';
import { StayAvatar } from './StayAvatar';

interface StayRowProps {
  stay: Stay;
  onPress?: (stay: Stay) => void;
}

export function StayRow({ stay, onPress }: StayRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const guest = useGuestMember(stay);
  const isOwnStay = stay.guestUserId === useCurrentUser().id;
  const isInProgress = stay.kind === 'booked' && containsNight(stay, today);
  const durationLabel = isOwnerWeek(stay, guest)
    ? t('stays.ownerWeek')
    : t('common.nightCount', { count: countNights(stay) });
  const badge = isInProgress ? (
    <Badge label={t('stays.hereNow')} tone="success" />
  ) : (
    isOwnStay && <Badge label={t('stays.yourStay')} />
  );

  return (
    <ListRow
      leading={<StayAvatar stay={stay} guest={guest} />}
      title={getCalendarLabel(stay, t)}
      subtitle={`${formatDateRange(stay)} · ${durationLabel}`}
      trailing={badge}
      chevron={!!onPress && !badge}
      onPress={onPress && (() => onPress(stay))}
    />
  );
}
