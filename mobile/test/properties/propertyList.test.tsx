import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { RefreshControl } from 'react-native';
import { listProperties } from '../../src/api/generated';
import { submitSignIn } from '../support/auth';
import { getDateFromToday } from '../support/dates';
import { openDeepLink, setAppState, setLaunchUrl } from '../support/device';
import { getServerUrl } from '../support/devServer';
import {
  addMember,
  createOwnerWithProperty,
  createTestInvite,
  createTestStay,
  createTestUser,
  createUniqueEmail,
} from '../support/factories';
import { createFakeGateways } from '../support/fakeGateways';
import { fillField, pressButton } from '../support/interactions';
import { setNetworkState } from '../support/network';
import { readInviteToken } from '../support/outbox';
import { renderApp } from '../support/renderApp';

const JOINED_BANNER = 'You joined Fjellro as a viewer';

async function inviteToNewProperty(email = createUniqueEmail()) {
  const { owner, property } = await createOwnerWithProperty({ name: 'Fjellro' });
  await createTestInvite(owner, property, email);
  const token = await readInviteToken(email);
  return { token, link: `app.kabino://invite/${token}` };
}

async function renderEmptyList() {
  const user = await createTestUser();
  await renderApp({ user });
  await screen.findByText('Add your first property');
  return user;
}

describe('property card', () => {
  test("shows the name and the user's role", async () => {
    const { owner, property } = await createOwnerWithProperty();
    await renderApp({ user: await addMember(owner, property, 'maintainer') });
    expect(await screen.findByRole('button', { name: /Solbakken/ })).toHaveTextContent(
      /Maintainer/,
    );
  });

  test('says that a property without stays is free', async () => {
    const { owner } = await createOwnerWithProperty();
    await renderApp({ user: owner });
    expect(await screen.findByText('Free tonight')).toBeOnTheScreen();
  });

  test("shows the user's next stay", async () => {
    const { owner, property } = await createOwnerWithProperty();
    await createTestStay(owner, property);
    await renderApp({ user: owner });
    expect(await screen.findByText(/^Your next stay: \d.* – \d/)).toBeOnTheScreen();
  });

  test('names the guest who is there', async () => {
    const { owner, property } = await createOwnerWithProperty();
    await createTestStay(owner, property, { startDate: getDateFromToday(0) });
    await renderApp({ user: await addMember(owner, property, 'viewer') });
    expect(await screen.findByText(/^Ingrid Berg is there until \d/)).toBeOnTheScreen();
  });
});

describe('pull to refresh', () => {
  test('ends although the system never supplies a push token', async () => {
    const gateways = createFakeGateways();
    gateways.push.permission = 'granted';
    const getDeviceToken = jest
      .spyOn(gateways.push, 'getDeviceToken')
      .mockReturnValue(new Promise(() => {}));
    await renderApp({ user: await createTestUser(), gateways });
    await waitFor(() => expect(getDeviceToken).toHaveBeenCalled());
    const refreshControl = screen.UNSAFE_getByType(RefreshControl);
    fireEvent(refreshControl, 'refresh');

    expect(refreshControl.props.refreshing).toBe(true);
    await waitFor(() => expect(refreshControl.props.refreshing).toBe(false));
  });
});

describe("invite to the user's address", () => {
  test('is accepted at sign-in', async () => {
    const user = await createTestUser();
    await inviteToNewProperty(user.email);
    await renderApp();

    await submitSignIn(user);

    expect(await screen.findByText(JOINED_BANNER)).toBeOnTheScreen();
  });

  test('is accepted when the app starts', async () => {
    const user = await createTestUser();
    await inviteToNewProperty(user.email);
    await renderApp({ user });
    expect(await screen.findByText(JOINED_BANNER)).toBeOnTheScreen();
  });

  test('is accepted when the app returns to the foreground', async () => {
    const user = await renderEmptyList();
    setAppState('background');
    await inviteToNewProperty(user.email);
    setAppState('active');
    expect(await screen.findByText(JOINED_BANNER)).toBeOnTheScreen();
  });

  test('is accepted on pull to refresh', async () => {
    const user = await renderEmptyList();
    await inviteToNewProperty(user.email);
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    expect(await screen.findByText(JOINED_BANNER)).toBeOnTheScreen();
  });

  test('has a banner whose dismissal reaches the server', async () => {
    const user = await createTestUser();
    await inviteToNewProperty(user.email);
    await renderApp({ user });
    await pressButton('Dismiss');
    await waitFor(async () => {
      expect((await listProperties({ client: user.client })).data).toMatchObject([{ notices: [] }]);
    });
    expect(screen.queryByText(JOINED_BANNER)).not.toBeOnTheScreen();
  });
});

describe('"I have an invite"', () => {
  test('joins with a token', async () => {
    const { token } = await inviteToNewProperty();
    const { owner } = await createOwnerWithProperty();
    await renderApp({ user: owner });
    await pressButton('Add or join');
    await pressButton(/I have an invite/);
    await fillField('Invite code or link', ` ${token}\n`);
    await pressButton('Join');
    expect(await screen.findByText(JOINED_BANNER)).toBeOnTheScreen();
  });

  test('joins with a link from the clipboard', async () => {
    const { token } = await inviteToNewProperty();
    jest.mocked(getStringAsync).mockResolvedValueOnce(`${getServerUrl()}/invite/${token}`);
    await renderEmptyList();
    await pressButton('I have an invite');
    await pressButton('Paste');
    await screen.findByDisplayValue(/\/invite\//);
    await pressButton('Join');
    expect(await screen.findByText(JOINED_BANNER)).toBeOnTheScreen();
  });

  test('reports an unknown token and keeps the input', async () => {
    await renderEmptyList();
    await pressButton('I have an invite');
    await fillField('Invite code or link', 'unknown');
    await pressButton('Join');
    await screen.findByText(/This invite has expired/);
    expect(screen.getByLabelText('Invite code or link')).toHaveDisplayValue('unknown');
  });
});

describe('invite link', () => {
  test('joins when it starts the app', async () => {
    setLaunchUrl((await inviteToNewProperty()).link);
    await renderApp({ user: await createTestUser() });
    expect(await screen.findByText(JOINED_BANNER)).toBeOnTheScreen();
  });

  test('joins and returns to the list from another screen', async () => {
    const { link } = await inviteToNewProperty();
    await renderEmptyList();
    await pressButton('Settings');
    openDeepLink(link);
    expect(await screen.findByText(JOINED_BANNER)).toBeOnTheScreen();
  });

  test('is announced on Sign-in and held until after it', async () => {
    const user = await createTestUser();
    setLaunchUrl((await inviteToNewProperty()).link);
    await renderApp();
    await screen.findByText(/You have an invite/);
    await submitSignIn(user);
    expect(await screen.findByText(JOINED_BANNER)).toBeOnTheScreen();
  });

  test('succeeds when sign-up has already accepted the invite', async () => {
    const email = createUniqueEmail();
    setLaunchUrl((await inviteToNewProperty(email)).link);
    await renderApp({ user: await createTestUser({ email }) });
    expect(await screen.findByText('You’re in')).toBeOnTheScreen();
  });

  test('joins on retry after a timeout', async () => {
    const { link } = await inviteToNewProperty();
    await renderEmptyList();
    setNetworkState('responseTimeout');
    openDeepLink(link);
    await screen.findByText(/This is taking too long/);
    setNetworkState('online');
    await pressButton('Try again');
    expect(await screen.findByText(JOINED_BANNER)).toBeOnTheScreen();
  });

  test('reports an unknown token', async () => {
    await renderEmptyList();
    openDeepLink('app.kabino://invite/unknown');
    expect(await screen.findByText(/This invite has expired/)).toBeOnTheScreen();
  });
});
