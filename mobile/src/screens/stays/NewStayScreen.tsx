import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { usePropertyQuery } from '../../hooks/properties';
import { useCreateStay } from '../../hooks/stayMutations';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { AppScreenProps } from '../../navigation/routes';
import { useCurrentUser } from '../../store/session';
import { StayForm } from './StayForm';
import { stayFormSchema } from './stayFormSchema';

export function NewStayScreen({ route }: AppScreenProps<'NewStay'>): ReactElement {
  const { propertyId, startDate, endDate } = route.params;
  const propertyQuery = usePropertyQuery(propertyId);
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

  if (!propertyQuery.data) {
    return (
      <Screen>
        <QueryFallback query={propertyQuery} />
      </Screen>
    );
  }
  return (
    <StayForm
      property={propertyQuery.data}
      form={form}
      saveStay={(fields) => creation.mutateAsync({ ...fields, id, propertyId })}
    />
  );
}
