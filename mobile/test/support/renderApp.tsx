import { renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { saveSession } from '../../src/store/sessionStorage';
import { getServerUrl } from './devServer';
import type { TestUser } from './factories';
import { createFakeGateways, type FakeGateways } from './fakeGateways';
import { pressButton } from './interactions';

interface RenderOptions {
  /** Starts the app with this user's session in storage. */
  user?: TestUser;
  /** Fakes that the test prepared before the start. */
  gateways?: FakeGateways;
}

/** Renders the whole app against the dev server and returns its fake gateways. */
export async function renderApp({ user, gateways = createFakeGateways() }: RenderOptions = {}) {
  if (user) await saveSession(gateways.tokenStorage, user.session);
  await renderAsync(<App apiUrl={getServerUrl()} gateways={gateways} />);
  return gateways;
}

/** Unmounts the app and starts it again with the same device storage. */
export async function restartApp(gateways: FakeGateways) {
  await screen.unmountAsync();
  await renderApp({ gateways });
}

/** Starts the app as `user` and opens a screen from the calendar of Solbakken. */
export async function renderPropertyScreen(user: TestUser, buttonName: string) {
  const gateways = await renderApp({ user });
  await pressButton(/Solbakken/);
  // Waits for the calendar, because the property list has a Settings button too.
  await screen.findByRole('button', { name: 'Members' });
  await pressButton(buttonName);
  return gateways;
}
