import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from '../../src/api/generated';
import { client } from '../../src/api/generated/client.gen';
import { submitSignIn, submitSignUpCode, submitSignUpProfile } from '../support/auth';
import { reopenApp, setAppState } from '../support/device';
import {
  createOwnerWithProperty,
  createTestUser,
  createUniqueEmail,
  signInTestUser,
} from '../support/factories';
import { createFakeGateways } from '../support/fakeGateways';
import { fillField, pressButton } from '../support/interactions';
import { listRequests, setNetworkState } from '../support/network';
import { listMail, readMailedCode } from '../support/outbox';
import { renderApp, restartApp } from '../support/renderApp';

const TIMEOUT_MESSAGE = /This is taking too long/;

async function requestSignUpCode() {
  const email = createUniqueEmail();
  await renderApp();
  await submitSignUpProfile(email);
  return email;
}

describe('sign-in', () => {
  test('opens the property list, ignoring spaces around the address', async () => {
    const { email, password } = await createTestUser();
    await renderApp();
    await submitSignIn({ email: ` ${email} `, password });
    expect(await screen.findByText('Your properties')).toBeOnTheScreen();
  });

  test('reports a wrong password', async () => {
    const { email } = await createTestUser();
    await renderApp();
    await submitSignIn({ email, password: 'wrong-password' });
    expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
    expect(screen.queryByText(/You were signed out/)).not.toBeOnTheScreen();
  });

  test('rejects a malformed address without a request', async () => {
    await renderApp();
    await submitSignIn({ email: 'ingrid', password: 'test-password' });
    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
    expect(listRequests()).not.toContain('POST /auth/email');
  });

  test('hides the password until asked to show it', async () => {
    await renderApp();
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('succeeds on retry after a timeout', async () => {
    const user = await createTestUser();
    await renderApp();
    await screen.findByText('or with email');
    setNetworkState('slow');
    await submitSignIn(user);
    await screen.findByText(TIMEOUT_MESSAGE);
    setNetworkState('online');
    await pressButton('Try again');
    expect(await screen.findByText('Your properties')).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  test('creates an account with the mailed code', async () => {
    const email = await requestSignUpCode();
    await submitSignUpCode(await readMailedCode(email));
    expect(await screen.findByText('Welcome, Sara')).toBeOnTheScreen();
  });

  test('keeps only the digits of a pasted code', async () => {
    await requestSignUpCode();
    await fillField('6-digit code', ' 123 456\n');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });

  test('keeps the password when the code is wrong', async () => {
    const code = await readMailedCode(await requestSignUpCode());
    await submitSignUpCode(code === '000000' ? '111111' : '000000', 'long-enough');
    await screen.findByText(/That code is wrong or has expired/);
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('long-enough');
  });

  test('names the minimum length of a password', async () => {
    await requestSignUpCode();
    await submitSignUpCode('123456', 'short');
    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('mails a new code on request', async () => {
    const email = await requestSignUpCode();
    await pressButton('Send a new code');
    await screen.findByText('A new code is on its way');
    expect(await listMail(email)).toHaveLength(2);
  });

  test('keeps the name when the address is changed', async () => {
    const correctedEmail = createUniqueEmail();
    await requestSignUpCode();
    await pressButton('Change email');
    await fillField('Email', correctedEmail);
    await pressButton('Send code');
    await screen.findByText('Check your email');
    await submitSignUpCode(await readMailedCode(correctedEmail));
    expect(await screen.findByText('Welcome, Sara')).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  test('replaces the password of the address typed on Sign-in', async () => {
    const { id, email } = await createTestUser();
    await renderApp();
    await fillField('Email', email);
    await pressButton('Forgot password?');
    await pressButton('Send code');
    // The first mail holds the sign-up code.
    await waitFor(async () => expect(await listMail(email)).toHaveLength(2));
    await fillField('6-digit code', await readMailedCode(email));
    await fillField('New password', 'new-password');
    await pressButton('Save and sign in');
    await screen.findByText('Password changed');
    expect(await signInTestUser({ email, password: 'new-password' })).toMatchObject({ id });
  });
});

describe('session', () => {
  test('survives a restart', async () => {
    const gateways = await renderApp();
    await submitSignIn(await createTestUser());
    await screen.findByText('Your properties');
    await restartApp(gateways);
    expect(await screen.findByText('Welcome, Ingrid')).toBeOnTheScreen();
  });

  test('is restored in the foreground when the keychain was locked at launch', async () => {
    const gateways = createFakeGateways();
    jest
      .spyOn(gateways.tokenStorage, 'getToken')
      .mockRejectedValueOnce(new Error('errSecInteractionNotAllowed'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderApp({ user: await createTestUser(), gateways });
    await screen.findByRole('button', { name: 'Sign in' });
    setAppState('active');
    expect(await screen.findByText('Welcome, Ingrid')).toBeOnTheScreen();
  });

  test('returns to Sign-in with a message on a 401', async () => {
    const user = await createTestUser();
    await renderApp({ user });
    await screen.findByText('Welcome, Ingrid');
    await signOut({ client: user.client });
    reopenApp();
    expect(await screen.findByText('You were signed out. Please sign in again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('gives requests a timeout of 15 seconds', async () => {
    await renderApp();
    expect(client.instance.defaults.timeout).toBe(15_000);
  });

  test('stays signed in after a timeout and loads on retry', async () => {
    const { owner } = await createOwnerWithProperty();
    setNetworkState('slow');
    await renderApp({ user: owner });
    await screen.findByText(TIMEOUT_MESSAGE);
    setNetworkState('online');
    await pressButton('Try again');
    expect(await screen.findByText('Solbakken')).toBeOnTheScreen();
  });
});
