import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Photo } from '../api/generated';
import { createQueryClient } from '../api/queryClient';
import type { PhotoSource } from '../gateways/PhotoCache';
import { prefetchPhotos } from './photoSync';

const photos = ['a', 'b', 'c'].map(
  (id) => ({ id, url: '/file', thumbnailUrl: '/thumbnail' }) as Photo,
);

function startPrefetch(downloadPhoto = async () => 'file:///photo.jpg') {
  const requestedKeys: string[] = [];
  const loadPhoto = ({ key }: PhotoSource) => {
    requestedKeys.push(key.replace('.jpg', ''));
    return downloadPhoto();
  };
  const cancelPrefetch = prefetchPhotos(
    createQueryClient(),
    { loadPhoto, retainPhotos: jest.fn() },
    photos,
  );
  return { requestedKeys, cancelPrefetch };
}

test('downloads every thumbnail before the first full photo', async () => {
  const { requestedKeys } = startPrefetch();
  await flushPromises();
  expect(requestedKeys).toEqual([
    'a-thumbnail',
    'b-thumbnail',
    'c-thumbnail',
    'a-full',
    'b-full',
    'c-full',
  ]);
});

test('runs two downloads at a time', async () => {
  const { requestedKeys } = startPrefetch(() => new Promise(() => {}));
  await flushPromises();
  expect(requestedKeys).toHaveLength(2);
});

test('continues after a failed download', async () => {
  const { requestedKeys } = startPrefetch(() => Promise.reject(new Error('UnableToDownload')));
  await flushPromises();
  expect(requestedKeys).toHaveLength(6);
});

test('starts no download after it is cancelled', async () => {
  const { requestedKeys, cancelPrefetch } = startPrefetch();
  cancelPrefetch();
  await flushPromises();
  expect(requestedKeys).toHaveLength(2);
});
