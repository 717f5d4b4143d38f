import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from 'expo-image-picker';
import { useState } from 'react';
import type { PickedImage } from '../lib/resizeImage';

type PickerStatus = 'idle' | 'picking' | 'denied' | 'failed';

interface ImagePicker {
  status: PickerStatus;
  /** Resolves to an empty list when the picker is cancelled or fails. */
  pickImages: (selectionLimit: number) => Promise<PickedImage[]>;
}

/** The system picker needs no permission request, so the permission is read only after a failure. */
export function useImagePicker(): ImagePicker {
  const [status, setStatus] = useState<PickerStatus>('idle');

  async function pickImages(selectionLimit: number): Promise<PickedImage[]> {
    setStatus('picking');
    try {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
      });
      setStatus('idle');
      return assets ?? [];
    } catch {
      const permission = await getMediaLibraryPermissionsAsync();
      setStatus(permission.status === PermissionStatus.DENIED ? 'denied' : 'failed');
      return [];
    }
  }

  return { status, pickImages };
}
