import type { ReactElement } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useMembersQuery } from '../../hooks/members';
import { usePropertyQuery } from '../../hooks/properties';
import { useStaysAroundYear, useStaysQuery } from '../../hooks/stays';
import { useToday } from '../../hooks/useToday';
import { getYear } from '../../lib/dates';
import { rankMembers } from '../../lib/rotation';
import type { AppScreenProps } from '../../navigation/routes';
import { ElevationContext } from '../../store/palette';
import { RotationForm } from './RotationForm';

export function RotationScreen({ route }: AppScreenProps<'Rotation'>): ReactElement {
  const { propertyId } = route.params;
  const today = useToday();
  const year = getYear(today);
  const propertyQuery = usePropertyQuery(propertyId);
  const membersQuery = useMembersQuery(propertyId);
  const stays = useStaysAroundYear(propertyId, year);
  // The suggested order is wrong without both years that the past twelve months touch.
  const previousYearQuery = useStaysQuery(propertyId, year - 1);
  const currentYearQuery = useStaysQuery(propertyId, year);
  const unloadedQuery = [membersQuery, previousYearQuery, currentYearQuery].find(
    (query) => !query.data,
  );

  return (
    <ElevationContext value>
      {propertyQuery.data && membersQuery.data && !unloadedQuery ? (
        <RotationForm
          property={propertyQuery.data}
          members={rankMembers(membersQuery.data, stays, today)}
        />
      ) : (
        <Screen>
          <QueryFallback query={unloadedQuery ?? propertyQuery} />
        </Screen>
      )}
    </ElevationContext>
  );
}
