import { useState, type ReactElement } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { usePropertyQuery } from '../../hooks/properties';
import { useStay } from '../../hooks/stays';
import type { AppScreenProps } from '../../navigation/routes';
import { EditStayForm } from './EditStayForm';

export function EditStayScreen({ route }: AppScreenProps<'EditStay'>): ReactElement {
  const { propertyId, stayId } = route.params;
  const propertyQuery = usePropertyQuery(propertyId);
  const { stay, query: stayQuery } = useStay(propertyId, stayId);
  // The form and its input outlive the cached stay, which a refetch can remove.
  const [initialStay, setInitialStay] = useState(stay);
  if (stay && !initialStay) setInitialStay(stay);

  if (propertyQuery.data && initialStay)
    return <EditStayForm property={propertyQuery.data} initialStay={initialStay} />;
  return (
    <Screen>
      <QueryFallback query={initialStay ? propertyQuery : stayQuery} />
    </Screen>
  );
}
