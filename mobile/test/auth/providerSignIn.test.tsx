import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Platform } from 'react-native';
import { submitConsent, type ConsentChoice } from '../support/consentPage';
import { openDeepLink, setLaunchUrl } from '../support/device';
import { createUniqueEmail } from '../support/factories';
import { fillField, pressButton } from '../support/interactions';
import { listRequests, setNetworkState } from '../support/network';
import { readMailedCode } from '../support/outbox';
import { renderApp, restartApp } from '../support/renderApp';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const VERIFIED_ACCOUNT = { subject: 'google-freja' };

async function continueWithProvider(providerName: string, choice: ConsentChoice) {
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url) => ({
    type: 'success',
    url: await submitConsent(url, choice),
  }));
  await pressButton(`Continue with ${providerName}`);
}

/** Starts a Google sign-in whose browser reports a dismissal, and returns the page that it opened. */
async function dismissGoogleSignIn() {
  jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: WebBrowserResultType.DISMISS });
  await pressButton('Continue with Google');
  await screen.findByText('Sign-in with Google was cancelled.');
  return jest.mocked(openAuthSessionAsync).mock.calls[0]![0];
}

function listExchangeRequests() {
  return listRequests().filter((request) => request.endsWith('/exchange'));
}

describe('provider buttons', () => {
  test('shows one for each provider of the server', async () => {
    await renderApp();
    expect(await screen.findAllByRole('button', { name: /Continue with/ })).toHaveLength(3);
  });

  test('leaves only the email form while offline', async () => {
    setNetworkState('offline');
    await renderApp();
    await screen.findByText(/Offline/);
    expect(screen.queryByText(/Continue with|or with email/)).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  test('loads them on retry after a timeout', async () => {
    setNetworkState('slow');
    await renderApp();
    await screen.findByText('Other ways to sign in could not be loaded.');
    setNetworkState('online');
    await pressButton('Try again');
    expect(await screen.findByText('Continue with Apple')).toBeOnTheScreen();
  });
});

describe('browser result', () => {
  test('signs in an account with a verified address', async () => {
    await renderApp();
    await continueWithProvider('Google', VERIFIED_ACCOUNT);
    expect(await screen.findByText('Welcome, Freja')).toBeOnTheScreen();
  });

  test("reports a cancellation on the provider's page", async () => {
    await renderApp();
    await continueWithProvider('Facebook', { outcome: 'cancel' });
    expect(await screen.findByText('Sign-in with Facebook was cancelled.')).toBeOnTheScreen();
  });

  test('reports a provider error', async () => {
    await renderApp();
    await continueWithProvider('Google', { outcome: 'error' });
    expect(await screen.findByText(/Sign-in with Google did not work/)).toBeOnTheScreen();
  });

  test('reports a browser that cannot open', async () => {
    jest.mocked(openAuthSessionAsync).mockRejectedValueOnce(new Error('No matching activity'));
    await renderApp();
    await pressButton('Continue with Apple');
    expect(await screen.findByText(/Sign-in with Apple did not work/)).toBeOnTheScreen();
  });
});

describe('return URL delivered as a link', () => {
  test('signs in after the browser reported a dismissal', async () => {
    await renderApp();
    openDeepLink(await submitConsent(await dismissGoogleSignIn(), VERIFIED_ACCOUNT));
    expect(await screen.findByText('Welcome, Freja')).toBeOnTheScreen();
  });

  test('signs in when the link restarts the app', async () => {
    const gateways = await renderApp();
    setLaunchUrl(await submitConsent(await dismissGoogleSignIn(), VERIFIED_ACCOUNT));
    await restartApp(gateways);
    expect(await screen.findByText('Welcome, Freja')).toBeOnTheScreen();
  });

  test('exchanges a code once when it arrives twice', async () => {
    await renderApp();
    const returnUrl = await submitConsent(await dismissGoogleSignIn(), VERIFIED_ACCOUNT);
    openDeepLink(returnUrl);
    openDeepLink(returnUrl);
    await screen.findByText('Welcome, Freja');
    expect(listExchangeRequests()).toHaveLength(1);
  });

  test('ignores a link with another state', async () => {
    await renderApp();
    const authorizationUrl = await dismissGoogleSignIn();
    openDeepLink('app.kabino://oauth?state=other&code=other');
    openDeepLink(await submitConsent(authorizationUrl, VERIFIED_ACCOUNT));
    await screen.findByText('Welcome, Freja');
    expect(listExchangeRequests()).toHaveLength(1);
  });
});

describe('email step', () => {
  test('suggests the unverified address from the provider', async () => {
    await renderApp();
    await continueWithProvider('Google', { subject: 'google-lukas' });
    await screen.findByText('Confirm your email');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('lukas@example.org');
  });

  test('signs in as soon as the mailed code is entered', async () => {
    // Both presets share one server, where an account needs the email step only once.
    const subject = Platform.OS === 'ios' ? 'facebook-henri' : 'facebook-giulia';
    const email = createUniqueEmail();
    await renderApp();
    await continueWithProvider('Facebook', { subject });
    await screen.findByText('Confirm your email');
    await fillField('Email', email);
    await pressButton('Send code');
    await screen.findByText('Check your email');
    await fillField('6-digit code', await readMailedCode(email));
    expect(await screen.findByText('Your properties')).toBeOnTheScreen();
  });
});
