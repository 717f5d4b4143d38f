import { CanceledError, type AxiosProgressEvent } from 'axios';
import { classifyFailure } from './failure';
import { client } from './generated/client.gen';
import { postFormData } from './upload';

/** The send buffer takes all bytes at once. Resolves to the response's data or to the failure. */
async function simulateUpload({
  byteCount,
  durationMs,
}: {
  byteCount: number;
  durationMs: number;
}) {
  jest.spyOn(client.instance, 'post').mockImplementation((_url, _data, config) => {
    config?.onUploadProgress?.({ loaded: byteCount, progress: 1 } as AxiosProgressEvent);
    return new Promise((resolve, reject) => {
      setTimeout(() => resolve({ data: 'saved' }), durationMs);
      config?.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    });
  });
  const result = postFormData('/photos', new FormData(), jest.fn()).catch(classifyFailure);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => jest.useFakeTimers());

test('waits while a photo drains from the send buffer', async () => {
  expect(await simulateUpload({ byteCount: 500_000, durationMs: 40_000 })).toBe('saved');
});

test('times out a small upload after 15 seconds', async () => {
  expect(await simulateUpload({ byteCount: 1_000, durationMs: 16_000 })).toEqual({
    kind: 'timeout',
  });
});

test('times out a stalled large upload within two minutes', async () => {
  expect(await simulateUpload({ byteCount: 10_000_000, durationMs: 120_000 })).toEqual({
    kind: 'timeout',
  });
});
