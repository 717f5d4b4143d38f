import { AxiosError } from 'axios';
import { getApiUrl, getAuthorizationHeaders, REQUEST_TIMEOUT_MS } from './client';
import type { CommitImportResponse, PreviewImportResponse, UploadPhotoResponse } from './generated';
import { client } from './generated/client.gen';

/** The generated functions take a Blob, which React Native's FormData cannot send. */
interface UploadResponses {
  '/photos': UploadPhotoResponse;
  '/imports/preview': PreviewImportResponse;
  '/imports/commit': CommitImportResponse;
}

/**
 * Posts `formData` and reports progress from 0 to 1. The timeout restarts with each progress event,
 * so that an upload on a slow connection can finish.
 */
export async function postFormData<Path extends keyof UploadResponses>(
  path: Path,
  formData: FormData,
  onProgress: (progress: number) => void,
): Promise<UploadResponses[Path]> {
  const controller = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let timer = startTimer();
  try {
    const response = await client.instance.post<UploadResponses[Path]>(getApiUrl(path), formData, {
      headers: getAuthorizationHeaders(),
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: (event) => {
        clearTimeout(timer);
        timer = startTimer();
        onProgress(Math.min(event.progress ?? 0, 1));
      },
    });
    return response.data;
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new AxiosError(
      `Upload to ${path} made no progress for ${REQUEST_TIMEOUT_MS} ms`,
      AxiosError.ECONNABORTED,
    );
  } finally {
    clearTimeout(timer);
  }
}
