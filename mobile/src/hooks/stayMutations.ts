import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { getErrorResponse } from '../api/failure';
import {
  createStay,
  deleteStay,
  markAvailable,
  updateStay,
  type CreateStayRequest,
  type MarkAvailableRequest,
  type MarkAvailableResult,
  type Stay,
  type UpdateStayRequest,
} from '../api/generated';
import { refetchStays, removeCachedStay, storeCachedStay } from '../api/stayCache';

function applyStay(queryClient: QueryClient, stay: Stay): void {
  storeCachedStay(queryClient, stay);
  void refetchStays(queryClient, stay.propertyId);
}

/** A version conflict or an overlap returns a stay that the cache may not have seen. */
function applyReturnedStay(queryClient: QueryClient, error: Error): void {
  const details = getErrorResponse(error)?.details;
  const stay = details?.currentStay ?? details?.conflictingStay;
  if (stay) applyStay(queryClient, stay);
}

function useSaveStay<Body>(
  sendRequest: (body: Body) => Promise<{ data: Stay }>,
): UseMutationResult<Stay, Error, Body> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await sendRequest(body)).data,
    onSuccess: (stay) => applyStay(queryClient, stay),
    onError: (error) => applyReturnedStay(queryClient, error),
  });
}

export function useCreateStay(): UseMutationResult<Stay, Error, CreateStayRequest> {
  return useSaveStay((body) => createStay({ body }));
}

export function useUpdateStay(id: string): UseMutationResult<Stay, Error, UpdateStayRequest> {
  return useSaveStay((body) => updateStay({ path: { id }, body }));
}

export function useDeleteStay(): UseMutationResult<unknown, Error, Stay> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, version }) => deleteStay({ path: { id }, query: { version } }),
    onSuccess: (_, stay) => {
      removeCachedStay(queryClient, stay);
      void refetchStays(queryClient, stay.propertyId);
    },
    onError: (error) => applyReturnedStay(queryClient, error),
  });
}

export function useMarkAvailable(): UseMutationResult<
  MarkAvailableResult,
  Error,
  MarkAvailableRequest
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await markAvailable({ body })).data,
    onSuccess: (_, { propertyId }) => refetchStays(queryClient, propertyId),
  });
}
