import type { UploadGateway } from '../UploadGateway';

declare global {
  interface FormData {
    /** React Native streams the file at `uri`; the DOM's types lack this overload. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

export const fileUriUpload: UploadGateway = {
  appendFile(formData, { uri, name, mimeType }) {
    formData.append('file', { uri, name, type: mimeType });
    return Promise.resolve();
  },
};
