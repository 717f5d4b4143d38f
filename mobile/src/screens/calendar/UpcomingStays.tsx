import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property, Stay } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { StayRow } from '../../components/StayRow';
import { useUpcomingStays } from '../../hooks/stays';
import { useToday } from '../../hooks/useToday';

const MAX_ROW_COUNT = 3;

interface UpcomingStaysProps {
  property: Property;
  onStayPress: (stay: Stay) => void;
}

/** "Now and next": who is at the property and who comes after them. */
export const UpcomingStays = memo(function UpcomingStays({
  property,
  onStayPress,
}: UpcomingStaysProps): ReactElement | null {
  const { t } = useTranslation();
  const stays = useUpcomingStays(property.id, useToday());
  if (!stays) return null;

  const bookings = stays.filter((stay) => stay.kind === 'booked').slice(0, MAX_ROW_COUNT);
  if (bookings.length === 0) {
    const canEdit = property.permissions.includes('editStays');
    return (
      <Banner icon="bed-outline" tone="accent">
        {t(canEdit ? 'calendar.upcoming.emptyHint' : 'calendar.upcoming.emptyViewerHint')}
      </Banner>
    );
  }
  return (
    <Section title={t('calendar.upcoming.title')}>
      <RowGroup>
        {bookings.map((stay) => (
          <StayRow key={stay.id} stay={stay} onPress={onStayPress} />
        ))}
      </RowGroup>
    </Section>
  );
});
