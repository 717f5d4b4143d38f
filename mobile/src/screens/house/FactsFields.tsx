import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/FormTextField';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { StepperRow } from '../../components/StepperRow';
import { MAX_ROOM_COUNT } from '../../lib/limits';
import { AmenitiesField } from './AmenitiesField';
import type { FactsForm } from './factsForm';
import { HeatingField } from './HeatingField';
import { SizeField } from './SizeField';

const STEPPER_FIELD_NAMES = ['rooms', 'bedrooms'] as const;

export function FactsFields({ form }: { form: FactsForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <FormTextField
          control={form.control}
          name="address"
          label={t('house.facts.address')}
          icon="location-outline"
          autoCapitalize="words"
          autoComplete="street-address"
          autoCorrect={false}
          returnKeyType="done"
        />
      </RowGroup>
      <Section title={t('house.facts.keyFacts')}>
        <RowGroup>
          <SizeField form={form} />
          {STEPPER_FIELD_NAMES.map((name) => (
            <Controller
              key={name}
              control={form.control}
              name={name}
              render={({ field }) => (
                <StepperRow
                  title={t(`house.facts.${name}`)}
                  value={field.value}
                  onChange={field.onChange}
                  min={0}
                  max={MAX_ROOM_COUNT}
                />
              )}
            />
          ))}
          <HeatingField form={form} />
        </RowGroup>
      </Section>
      <AmenitiesField form={form} />
    </>
  );
}
