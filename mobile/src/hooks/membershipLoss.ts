import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { PropertySummary } from '../api/generated';
import { useCurrentUser } from '../store/session';
import { useToast } from '../store/toast';
import { retainPropertyEntries } from '../offline/accountStorage';

function isListed(properties: PropertySummary[], propertyId: unknown): boolean {
  return properties.some(({ id }) => id === propertyId);
}

/**
 * Returns to the property list when an open screen's property is missing from a newly fetched list.
 * A cached list proves nothing, because it can lack a property that the user has just joined.
 */
export function useLostPropertyExit(propertiesQuery: UseQueryResult<PropertySummary[]>): void {
  const { data: properties, dataUpdatedAt, isStale } = propertiesQuery;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();

  const exitLostProperty = useEffectEvent(() => {
    if (!properties || isStale) return;
    const isLostPropertyOpen = navigation
      .getState()
      ?.routes.some(
        ({ params }) =>
          params && 'propertyId' in params && !isListed(properties, params.propertyId),
      );
    if (!isLostPropertyOpen) return;
    navigation.dispatch(StackActions.popToTop());
    showError(t('offline.membershipLost'));
  });

  useEffect(() => exitLostProperty(), [dataUpdatedAt]);
}

/** Deletes the queries and checklists of every property that is missing from `properties`. */
export function useLostPropertyCleanup(properties: PropertySummary[] | undefined): void {
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;

  useEffect(() => {
    if (!properties) return;
    queryClient.removeQueries({
      queryKey: ['property'],
      predicate: ({ queryKey: [, propertyId] }) => !isListed(properties, propertyId),
    });
    const propertyIds = properties.map(({ id }) => id);
    retainPropertyEntries(userId, propertyIds).catch((error: unknown) =>
      console.warn('Deleting the entries of former properties failed', error),
    );
  }, [queryClient, userId, properties]);
}
