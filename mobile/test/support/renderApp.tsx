import { renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { saveSession } from '../../src/store/sessionStorage';
import { getServerUrl } from './devServer';
import type { TestUser } from './factories';
import { createFakeGateways, type FakeGateways } from './fakeGateways';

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
