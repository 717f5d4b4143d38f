import { useTranslation } from 'react-i18next';
import { useUpcomingStays } from '../../hooks/stays';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { getPropertyStatus } from '../../lib/propertyStatus';
import { getGuestLabel } from '../../lib/stayLabels';
import { useCurrentUser } from '../../store/session';

/** The line below a property's name. Undefined until its stays have loaded. */
export function usePropertyStatusText(propertyId: string): string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const user = useCurrentUser();
  const today = useToday();
  const stays = useUpcomingStays(propertyId, today);
  if (!stays) return undefined;

  const status = getPropertyStatus(stays, user.id, today);
  if (status.kind === 'free') return t('properties.status.free');
  return t(`properties.status.${status.kind}`, {
    name: getGuestLabel(status.stay, t),
    date: formatter.formatDate(status.stay.endDate, 'dayMonth'),
    dates: formatter.formatDateRange(status.stay),
  });
}
