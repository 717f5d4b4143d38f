import { useMutation } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Property, Stay } from '../../api/generated';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { RequestError } from '../../components/RequestError';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useErrorToastAfterUnmount } from '../../hooks/useErrorToastAfterUnmount';
import { useScrollToError } from '../../hooks/useScrollToError';
import type { DateRange } from '../../lib/dates';
import { useToast } from '../../store/toast';
import { GuestSection } from './GuestSection';
import { StayDatesField } from './StayDatesField';
import type { StayFields, StayFormState } from './stayFormSchema';
import { useGuestInviteOffer } from './useGuestInviteOffer';

interface StayFormProps extends PropsWithChildren {
  property: Property;
  form: StayFormState;
  /** Undefined for a new stay. */
  savedStay?: Stay;
  saveStay: (fields: StayFields) => Promise<Stay>;
}

/** The form of a new or an existing stay. `children` go between the dates and the guest. */
export function StayForm({
  property,
  form,
  savedStay,
  saveStay,
  children,
}: StayFormProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const showErrorAfterUnmount = useErrorToastAfterUnmount();
  const offerGuestInvite = useGuestInviteOffer(property);
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const [kind, startDate, endDate] = useWatch({ control, name: ['kind', 'startDate', 'endDate'] });
  const [isCalendarExpanded, setIsCalendarExpanded] = useState(false);

  const submission = useMutation({
    mutationFn: async (fields: StayFields) => {
      const stay = await saveStay(fields);
      toast.showSuccess(t(savedStay ? 'stays.saved' : 'stays.booked'));
      if (stay.guestEmail !== savedStay?.guestEmail) await offerGuestInvite(stay);
    },
    onError: showErrorAfterUnmount,
  });
  const scrollViewRef = useScrollToError(submission.error);

  function submitForm(): void {
    setIsCalendarExpanded(false);
    void form.handleSubmit((fields) => submission.mutate(fields))();
  }

  function changeDates(range: DateRange): void {
    if (submission.isError) submission.reset();
    form.setValue('startDate', range.startDate, { shouldDirty: true });
    form.setValue('endDate', range.endDate, { shouldDirty: true });
  }

  return (
    <FormScreen
      scrollViewRef={scrollViewRef}
      onSave={submitForm}
      isDirty={isDirty}
      isSaving={submission.isPending}
      isSaved={submission.isSuccess}
    >
      <StayDatesField
        property={property}
        stayId={savedStay?.id}
        value={{ startDate, endDate }}
        onChange={changeDates}
        isExpanded={isCalendarExpanded}
        onExpandedChange={setIsCalendarExpanded}
      />
      <RequestError error={submission.error} onRetry={submitForm} />
      {children}
      {kind === 'booked' && <GuestSection propertyId={property.id} form={form} />}
      <Section title={t('stays.detailsSection')}>
        <RowGroup>
          <FormTextField
            control={control}
            name="title"
            label={t('stays.titleField')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('note')}
          />
          <FormTextField control={control} name="note" label={t('stays.note')} multiline />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
