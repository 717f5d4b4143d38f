import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  createProperty,
  updateHouseInfo,
  updatePropertySettings,
  type CreatePropertyRequest,
  type Property,
  type PropertySummary,
  type UpdateHouseInfoRequest,
  type UpdatePropertySettingsRequest,
} from '../api/generated';
import { getPropertyKey, queries } from '../api/queries';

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
