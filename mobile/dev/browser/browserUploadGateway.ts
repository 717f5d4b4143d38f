import type { UploadGateway } from '../../src/gateways/UploadGateway';

/** A browser's pickers return blob: or data: URIs, and its FormData takes only a Blob. */
export const browserUploadGateway: UploadGateway = {
  async appendFile(formData, { uri, name, mimeType }) {
    const response = await fetch(uri);
    formData.append('file', new File([await response.blob()], name, { type: mimeType }));
  },
};
