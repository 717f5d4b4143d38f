import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stay } from '../../api/generated';
import { RowGroup } from '../../components/RowGroup';
import { SheetHeader } from '../../components/SheetHeader';
import { StayRow } from '../../components/StayRow';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { capitalizeText, type Formatter } from '../../i18n/formatter';
import { areOverlapping, containsNight, countNights, getMonth } from '../../lib/dates';
import { getLastTappedDate, getSelectedRange, type Selection } from '../../lib/selection';

interface SelectionSummaryProps {
  selection: Selection;
  stays: Stay[];
  onStayPress: (stay: Stay) => void;
  onClose: () => void;
}

/** The selected nights, with a link to the stay that overlaps them or covers the tapped day. */
export function SelectionSummary({
  selection,
  stays,
  onStayPress,
  onClose,
}: SelectionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const range = getSelectedRange(selection);
  const linkedStay =
    stays.find((stay) => areOverlapping(stay, range)) ??
    stays.find((stay) => containsNight(stay, getLastTappedDate(selection)));
  const title = capitalizeText(formatSelection(selection, formatter));
  const subtitle = selection.endDate
    ? t('calendar.selection.leaving', {
        count: countNights(range),
        weekday: formatter.formatDate(selection.endDate, 'weekday'),
      })
    : t('calendar.selection.tapDeparture');
  useAnnouncement(`${title}, ${subtitle}`);

  return (
    <>
      <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
      {linkedStay && (
        <RowGroup>
          <StayRow stay={linkedStay} onPress={onStayPress} />
        </RowGroup>
      )}
    </>
  );
}

function formatSelection({ startDate, endDate }: Selection, { formatDate }: Formatter): string {
  if (!endDate) return formatDate(startDate, 'weekdayDayLongMonth');
  return getMonth(startDate) === getMonth(endDate)
    ? `${formatDate(startDate, 'weekdayDay')} – ${formatDate(endDate, 'weekdayDayLongMonth')}`
    : `${formatDate(startDate, 'weekdayDayMonth')} – ${formatDate(endDate, 'weekdayDayMonth')}`;
}
