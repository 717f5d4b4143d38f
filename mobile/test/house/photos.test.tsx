import { screen } from '@testing-library/react-native';
import { updatePhoto } from '../../src/api/generated';
import { createTestHouse } from '../support/houseInfo';
import { fillField, pressButton, swipeToPage } from '../support/interactions';
import { pauseRequests, resumeRequests, setNetworkState } from '../support/network';
import { stubPickedImages } from '../support/pickers';
import { renderApp } from '../support/renderApp';
import { openHouseInfo, renderHouseInfo } from '../support/renderHouseInfo';

async function renderPhotoEditor(photoCount = 0) {
  const house = await renderHouseInfo({}, photoCount);
  await pressButton('Edit photos');
  await screen.findByText('Add photos');
  const fetchPhotoIds = async () => (await house.fetchProperty()).photos.map(({ id }) => id);
  return { ...house, fetchPhotoIds };
}

async function addPhotos(imageCount: number) {
  stubPickedImages(imageCount);
  await pressButton('Add photos');
}

async function failUpload(networkState: 'timeout' | 'responseTimeout') {
  setNetworkState(networkState);
  await addPhotos(1);
  await screen.findByText(/taking too long/);
  setNetworkState('online');
}

describe('upload', () => {
  test('stores several picked photos', async () => {
    const { fetchPhotoIds } = await renderPhotoEditor();
    await addPhotos(3);
    await screen.findByText('3 photos added');
    expect(await fetchPhotoIds()).toHaveLength(3);
  });

  test('shows a progress bar for each unfinished upload', async () => {
    await renderPhotoEditor();
    pauseRequests();

    await addPhotos(2);
    expect(await screen.findAllByRole('progressbar', { name: /upload/i })).toHaveLength(2);

    resumeRequests();
    await screen.findByText('2 photos added');
    expect(screen.queryByRole('progressbar', { name: /upload/i })).not.toBeOnTheScreen();
  });

  test.each(['timeout', 'responseTimeout'] as const)(
    'stores the photo once on a retry after %s',
    async (networkState) => {
      const { fetchPhotoIds } = await renderPhotoEditor();
      await failUpload(networkState);
      await pressButton('Try again');
      await screen.findByText('Photo added');
      expect(await fetchPhotoIds()).toHaveLength(1);
    },
  );

  test('asks before leaving an unfinished upload', async () => {
    const { gateways } = await renderPhotoEditor();
    await failUpload('timeout');
    await pressButton('Back');
    expect((await gateways.dialog.findDialog()).title).toBe('1 photo is not uploaded yet');
  });

  test.each([
    [11 * 1024 * 1024, 'A photo can be at most 10 MB.'],
    [100, 'That file is not a photo that Kabino can read.'],
  ])('explains a rejected file of %d bytes and stores the next', async (byteCount, message) => {
    const { gateways } = await renderPhotoEditor();
    jest.spyOn(gateways.upload, 'appendFile').mockImplementationOnce(async (formData) => {
      formData.append('file', new File([new Uint8Array(byteCount)], 'photo.jpg'));
    });
    await addPhotos(2);
    await screen.findByText('Photo added');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('offers no retry for an image that the device cannot decode', async () => {
    await renderPhotoEditor();
    jest.requireMock('expo-image-manipulator').ImageManipulator.manipulate.mockReturnValueOnce({
      renderAsync: () => Promise.reject(new Error('Unsupported image format')),
      release: () => {},
    });
    await addPhotos(1);
    await screen.findByText('That file is not a photo that Kabino can read.');
    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
  });

  test('explains the limit for the 21st photo', async () => {
    await renderPhotoEditor(19);
    await addPhotos(2);
    await screen.findByText('Photo added');
    expect(
      screen.getByRole('alert', { name: 'A property can have at most 20 photos.' }),
    ).toBeOnTheScreen();
  });

  test('links to the system settings when the permission is denied', async () => {
    const { gateways } = await renderPhotoEditor();
    const imagePicker = jest.requireMock('expo-image-picker');
    imagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Permission denied'));
    jest
      .spyOn(imagePicker, 'getMediaLibraryPermissionsAsync')
      .mockResolvedValueOnce({ status: 'denied' });
    await pressButton('Add photos');
    await screen.findByText(/not allowed to open your photos/);
    await pressButton('Open settings');
    expect(gateways.systemSettings.openSettings).toHaveBeenCalled();
  });
});

describe('editing', () => {
  test('saves a caption', async () => {
    await renderPhotoEditor(1);
    await pressButton('Photo 1: Add a caption');
    await fillField('Caption', 'The view');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Photo 1: The view' })).toBeOnTheScreen();
  });

  test.each([
    ['Move photo 1 down', [1, 0, 2]],
    ['Move photo 3 up', [0, 2, 1]],
    ['Make photo 3 the cover', [2, 0, 1]],
  ])('reorders with "%s"', async (buttonName, expectedIndexes) => {
    const { photoIds, fetchPhotoIds } = await renderPhotoEditor(3);
    await pressButton(buttonName);
    await screen.findByText(/Moved to position 2|now the cover/);
    expect(await fetchPhotoIds()).toEqual(expectedIndexes.map((index) => photoIds[index]));
  });

  test('deletes a photo after confirmation', async () => {
    const { gateways, photoIds, fetchPhotoIds } = await renderPhotoEditor(2);
    await pressButton('Delete photo 1');
    await gateways.dialog.pressConfirm();
    await screen.findByText('Photo deleted');
    expect(await fetchPhotoIds()).toEqual(photoIds.slice(1));
  });
});

describe('viewing', () => {
  test('counts the photos of the hero as they are swiped', async () => {
    await renderHouseInfo({}, 3);
    await swipeToPage('photo-pager', 2, 3);
    expect(await screen.findByText('3 / 3')).toBeOnTheScreen();
  });

  test('shows the caption of the next photo in the viewer', async () => {
    const { owner, photoIds } = await createTestHouse({}, 3);
    await updatePhoto({
      client: owner.client,
      path: { id: photoIds[1]! },
      body: { caption: 'The lake' },
    });
    await renderApp({ user: owner });
    await openHouseInfo();
    await pressButton('Photo 1 of 3');
    await pressButton('Next photo');
    expect(await screen.findByText('The lake')).toBeOnTheScreen();
  });

  test('has no paging buttons in the viewer of a single photo', async () => {
    await renderHouseInfo({}, 1);
    await pressButton('Photo 1 of 1');
    await screen.findByRole('button', { name: 'Close' });
    expect(screen.queryByRole('button', { name: 'Next photo' })).not.toBeOnTheScreen();
  });
});
