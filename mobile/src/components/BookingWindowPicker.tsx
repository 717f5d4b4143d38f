import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property } from '../api/generated';
import { SegmentedControl } from './SegmentedControl';

type MonthCount = Property['bookingWindowMonths'];

const MONTH_COUNTS: MonthCount[] = [3, 6, 9, 12];

interface BookingWindowPickerProps {
  value: MonthCount;
  onChange: (monthCount: MonthCount) => void;
  disabled?: boolean;
}

export function BookingWindowPicker(props: BookingWindowPickerProps): ReactElement {
  const { t } = useTranslation();
  const options = MONTH_COUNTS.map((count) => ({
    value: count,
    label: t('common.monthCount', { count }),
  }));
  return <SegmentedControl label={t('common.bookingWindow')} options={options} {...props} />;
}
