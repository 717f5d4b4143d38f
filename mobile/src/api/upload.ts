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

const MAX_SEND_BUFFER_BYTES = 1_000_000;
const MIN_UPLINK_BYTES_PER_MS = 10;

/**
 * Progress counts the bytes written to the socket's send buffer, which can hold a whole photo. No
 * event fires while the buffer drains, so the timeout includes that time.
 */
function getIdleTimeoutMs(writtenByteCount: number): number {
  const bufferedByteCount = Math.min(writtenByteCount, MAX_SEND_BUFFER_BYTES);
  return REQUEST_TIMEOUT_MS + bufferedByteCount / MIN_UPLINK_BYTES_PER_MS;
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
  const startTimer = (writtenByteCount: number): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), getIdleTimeoutMs(writtenByteCount));
  let timer = startTimer(0);
  try {
    const response = await client.instance.post<UploadResponses[Path]>(getApiUrl(path), formData, {
      headers: getAuthorizationHeaders(),
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: (event) => {
        clearTimeout(timer);
        timer = startTimer(event.loaded);
        onProgress(Math.min(event.progress ?? 0, 1));
      },
    });
    return response.data;
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new AxiosError(`Upload to ${path} exceeded its idle timeout`, AxiosError.ECONNABORTED);
  } finally {
    clearTimeout(timer);
  }
}
