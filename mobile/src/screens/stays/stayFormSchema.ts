import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { Stay } from '../../api/generated';
import { zUpdateStayRequest } from '../../api/generated/zod.gen';

export interface StayFormValues extends Pick<Stay, 'kind' | 'startDate' | 'endDate'> {
  /** Null only for a former member's booking, which stays editable without a guest. */
  guestEmail: string | null;
  title: string;
  note: string;
}

export const stayFormSchema = z.preprocess(
  (values: StayFormValues) => ({
    ...values,
    guestEmail: values.kind === 'booked' ? values.guestEmail?.trim().toLowerCase() : null,
  }),
  zUpdateStayRequest.omit({ version: true }),
);

export type StayFields = z.output<typeof stayFormSchema>;
export type StayFormState = UseFormReturn<StayFormValues, unknown, StayFields>;

export function getStayFormValues(stay: Stay): StayFormValues {
  return {
    kind: stay.kind,
    startDate: stay.startDate,
    endDate: stay.endDate,
    guestEmail: stay.kind === 'booked' ? stay.guestEmail : '',
    title: stay.title ?? '',
    note: stay.note ?? '',
  };
}
