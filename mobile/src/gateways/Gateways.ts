import type { DialogGateway } from './DialogGateway';
import type { PhotoCache } from './PhotoCache';
import type { PushGateway } from './PushGateway';
import type { ShareGateway } from './ShareGateway';
import type { SystemSettingsGateway } from './SystemSettingsGateway';
import type { TokenStorage } from './TokenStorage';
import type { UploadGateway } from './UploadGateway';

/** The device services that an entry point hands to the app. */
export interface Gateways {
  dialog: DialogGateway;
  photoCache: PhotoCache;
  push: PushGateway;
  /** Holds the token of a signed-out session until the server has revoked it. */
  revocationStorage: TokenStorage;
  share: ShareGateway;
  systemSettings: SystemSettingsGateway;
  tokenStorage: TokenStorage;
  upload: UploadGateway;
}
