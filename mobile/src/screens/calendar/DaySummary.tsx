import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stay } from '../../api/generated';
import { Hint } from '../../components/Hint';
import { RowGroup } from '../../components/RowGroup';
import { SheetHeader } from '../../components/SheetHeader';
import { StayRow } from '../../components/StayRow';
import { useFormatter } from '../../hooks/useFormatter';
import { capitalizeText } from '../../i18n/formatter';
import { containsNight } from '../../lib/dates';

interface DaySummaryProps {
  date: string;
  stays: Stay[];
  onStayPress: (stay: Stay) => void;
  onClose: () => void;
}

/** What a viewer sees for a tapped day: who leaves that morning and who has the night. */
export function DaySummary({ date, stays, onStayPress, onClose }: DaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const dayStays = stays.filter((stay) => stay.startDate <= date && date <= stay.endDate);
  const nightStay = dayStays.find((stay) => containsNight(stay, date));
  return (
    <>
      <SheetHeader
        title={capitalizeText(formatDate(date, 'spokenDate'))}
        subtitle={t(`calendar.night.${nightStay?.kind ?? 'available'}`)}
        onClose={onClose}
      />
      {dayStays.length > 0 && (
        <RowGroup>
          {dayStays.map((stay) => (
            <StayRow key={stay.id} stay={stay} onPress={onStayPress} />
          ))}
        </RowGroup>
      )}
      {!nightStay && <Hint>{t('calendar.viewerHint')}</Hint>}
    </>
  );
}
