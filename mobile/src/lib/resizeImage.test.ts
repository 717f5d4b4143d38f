import { ImageManipulator } from 'expo-image-manipulator';
import { resizeImage } from './resizeImage';

async function getResizeCalls(width: number, height: number) {
  await resizeImage({ uri: 'file:///photo.heic', width, height });
  return jest.mocked(ImageManipulator.manipulate).mock.results.at(-1)?.value.resize.mock.calls;
}

test('limits the width of a landscape image', async () => {
  expect(await getResizeCalls(4032, 3024)).toEqual([[{ width: 2048 }]]);
});

test('limits the height of a portrait image', async () => {
  expect(await getResizeCalls(3024, 4032)).toEqual([[{ height: 2048 }]]);
});

test('does not enlarge a small image', async () => {
  expect(await getResizeCalls(800, 600)).toEqual([]);
});
