import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createProperty,
  deleteProperty,
  removeMember,
  updateHouseInfo,
  updatePropertySettings,
  type CreatePropertyRequest,
  type Property,
  type PropertySummary,
  type UpdateHouseInfoRequest,
  type UpdatePropertySettingsRequest,
} from '../api/generated';
import { getPropertyKey, queries } from '../api/queries';
import { useToast } from '../store/toast';
import { useAppNavigation } from './useAppNavigation';

type PropertyMutation<Body> = UseMutationResult<Property, Error, Body>;

export function usePropertiesQuery(): UseQueryResult<PropertySummary[]> {
  return useQuery(queries.properties());
}

export function usePropertyQuery(propertyId: string): UseQueryResult<Property> {
  return useQuery(queries.property(propertyId));
}

/** Returns a function that refetches the property's details, members, invites and stays in use. */
export function useRefetchProperty(propertyId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () =>
      queryClient.invalidateQueries(
        { queryKey: getPropertyKey(propertyId) },
        { cancelRefetch: false },
      ),
    [queryClient, propertyId],
  );
}

function usePropertyMutation<Body>(
  sendRequest: (body: Body) => Promise<{ data: Property }>,
): PropertyMutation<Body> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await sendRequest(body)).data,
    onSuccess: async (property) => {
      const { queryKey } = queries.property(property.id);
      // A response that was requested before the write would overwrite the saved property.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, property);
      void queryClient.invalidateQueries({ queryKey: queries.properties().queryKey });
    },
  });
}

export function useCreateProperty(): PropertyMutation<CreatePropertyRequest> {
  return usePropertyMutation((body) => createProperty({ body }));
}

export function useUpdateHouseInfo(id: string): PropertyMutation<UpdateHouseInfoRequest> {
  return usePropertyMutation((body) => updateHouseInfo({ path: { id }, body }));
}

export function useUpdatePropertySettings(
  id: string,
): PropertyMutation<UpdatePropertySettingsRequest> {
  return usePropertyMutation((body) => updatePropertySettings({ path: { id }, body }));
}

/** Returns a function that closes the property's screens and removes it from the cached list. */
function useExitProperty(propertyId: string): () => void {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  return () => {
    // The screens unmount first, so that none of them refetches the property and shows the 404.
    navigation.popTo('PropertyList');
    const { queryKey } = queries.properties();
    queryClient.setQueryData(queryKey, (properties) =>
      properties?.filter(({ id }) => id !== propertyId),
    );
    void queryClient.invalidateQueries({ queryKey });
  };
}

/** The mutation's variable is the id of the user's own membership. */
export function useLeaveProperty(property: Property): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const exitProperty = useExitProperty(property.id);
  return useMutation({
    mutationFn: (id) => removeMember({ path: { id }, query: { resetFeed: false } }),
    onSuccess: () => {
      exitProperty();
      showSuccess(t('members.leave.done', { property: property.name }));
    },
  });
}

export function useDeleteProperty({ id, name }: Property): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const exitProperty = useExitProperty(id);
  return useMutation({
    mutationFn: () => deleteProperty({ path: { id }, query: { confirmName: name } }),
    onSuccess: () => {
      exitProperty();
      showSuccess(t('settings.deleteProperty.done', { property: name }));
    },
  });
}
