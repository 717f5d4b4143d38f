import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useAcceptPendingInvites, useInviteLinkNavigation } from '../../hooks/inviteAcceptance';
import { usePropertiesQuery } from '../../hooks/properties';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { AppScreenProps } from '../../navigation/routes';
import { AddPropertySheet } from './AddPropertySheet';
import { JoinedBanner } from './JoinedBanner';
import { PropertyCard, PropertyCardSkeleton } from './PropertyCard';
import { PropertyListHeader } from './PropertyListHeader';
import { WelcomeCard } from './WelcomeCard';

export function PropertyListScreen({ navigation }: AppScreenProps<'PropertyList'>): ReactElement {
  const queryClient = useQueryClient();
  const propertiesQuery = usePropertiesQuery();
  const properties = propertiesQuery.data;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const acceptInvites = useAcceptPendingInvites();
  useInviteLinkNavigation();
  useRefetchOnFocus(propertiesQuery.refetch);

  /** Waits only for the list: a photo or the push token can take minutes on a slow connection. */
  function refreshList(): Promise<unknown> {
    acceptInvites();
    void queryClient.invalidateQueries();
    return propertiesQuery.refetch({ cancelRefetch: false });
  }

  return (
    <View style={styles.container}>
      <View aria-hidden={isSheetOpen} style={styles.container}>
        <PropertyListHeader onAdd={() => setIsSheetOpen(true)} />
        <Screen onRefresh={refreshList}>
          {!properties && (
            <QueryFallback query={propertiesQuery} skeleton={<PropertyCardSkeleton />} />
          )}
          {properties?.length === 0 && <WelcomeCard />}
          {properties?.map((property) => (
            <JoinedBanner key={property.id} property={property} />
          ))}
          {properties?.map((property) => (
            <PropertyCard
              key={property.id}
              property={property}
              onPress={() => navigation.navigate('Calendar', { propertyId: property.id })}
            />
          ))}
        </Screen>
      </View>
      {isSheetOpen && <AddPropertySheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
