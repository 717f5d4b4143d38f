import { screen, waitFor } from '@testing-library/react-native';
import { getAccount, updateAccount } from '../../src/api/generated';
import { setAppState } from '../support/device';
import {
  addMember,
  createOwnerWithProperty,
  createTestUser,
  signInTestUser,
  type TestUser,
} from '../support/factories';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { pauseRequests, setNetworkState } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';

async function renderSettings(user: TestUser) {
  const gateways = await renderApp({ user });
  await screen.findByRole('button', { name: /Add your first property|Solbakken/ });
  await pressButton('Settings');
  await screen.findByText('Account');
  return gateways;
}

async function fetchAccount({ client }: TestUser) {
  return (await getAccount({ client })).data;
}

async function submitDisplayName(displayName: string) {
  await pressButton(/Ingrid Berg/);
  await fillField('Name', displayName);
  await pressButton('Save');
}

test('shows no property settings when opened from the property list', async () => {
  const { owner } = await createOwnerWithProperty();

  await renderSettings(owner);

  expect(screen.queryByText(/Booking window/)).not.toBeOnTheScreen();
});

describe('display name', () => {
  test('is saved to the account', async () => {
    const user = await createTestUser();
    await renderSettings(user);

    await submitDisplayName('Ingrid Dahl');

    expect(await screen.findByRole('button', { name: /Ingrid Dahl/ })).toBeOnTheScreen();
    expect((await fetchAccount(user)).displayName).toBe('Ingrid Dahl');
  });

  test('stays in the form when the save fails', async () => {
    await renderSettings(await createTestUser());
    setNetworkState('timeout');

    await submitDisplayName('Ingrid Dahl');

    expect(await screen.findByText(/This is taking too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ingrid Dahl');
  });
});

describe('change on another device', () => {
  test('arrives when the app starts', async () => {
    const user = await createTestUser();
    const gateways = await renderSettings(user);
    await updateAccount({ client: user.client, body: { displayName: 'Ingrid Dahl' } });

    await restartApp(gateways);
    await pressButton('Settings');

    expect(await screen.findByText('Ingrid Dahl')).toBeOnTheScreen();
  });

  test('arrives when the app returns to the foreground', async () => {
    const user = await createTestUser();
    await renderSettings(user);
    setAppState('background');
    await updateAccount({ client: user.client, body: { locale: 'sv' } });

    setAppState('active');

    expect(await screen.findByText('Svenska')).toBeOnTheScreen();
  });
});

describe('language', () => {
  async function selectGerman() {
    await pressButton(/Language/);
    await selectOption('Deutsch');
  }

  test('applies before the server responds', async () => {
    await renderSettings(await createTestUser());
    pauseRequests();

    await selectGerman();

    expect(await screen.findByText('Sprache')).toBeOnTheScreen();
  });

  test('is saved to the account', async () => {
    const user = await createTestUser();
    await renderSettings(user);

    await selectGerman();

    await waitFor(async () => expect((await fetchAccount(user)).locale).toBe('de'));
  });

  test('is reverted with an error when the save fails', async () => {
    await renderSettings(await createTestUser());
    setNetworkState('timeout');

    await selectGerman();

    expect(await screen.findByText(/This is taking too long/)).toBeOnTheScreen();
    expect(screen.getByText('English')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('revokes the session token', async () => {
    const user = await createTestUser();
    const { dialog } = await renderSettings(user);

    await pressButton('Sign out');
    await dialog.pressConfirm();

    await screen.findByRole('button', { name: 'Sign in' });
    await expect(fetchAccount(user)).rejects.toThrow('401');
  });

  test.each(['offline', 'timeout'] as const)(
    'deletes the stored token in network state %s',
    async (networkState) => {
      const { dialog, tokenStorage } = await renderSettings(await createTestUser());
      setNetworkState(networkState);

      await pressButton('Sign out');
      await dialog.pressConfirm();

      await screen.findByRole('button', { name: 'Sign in' });
      expect(tokenStorage.token).toBeNull();
    },
  );
});

describe('account deletion', () => {
  async function renderBlockedDeletion() {
    const { owner, property } = await createOwnerWithProperty();
    await addMember(owner, property, 'viewer');
    const gateways = await renderSettings(owner);
    await pressButton('Delete account');
    return gateways;
  }

  test('names the property that is deleted with the account', async () => {
    const { owner } = await createOwnerWithProperty();
    const { dialog } = await renderSettings(owner);

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(screen.getByText('Solbakken')).toBeOnTheScreen();
    expect((await dialog.findDialog()).message).toContain('Solbakken');
  });

  test('deletes the account and returns to sign-in', async () => {
    const { owner } = await createOwnerWithProperty();
    const { dialog } = await renderSettings(owner);

    await pressButton('Delete account');
    await pressButton('Delete my account');
    await dialog.pressConfirm();

    await screen.findByRole('button', { name: 'Sign in' });
    await expect(signInTestUser(owner)).rejects.toThrow('invalid_credentials');
  });

  test('is not offered to the last owner of a shared property', async () => {
    await renderBlockedDeletion();

    expect(await screen.findByText(/You are the only owner of a property/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete my account' })).not.toBeOnTheScreen();
  });

  test('is offered once the blocking property has another owner', async () => {
    const { dialog } = await renderBlockedDeletion();

    await pressButton('Choose another owner for Solbakken');
    await pressButton(/Ole Dahl/);
    await selectOption(/Owner/);
    await dialog.pressConfirm();
    await screen.findByText('Role changed');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeOnTheScreen();
  });

  test('leads to the deletion of the blocking property', async () => {
    await renderBlockedDeletion();

    await pressButton('Delete property Solbakken');

    expect(await screen.findByText('To confirm, type “Solbakken”.')).toBeOnTheScreen();
  });
});
