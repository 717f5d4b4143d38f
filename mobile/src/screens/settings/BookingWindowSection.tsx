import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property, UpdatePropertySettingsRequest } from '../../api/generated';
import { BookingWindowPicker } from '../../components/BookingWindowPicker';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RequestError } from '../../components/RequestError';
import { Section } from '../../components/Section';
import { useUpdatePropertySettings } from '../../hooks/properties';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../store/toast';

export function BookingWindowSection({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { showSuccess } = useToast();
  const isOnline = useIsOnline();
  const update = useUpdatePropertySettings(property.id);
  const pendingMonthCount = update.isPending ? update.variables.bookingWindowMonths : undefined;

  function saveSettings(settings: UpdatePropertySettingsRequest): void {
    update.mutate(settings, { onSuccess: () => showSuccess(t('common.saved')) });
  }

  return (
    <Section
      title={t('settings.bookingWindow.title', { property: property.name })}
      hint={t('settings.bookingWindow.hint', {
        date: formatDate(property.bookingWindowEndDate, 'longDate'),
      })}
    >
      {property.permissions.includes('manageSettings') ? (
        <BookingWindowPicker
          value={pendingMonthCount ?? property.bookingWindowMonths}
          onChange={(bookingWindowMonths) => saveSettings({ bookingWindowMonths })}
          disabled={!isOnline || update.isPending}
        />
      ) : (
        <Card>
          <ListRow
            accessible
            title={t('common.monthCount', { count: property.bookingWindowMonths })}
            subtitle={t('settings.bookingWindow.readOnly')}
            trailing={<Icon name="lock-closed-outline" size={18} color="textSecondary" />}
          />
        </Card>
      )}
      {update.isError && (
        <RequestError error={update.error} onRetry={() => saveSettings(update.variables)} />
      )}
    </Section>
  );
}
