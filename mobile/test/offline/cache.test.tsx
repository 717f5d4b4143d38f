import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { deletePhoto, deleteProperty, removeMember, signOut } from '../../src/api/generated';
import { submitSignOut } from '../support/auth';
import {
  findDay,
  getNextMonthDate,
  getNextMonthRange,
  openNextMonth,
  pressDay,
  selectNextMonthRange,
  swipeToMonth,
} from '../support/calendar';
import { reopenApp } from '../support/device';
import { addMember, createOwnerWithProperty, createTestStay } from '../support/factories';
import type { FakeGateways } from '../support/fakeGateways';
import { createTestHouse } from '../support/houseInfo';
import { pressButton } from '../support/interactions';
import { findMembership } from '../support/members';
import { listRequests, pauseRequests, setNetworkState } from '../support/network';
import { listAccountKeys, readAccountStorage, renderCachedApp } from '../support/offline';
import { renderApp, restartApp } from '../support/renderApp';

async function restartOffline(gateways: FakeGateways) {
  setNetworkState('offline');
  await restartApp(gateways);
  await pressButton(/Solbakken/);
}

/** Starts the app with a property's data, two photos and a checklist on the device. */
async function renderCachedHouse() {
  const house = await createTestHouse({}, 2);
  const gateways = await renderCachedApp(house.owner);
  await waitFor(() => expect(gateways.photoCache.storedKeys).toHaveLength(4));
  const checklistKey = `account/${house.owner.id}/property/${house.property.id}/checklist/checkOutNotes`;
  await AsyncStorage.setItem(checklistKey, '["Lock up"]');
  return { ...house, gateways };
}

describe('cold start', () => {
  test('acceptance check 11: shows the stays and the banner, and disables Book, after a restart', async () => {
    const { owner, property } = await createOwnerWithProperty();
    await createTestStay(owner, property, getNextMonthRange(5, 8));
    await restartOffline(await renderCachedApp(owner));

    await swipeToMonth(getNextMonthDate(1));
    await pressDay(getNextMonthDate(20));

    expect(await findDay(getNextMonthDate(6), 'booked, Ingrid Berg')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline · last updated \w+ at \d\d:\d\d$/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Book' })).toBeDisabled();
  });

  test.each([
    ['House info', 'No shoes inside.'],
    ['Members', 'Ole Dahl'],
    [/Your stay/, 'We bring firewood.'],
  ])('shows %s offline although it was never opened', async (buttonName, expectedText) => {
    const { owner, property } = await createTestHouse({ houseRules: 'No shoes inside.' });
    await addMember(owner, property, 'viewer');
    await createTestStay(owner, property, { note: 'We bring firewood.' });
    await restartOffline(await renderCachedApp(owner));

    await pressButton(buttonName);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the cached data while no request is answered', async () => {
    const { owner, property } = await createOwnerWithProperty();
    await createTestStay(owner, property);
    const gateways = await renderCachedApp(owner);
    pauseRequests();

    await restartApp(gateways);
    await pressButton(/Solbakken/);

    expect(await screen.findByText('Your stay')).toBeOnTheScreen();
  });

  test('replaces the cached data when online', async () => {
    const { owner, updateOnServer } = await createTestHouse();
    const gateways = await renderCachedApp(owner);
    await updateOnServer({ checkInNotes: 'The key is in the shed.' });

    await restartApp(gateways);

    await waitFor(async () => expect(await readAccountStorage()).toContain('in the shed'));
  });
});

describe('photos', () => {
  test('downloads the data, then the thumbnails, then the full photos', async () => {
    await renderCachedHouse();

    const resourceNames = listRequests().map((request) => request.split('/').at(-1));
    expect(resourceNames.slice(-2)).toEqual(['thumbnail', 'file']);
  });

  test('deletes a photo that was deleted on another device', async () => {
    const { owner, photoIds, gateways } = await renderCachedHouse();
    await deletePhoto({ client: owner.client, path: { id: photoIds[1]! } });

    reopenApp();

    const retainedKey = expect.stringContaining(photoIds[0]!);
    await waitFor(() => expect(gateways.photoCache.storedKeys).toEqual([retainedKey, retainedKey]));
  });
});

describe('end of a session', () => {
  async function expectNoAccountData({ photoCache }: FakeGateways) {
    await screen.findByRole('button', { name: 'Sign in' });
    await waitFor(async () => expect(await listAccountKeys()).toEqual([]));
    expect(photoCache.storedKeys).toEqual([]);
  }

  test('sign-out deletes the cache, checklists and photos', async () => {
    const { gateways } = await renderCachedHouse();
    await submitSignOut(gateways);
    await expectNoAccountData(gateways);
  });

  test('a 401 deletes the cache, checklists and photos', async () => {
    const { owner, gateways } = await renderCachedHouse();
    await signOut({ client: owner.client });
    reopenApp();
    await expectNoAccountData(gateways);
  });

  test('account deletion deletes the cache, checklists and photos', async () => {
    const { gateways } = await renderCachedHouse();
    await pressButton('Settings');
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await gateways.dialog.pressConfirm();
    await expectNoAccountData(gateways);
  });
});

describe('loss of a property', () => {
  test('deletes its cache, checklists and photos', async () => {
    const { owner, property, gateways } = await renderCachedHouse();
    const query = { confirmName: property.name };
    await deleteProperty({ client: owner.client, path: { id: property.id }, query });

    reopenApp();

    await waitFor(async () => expect(await readAccountStorage()).not.toContain(property.id));
    expect(gateways.photoCache.storedKeys).toEqual([]);
  });

  test('returns to the list with a message when an opened screen gets a 404', async () => {
    const { owner, property } = await createOwnerWithProperty();
    const viewer = await addMember(owner, property, 'viewer');
    const membership = await findMembership(owner, property, viewer);
    await renderApp({ user: viewer });
    await pressButton(/Solbakken/);
    await screen.findByText('New bookings will show up here.');
    await removeMember({ client: owner.client, path: { id: membership!.id } });

    await pressButton('House info');

    expect(
      await screen.findByText('You no longer have access to that property.'),
    ).toBeOnTheScreen();
    expect(await screen.findByText('Your properties')).toBeOnTheScreen();
  });

  test('returns to the list when a write gets a 404', async () => {
    const { owner, property } = await createOwnerWithProperty();
    await openNextMonth(owner);
    await selectNextMonthRange(10, 14);
    const query = { confirmName: property.name };
    await deleteProperty({ client: owner.client, path: { id: property.id }, query });

    await pressButton('Block');

    expect(await screen.findByText('Your properties')).toBeOnTheScreen();
  });
});
