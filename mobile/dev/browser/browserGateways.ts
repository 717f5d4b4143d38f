import type { Gateways } from '../../src/gateways/Gateways';
import type { FakePushGateway } from '../FakePushGateway';
import { browserDialogGateway } from './browserDialogGateway';
import { browserPhotoCache } from './browserPhotoCache';
import { browserShareGateway } from './browserShareGateway';
import { createBrowserTokenStorage } from './browserTokenStorage';
import { browserUploadGateway } from './browserUploadGateway';
import { storageKeys } from './storageKeys';
import './preview.css';

/** Simulates a visit to the system settings and the return to the app. */
async function simulateSystemSettings(push: FakePushGateway): Promise<void> {
  const isAllowed = await browserDialogGateway.requestConfirmation({
    title: 'System settings',
    message: 'A phone opens its settings here. Allow notifications?',
    confirmLabel: 'Allow',
    cancelLabel: 'Cancel',
  });
  if (isAllowed) push.permission = 'granted';
  // react-native-web derives AppState changes from this event.
  document.dispatchEvent(new Event('visibilitychange'));
}

export function createBrowserGateways(push: FakePushGateway): Gateways {
  return {
    dialog: browserDialogGateway,
    photoCache: browserPhotoCache,
    push,
    revocationStorage: createBrowserTokenStorage(storageKeys.revocationToken),
    share: browserShareGateway,
    systemSettings: { openSettings: () => simulateSystemSettings(push) },
    tokenStorage: createBrowserTokenStorage(storageKeys.sessionToken),
    upload: browserUploadGateway,
  };
}
