import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { PropertyLoader } from '../../components/PropertyLoader';
import { useCreateStay } from '../../hooks/stayMutations';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { AppScreenProps } from '../../navigation/routes';
import { useCurrentUser } from '../../store/session';
import { StayForm } from './StayForm';
import { stayFormSchema } from './stayFormSchema';

export function NewStayScreen({ route }: AppScreenProps<'NewStay'>): ReactElement {
  const { propertyId, startDate, endDate } = route.params;
  const creation = useCreateStay();
  // A retry after a timeout sends the same id, so it cannot create a second stay.
  const [id] = useState(() => randomUUID());
  const form = useSchemaForm(stayFormSchema, {
    kind: 'booked',
    startDate,
    endDate,
    guestEmail: useCurrentUser().email,
    title: '',
    note: '',
  });

  return (
    <PropertyLoader propertyId={propertyId}>
      {(property) => (
        <StayForm
          property={property}
          form={form}
          saveStay={(fields) => creation.mutateAsync({ ...fields, id, propertyId })}
        />
      )}
    </PropertyLoader>
  );
}
