import { File } from 'expo-file-system';
import { fileSystemPhotoCache } from './fileSystemPhotoCache';

const mockFileUris = new Set<string>();

jest.mock('expo-file-system', () => {
  class MockEntry {
    static downloadFileAsync = jest.fn();
    name: string;
    uri: string;

    constructor(parent: { uri: string }, name: string) {
      this.name = name;
      this.uri = `${parent.uri}/${name}`;
    }
    get exists() {
      return mockFileUris.has(this.uri);
    }
    create() {}
    delete() {
      mockFileUris.delete(this.uri);
    }
    moveSync(destination: MockEntry) {
      this.delete();
      this.uri = destination.uri;
      mockFileUris.add(this.uri);
    }
    list() {
      const childUris = [...mockFileUris].filter((uri) => uri.startsWith(this.uri));
      return childUris.map((uri) => new MockEntry(this, uri.slice(this.uri.length + 1)));
    }
  }
  const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };
  return { Directory: MockEntry, File: MockEntry, Paths };
});

const PHOTO_URI = 'file:///documents/photos/1-full.jpg';
const source = {
  key: '1-full.jpg',
  url: 'https://kabino.example/photos/1/file',
  headers: { Authorization: 'Bearer token' },
};
const downloadFile = jest.mocked(File.downloadFileAsync);

/** As on Android, the partial file exists from the start. */
function stubDownload(durationMs: number) {
  downloadFile.mockImplementation((_url, destination, options) => {
    mockFileUris.add(destination.uri);
    return new Promise((resolve, reject) => {
      setTimeout(() => resolve(destination as File), durationMs);
      options?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  });
}

/** Resolves to the URI or to the error. */
function startLoad() {
  return fileSystemPhotoCache.loadPhoto(source).catch((error) => error);
}

async function loadPhoto() {
  const result = startLoad();
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockFileUris.clear();
  downloadFile.mockClear();
  stubDownload(1_000);
});

test('downloads a photo into the documents directory', async () => {
  expect(await loadPhoto()).toBe(PHOTO_URI);
  expect([...mockFileUris]).toEqual([PHOTO_URI]);
});

test('sends the Authorization header', async () => {
  await loadPhoto();
  expect(downloadFile.mock.lastCall).toMatchObject([source.url, {}, { headers: source.headers }]);
});

test('returns a stored photo without a download', async () => {
  mockFileUris.add(PHOTO_URI);
  expect(await loadPhoto()).toBe(PHOTO_URI);
  expect(downloadFile).not.toHaveBeenCalled();
});

test('shares one download between concurrent loads', async () => {
  await Promise.all([startLoad(), loadPhoto()]);
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('aborts an idle download and deletes its partial file', async () => {
  stubDownload(40_000);
  expect(await loadPhoto()).toEqual(new Error('Aborted'));
  expect([...mockFileUris]).toEqual([]);
});

test('finishes a slow download that reports progress', async () => {
  stubDownload(40_000);
  const result = startLoad();
  await jest.advanceTimersByTimeAsync(20_000);
  downloadFile.mock.lastCall?.[2]?.onProgress?.({ bytesWritten: 1, totalBytes: 2 });
  await jest.runAllTimersAsync();
  expect(await result).toBe(PHOTO_URI);
});

test('downloads again after a failure', async () => {
  downloadFile.mockRejectedValueOnce(new Error('UnableToDownload'));
  await loadPhoto();
  expect(await loadPhoto()).toBe(PHOTO_URI);
});

test('deletes the photos that are not retained', async () => {
  mockFileUris.add(PHOTO_URI).add('file:///documents/photos/2-full.jpg');
  await fileSystemPhotoCache.retainPhotos([source.key]);
  expect([...mockFileUris]).toEqual([PHOTO_URI]);
});

test('aborts the download of a photo that is not retained', async () => {
  void startLoad();
  await fileSystemPhotoCache.retainPhotos([]);
  await jest.runAllTimersAsync();
  expect([...mockFileUris]).toEqual([]);
});

test('discards a download that finishes despite the abort', async () => {
  downloadFile.mockImplementation(async (_url, destination) => {
    mockFileUris.add(destination.uri);
    return destination as File;
  });
  await Promise.all([startLoad(), fileSystemPhotoCache.retainPhotos([])]);
  expect([...mockFileUris]).toEqual([]);
});
