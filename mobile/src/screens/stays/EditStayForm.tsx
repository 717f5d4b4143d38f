import { useState, type ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorResponse } from '../../api/failure';
import type { Property, Stay } from '../../api/generated';
import { zStayKind } from '../../api/generated/zod.gen';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StayRow } from '../../components/StayRow';
import { useUpdateStay } from '../../hooks/stayMutations';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { StayForm } from './StayForm';
import { getStayFormValues, stayFormSchema, type StayFields } from './stayFormSchema';

interface EditStayFormProps {
  property: Property;
  initialStay: Stay;
}

export function EditStayForm({ property, initialStay }: EditStayFormProps): ReactElement {
  const { t } = useTranslation();
  // The version that the user has seen. Only a reported conflict replaces it, never a refetch.
  const [savedStay, setSavedStay] = useState(initialStay);
  const update = useUpdateStay(initialStay.id);
  const form = useSchemaForm(stayFormSchema, getStayFormValues(initialStay));
  const { dirtyFields } = useFormState({ control: form.control });
  const { field: kindField } = useController({ control: form.control, name: 'kind' });

  /** Merges `currentStay` into the fields that are not dirty. */
  function reloadStay(currentStay: Stay): void {
    const [startDate, endDate] = form.getValues(['startDate', 'endDate']);
    const hasChangedDates = !!dirtyFields.startDate || !!dirtyFields.endDate;
    setSavedStay(currentStay);
    form.reset(getStayFormValues(currentStay), { keepDirtyValues: true });
    if (!hasChangedDates) return;
    // The dates merge as a pair: a mix of both edits could put endDate before startDate.
    form.setValue('startDate', startDate, { shouldDirty: true });
    form.setValue('endDate', endDate, { shouldDirty: true });
  }

  async function saveStay(fields: StayFields): Promise<Stay> {
    try {
      return await update.mutateAsync({ ...fields, version: savedStay.version });
    } catch (error) {
      const currentStay = getErrorResponse(error)?.details?.currentStay;
      if (currentStay) reloadStay(currentStay);
      throw error;
    }
  }

  return (
    <StayForm property={property} form={form} savedStay={savedStay} saveStay={saveStay}>
      {savedStay !== initialStay && (
        <Section title={t('stays.currentVersionSection')}>
          <RowGroup>
            <StayRow stay={savedStay} />
            {!!(savedStay.title ?? savedStay.note) && (
              <ListRow
                title={savedStay.title ?? t('stays.note')}
                subtitle={savedStay.note ?? undefined}
              />
            )}
          </RowGroup>
        </Section>
      )}
      <SegmentedControl
        label={t('stays.kindLabel')}
        options={zStayKind.options.map((kind) => ({
          value: kind,
          label: t(`stays.kinds.${kind}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
    </StayForm>
  );
}
