import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ImportResult } from '../api/generated';
import { refetchStays } from '../api/stayCache';
import { postFormData } from '../api/upload';
import type { LocalFile } from '../gateways/UploadGateway';
import { useGateways } from '../store/gateways';

export type ImportMutation = UseMutationResult<ImportResult, Error, LocalFile> & {
  /** The upload's progress, from 0 to 1. */
  progress: number;
};

function useImportUpload(
  path: '/imports/preview' | '/imports/commit',
  propertyId: string,
  onSettled?: () => void,
): ImportMutation {
  const { upload } = useGateways();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: async (file: LocalFile) => {
      const formData = new FormData();
      formData.append('propertyId', propertyId);
      await upload.appendFile(formData, file);
      return postFormData(path, formData, setProgress);
    },
    onMutate: () => setProgress(0),
    onSettled,
  });
  return { ...mutation, progress };
}

export function usePreviewImport(propertyId: string): ImportMutation {
  return useImportUpload('/imports/preview', propertyId);
}

export function useCommitImport(propertyId: string): ImportMutation {
  const queryClient = useQueryClient();
  // Refetches after an error too: a commit that timed out may have been saved.
  return useImportUpload(
    '/imports/commit',
    propertyId,
    () => void refetchStays(queryClient, propertyId),
  );
}
