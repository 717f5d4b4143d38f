import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter } from '../../components/ActionFooter';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useMembersQuery } from '../../hooks/members';
import { usePropertyQuery, useRefetchProperty } from '../../hooks/properties';
import { useStaysQuery } from '../../hooks/stays';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { AppScreenProps } from '../../navigation/routes';
import { YearGridSkeleton } from './YearGrid';
import { YearHeader } from './YearHeader';
import { YearOverview } from './YearOverview';

export function YearScreen({ route, navigation }: AppScreenProps<'Year'>): ReactElement {
  const { propertyId, year } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const property = usePropertyQuery(propertyId).data;
  const staysQuery = useStaysQuery(propertyId, year);
  const membersQuery = useMembersQuery(propertyId);
  const refetchProperty = useRefetchProperty(propertyId);
  const title = property?.name ?? t('calendar.year');
  useRefetchOnFocus(refetchProperty);

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <>
      <Screen onRefresh={refetchProperty}>
        <YearHeader
          year={year}
          onYearChange={(nextYear) => navigation.setParams({ year: nextYear })}
        />
        {staysQuery.data && membersQuery.data ? (
          <YearOverview
            year={year}
            stays={staysQuery.data}
            members={membersQuery.data}
            onMonthPress={(month) => navigation.popTo('Calendar', { propertyId, month })}
          />
        ) : (
          <QueryFallback
            query={staysQuery.data ? membersQuery : staysQuery}
            skeleton={<YearGridSkeleton />}
          />
        )}
      </Screen>
      {property?.permissions.includes('editStays') && (
        <ActionFooter>
          <Button
            variant="secondary"
            icon="key-outline"
            label={t('rotation.title')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('Rotation', { propertyId })}
          />
        </ActionFooter>
      )}
    </>
  );
}
