export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface UploadGateway {
  /** Adds `file` to `formData` as the multipart field `file`. */
  appendFile(formData: FormData, file: LocalFile): Promise<void>;
}
