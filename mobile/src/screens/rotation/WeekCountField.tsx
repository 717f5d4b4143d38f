import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StepperRow } from '../../components/StepperRow';
import { MAX_WEEK_COUNT } from '../../lib/limits';

const PRESET_WEEK_COUNTS = [6, 12, 26, MAX_WEEK_COUNT];

interface WeekCountFieldProps {
  value: number;
  onChange: (weekCount: number) => void;
}

export function WeekCountField({ value, onChange }: WeekCountFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('rotation.weekCountField');
  const presets = PRESET_WEEK_COUNTS.map((count) => ({
    value: count,
    label: String(count),
    accessibilityLabel: t('rotation.weekCount', { count }),
  }));
  return (
    <Section>
      <Card>
        <StepperRow title={label} value={value} onChange={onChange} min={1} max={MAX_WEEK_COUNT} />
      </Card>
      <SegmentedControl label={label} options={presets} value={value} onChange={onChange} />
    </Section>
  );
}
