import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { App } from '../App';
import { nativeGateways } from '../src/gateways/native/nativeGateways';
import { createBrowserGateways } from './browser/browserGateways';
import { FakePushGateway } from './FakePushGateway';
import { getApiUrl } from './getApiUrl';

declare global {
  /** Lets the debugger's console and Playwright call `fakePush.emitOpen(payload)`. */
  var fakePush: FakePushGateway;
}

const push = new FakePushGateway();
globalThis.fakePush = push;

const apiUrl = getApiUrl();
const gateways = Platform.OS === 'web' ? createBrowserGateways(push) : { ...nativeGateways, push };

// In a browser, provider sign-in returns in a popup, which only hands its URL to the opener.
const isSignInPopup = maybeCompleteAuthSession().type === 'success';
if (!isSignInPopup) registerRootComponent(() => <App apiUrl={apiUrl} gateways={gateways} />);
