import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getErrorResponse } from '../api/failure';
import {
  commitRotation,
  previewRotation,
  type CommitRotationRequest,
  type Member,
  type PreviewRotationRequest,
  type RotationWeek,
} from '../api/generated';
import { isAlreadyBooked } from '../lib/rotation';
import { useRefetchProperty } from './properties';

function getPreviewKey(request: PreviewRotationRequest | null): QueryKey {
  return ['rotationPreview', request];
}

/** Keeps the previous weeks as placeholder data while those of a changed `request` load. */
export function useRotationPreview(
  request: PreviewRotationRequest | null,
): UseQueryResult<RotationWeek[]> {
  return useQuery({
    queryKey: getPreviewKey(request),
    queryFn: request
      ? async () => (await previewRotation({ body: request })).data.weeks
      : skipToken,
    placeholderData: request ? keepPreviousData : undefined,
    gcTime: 0,
    // The weeks must not change unnoticed before the commit, which reports any difference.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}

async function commitWeeks(
  body: CommitRotationRequest,
  members: Member[],
): Promise<RotationWeek[]> {
  try {
    return (await commitRotation({ body })).data.weeks;
  } catch (error) {
    // A retry after a lost response conflicts with the stays that the first attempt saved.
    const currentWeeks = getErrorResponse(error)?.details?.weeks;
    if (!currentWeeks || !isAlreadyBooked(body.expectedWeeks, currentWeeks, members)) throw error;
    return body.expectedWeeks;
  }
}

/** On `rotation_changed`, the weeks in the response replace the preview. */
export function useCommitRotation(
  propertyId: string,
  members: Member[],
): UseMutationResult<RotationWeek[], Error, CommitRotationRequest> {
  const queryClient = useQueryClient();
  const refetchProperty = useRefetchProperty(propertyId);
  return useMutation({
    mutationFn: (body) => commitWeeks(body, members),
    onError: (error, { expectedWeeks, ...request }) => {
      const currentWeeks = getErrorResponse(error)?.details?.weeks;
      if (currentWeeks) queryClient.setQueryData(getPreviewKey(request), currentWeeks);
    },
    onSettled: () => void refetchProperty(),
  });
}
