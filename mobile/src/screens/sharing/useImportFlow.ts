import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommitImport, usePreviewImport, type ImportMutation } from '../../hooks/imports';
import { BYTES_PER_MEGABYTE, MAX_IMPORT_MEGABYTES } from '../../lib/limits';

interface ImportFlow {
  preview: ImportMutation;
  commit: ImportMutation;
  /** Why the last pick did not start an upload. */
  pickerError: string | null;
  /** The system picker rejects a second request while it is open. */
  isPicking: boolean;
  isSheetHidden: boolean;
  pickFile: () => Promise<void>;
  closeSheet: () => void;
}

export function useImportFlow(propertyId: string): ImportFlow {
  const { t } = useTranslation();
  const preview = usePreviewImport(propertyId);
  const commit = useCommitImport(propertyId);
  const [pickerError, setPickerError] = useState<string | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [wasClosedDuringCommit, setWasClosedDuringCommit] = useState(false);

  function resetFlow(): void {
    preview.reset();
    commit.reset();
    setPickerError(null);
    setWasClosedDuringCommit(false);
  }

  /** A commit in flight cannot be cancelled, so the sheet opens again with its outcome. */
  function closeSheet(): void {
    if (commit.isPending) setWasClosedDuringCommit(true);
    else resetFlow();
  }

  async function pickFile(): Promise<void> {
    resetFlow();
    setIsPicking(true);
    try {
      // Android labels .ics files with many MIME types, so a filter would hide some of them.
      const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
      if (!asset) return;
      if ((asset.size ?? 0) > MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE) {
        setPickerError(t('errors.import_file_too_large', { megabytes: MAX_IMPORT_MEGABYTES }));
      } else {
        preview.mutate({ uri: asset.uri, name: asset.name, mimeType: 'text/calendar' });
      }
    } catch {
      setPickerError(t('import.pickerFailed'));
    } finally {
      setIsPicking(false);
    }
  }

  const isSheetHidden = wasClosedDuringCommit && commit.isPending;
  return { preview, commit, pickerError, isPicking, isSheetHidden, pickFile, closeSheet };
}
