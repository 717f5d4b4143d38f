import { Linking } from 'react-native';
import type { Gateways } from '../Gateways';
import { expoPush } from './expoPush';
import { fileSystemPhotoCache } from './fileSystemPhotoCache';
import { fileUriUpload } from './fileUriUpload';
import { secureRevocationStorage, secureTokenStorage } from './secureTokenStorage';
import { systemDialog } from './systemDialog';
import { systemShareSheet } from './systemShareSheet';

export const nativeGateways: Gateways = {
  dialog: systemDialog,
  photoCache: fileSystemPhotoCache,
  push: expoPush,
  revocationStorage: secureRevocationStorage,
  share: systemShareSheet,
  systemSettings: { openSettings: () => Linking.openSettings() },
  tokenStorage: secureTokenStorage,
  upload: fileUriUpload,
};
