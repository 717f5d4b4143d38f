import NetInfo from '@react-native-community/netinfo';
import { screen, waitFor } from '@testing-library/react-native';
import {
  findDay,
  getNextMonthDate,
  getNextMonthRange,
  listSavedStays,
  openNextMonth,
  pressDay,
  selectNextMonthRange,
  swipeToMonth,
} from '../support/calendar';
import { reopenApp } from '../support/device';
import { createOwnerWithProperty, createTestStay } from '../support/factories';
import { fillField, pressButton } from '../support/interactions';
import { listRequests, setNetworkState } from '../support/network';
import { renderCachedApp } from '../support/offline';
import { renderApp, restartApp } from '../support/renderApp';

async function renderBookingForm() {
  const { owner, property } = await createOwnerWithProperty();
  await openNextMonth(owner);
  await selectNextMonthRange(7, 9);
  await pressButton('Book');
  await fillField('Note', 'We bring firewood.');
  return { owner, property };
}

function countProbes() {
  return listRequests().filter((request) => request === 'GET /health').length;
}

test('acceptance check 11: shows the stays and the banner, and disables Book, in airplane mode', async () => {
  const { owner, property } = await createOwnerWithProperty();
  await createTestStay(owner, property, getNextMonthRange(5, 8));
  await renderCachedApp(owner);

  setNetworkState('offline');
  await pressButton(/Solbakken/);
  await swipeToMonth(getNextMonthDate(1));
  await pressDay(getNextMonthDate(20));

  expect(await findDay(getNextMonthDate(6), 'booked, Ingrid Berg')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Book' })).toBeDisabled();
});

test('shows the banner while the server is unreachable, and clears it by itself', async () => {
  const { owner } = await createOwnerWithProperty();
  await renderCachedApp(owner);
  setNetworkState('unreachable');
  await pressButton(/Solbakken/);
  await screen.findByText('Offline');

  setNetworkState('online');

  await waitFor(() => expect(screen.queryByText('Offline')).not.toBeOnTheScreen());
});

test('stays signed in when the server is unreachable at start', async () => {
  const { owner } = await createOwnerWithProperty();
  const gateways = await renderCachedApp(owner);
  setNetworkState('unreachable');

  await restartApp(gateways);

  await screen.findByText('Offline');
  expect(screen.getByText('Solbakken')).toBeOnTheScreen();
});

test('probes the server on return to the foreground', async () => {
  await renderCachedApp((await createOwnerWithProperty()).owner);
  const probeCount = countProbes();

  reopenApp();

  await waitFor(() => expect(countProbes()).toBe(probeCount + 1));
});

test('offers Try again, without the banner, after a timeout while the server answers the probe', async () => {
  await renderBookingForm();
  const probeCount = countProbes();
  setNetworkState('slow');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(countProbes()).toBe(probeCount + 1);
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

test('saves the input of a form that stayed open while offline', async () => {
  const { owner, property } = await renderBookingForm();
  setNetworkState('offline');
  await screen.findByRole('button', { name: 'Save', disabled: true });

  setNetworkState('online');
  await pressButton('Save');

  await screen.findByText('Booking saved');
  expect(await listSavedStays(owner, property)).toMatchObject([{ note: 'We bring firewood.' }]);
});

test.each(['offline', 'unreachable'] as const)(
  'Sign-in recovers from network state %s',
  async (networkState) => {
    setNetworkState(networkState);
    await renderApp();
    await screen.findByText('Offline');

    setNetworkState('online');

    expect(await screen.findByText('Continue with Apple')).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  },
);

test("disables NetInfo's third-party reachability request", async () => {
  await renderApp();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});
