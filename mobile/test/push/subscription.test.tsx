import { screen, waitFor } from '@testing-library/react-native';
import { getAccount, type Property } from '../../src/api/generated';
import { client } from '../../src/api/generated/client.gen';
import { submitSignIn, submitSignOut } from '../support/auth';
import { setAppState } from '../support/device';
import {
  addMember,
  createOwnerWithProperty,
  createTestProperty,
  createTestStay,
  fetchTestProperty,
  type TestUser,
} from '../support/factories';
import { pressButton, setSwitch } from '../support/interactions';
import { setNetworkState } from '../support/network';
import { renderCachedApp } from '../support/offline';
import {
  createSubscriber,
  findPushPayload,
  renderRegisteredApp,
  renderWithPermission,
} from '../support/push';
import { renderApp, restartApp } from '../support/renderApp';

const OFFER_TITLE = 'Know when plans change';

/** Testing Library's role query and `toBeChecked` do not recognize Android's native switch. */
function getSwitchValue(label: string) {
  const { props } = screen.getByLabelText(label);
  return props.on ?? props.value;
}

async function fetchPushEnabled(user: TestUser, property: Property) {
  return (await fetchTestProperty(user, property)).pushEnabled;
}

describe('Settings', () => {
  test('turns notifications on for one property only', async () => {
    const { owner, property } = await createOwnerWithProperty();
    const otherProperty = await createTestProperty(owner, { name: 'Fjellro' });
    await renderApp({ user: owner });
    await pressButton('Settings');

    await setSwitch('Solbakken', true);

    await screen.findByText('Notifications are on for Solbakken');
    expect(await fetchPushEnabled(owner, property)).toBe(true);
    expect(await fetchPushEnabled(owner, otherProperty)).toBe(false);
  });

  test('turns notifications off', async () => {
    const { subscriber, property } = await createSubscriber();
    await renderRegisteredApp(subscriber);
    await pressButton('Settings');

    await setSwitch('Solbakken', false);

    await screen.findByText('Notifications are off for Solbakken');
    expect(await fetchPushEnabled(subscriber, property)).toBe(false);
  });

  test('reverts the switch when the save fails', async () => {
    await renderCachedApp((await createOwnerWithProperty()).owner);
    await pressButton('Settings');
    setNetworkState('timeout');

    await setSwitch('Solbakken', true);

    await screen.findByText(/This is taking too long/);
    expect(getSwitchValue('Solbakken')).toBe(false);
  });

  test('links to the system settings after the permission is denied', async () => {
    const { push, systemSettings } = await renderCachedApp((await createOwnerWithProperty()).owner);
    push.promptResult = 'denied';
    await pressButton('Settings');
    await setSwitch('Solbakken', true);

    await pressButton(/Allow in system settings/);

    expect(systemSettings.openSettings).toHaveBeenCalled();
  });

  test('registers on return from granting the permission in the system settings', async () => {
    const { push } = await renderWithPermission((await createSubscriber()).subscriber, 'denied');
    await pressButton('Settings');
    await screen.findByText('Allow in system settings');

    setAppState('background');
    push.permission = 'granted';
    setAppState('active');

    await waitFor(() => expect(push.registrations).toEqual([push.deviceToken]));
    expect(screen.queryByText('Allow in system settings')).not.toBeOnTheScreen();
  });

  test('asks for the permission on a new phone of an account with push enabled', async () => {
    const { push } = await renderApp({ user: (await createSubscriber()).subscriber });
    await pressButton('Settings');

    await pressButton(/Allow on this phone/);

    await waitFor(() => expect(push.registrations).toEqual([push.deviceToken]));
  });
});

describe('a server without push', () => {
  let interceptorId: number;
  beforeEach(() => {
    interceptorId = client.instance.interceptors.response.use((response) => {
      if (response.config.url?.endsWith('/capabilities')) response.data.pushAvailable = false;
      return response;
    });
  });
  afterEach(() => client.instance.interceptors.response.eject(interceptorId));

  test.each([
    ['Notifications', 'Settings', 'Sign out'],
    [OFFER_TITLE, /Solbakken/, /Tap the day you arrive/],
  ])('hides "%s"', async (hiddenText, buttonName, screenText) => {
    await renderCachedApp((await createOwnerWithProperty()).owner);

    await pressButton(buttonName);

    await screen.findByText(screenText);
    expect(screen.queryByText(hiddenText)).not.toBeOnTheScreen();
  });
});

describe('the offer on the calendar', () => {
  test('delivers notifications once it is accepted', async () => {
    const { owner, property } = await createOwnerWithProperty();
    const { push } = await renderApp({ user: await addMember(owner, property, 'viewer') });
    await pressButton(/Solbakken/);

    await pressButton('Notify me');
    await screen.findByText('Notifications are on for Solbakken');
    await waitFor(() => expect(push.registrations).toHaveLength(1));
    const stay = await createTestStay(owner, property);

    expect(await findPushPayload(push.deviceToken.token)).toMatchObject({ stayId: stay.id });
    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const gateways = await renderCachedApp((await createOwnerWithProperty()).owner);
    await pressButton(/Solbakken/);
    await pressButton('No thanks');

    await restartApp(gateways);
    await pressButton(/Solbakken/);

    await screen.findByText(/Tap the day you arrive/);
    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });
});

describe('the device token', () => {
  test('is registered again when the system replaces it', async () => {
    const { push } = await renderRegisteredApp((await createSubscriber()).subscriber);

    push.emitTokenChange();

    await waitFor(() => expect(push.registrations.at(-1)).toEqual(push.deviceToken));
  });

  test('is registered on reconnection when it changed offline', async () => {
    const { push } = await renderRegisteredApp((await createSubscriber()).subscriber);
    setNetworkState('unreachable');
    push.emitTokenChange();
    await screen.findByText('Offline');

    setNetworkState('online');

    await waitFor(() => expect(push.registrations.at(-1)).toEqual(push.deviceToken));
  });

  test('is unregistered at sign-out', async () => {
    const gateways = await renderRegisteredApp((await createSubscriber()).subscriber);

    await submitSignOut(gateways);

    expect(gateways.push.unregisteredTokens).toEqual([gateways.push.deviceToken.token]);
  });

  test('moves to the account that signs in next', async () => {
    const gateways = await renderRegisteredApp((await createSubscriber()).subscriber);
    const { owner, property, subscriber } = await createSubscriber();
    await submitSignOut(gateways);

    await submitSignIn(subscriber);
    await waitFor(() => expect(gateways.push.registrations).toHaveLength(2));
    const stay = await createTestStay(owner, property);

    expect(await findPushPayload(gateways.push.deviceToken.token)).toMatchObject({
      stayId: stay.id,
    });
  });

  test.each(['offline', 'unreachable'] as const)(
    'loses its session on reconnection after a sign-out in network state %s and a restart',
    async (networkState) => {
      const { subscriber } = await createSubscriber();
      const gateways = await renderRegisteredApp(subscriber);
      setNetworkState(networkState);
      await submitSignOut(gateways);
      await restartApp(gateways);
      await screen.findByText('Offline');

      setNetworkState('online');

      await waitFor(() => expect(getAccount({ client: subscriber.client })).rejects.toThrow('401'));
      await waitFor(() => expect(gateways.revocationStorage.token).toBeNull());
    },
  );
});
