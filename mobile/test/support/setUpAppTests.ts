import { cleanupAsync, configure } from '@testing-library/react-native';
import { resetDevice } from './device';
import { installSimulatedNetwork, resetNetwork } from './network';

configure({ asyncUtilTimeout: 20_000 });
installSimulatedNetwork();

beforeEach(async () => {
  // Responses of the real server update components at any time, so no act() can enclose them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.clearAllMocks();
  await resetDevice();
});

afterEach(async () => {
  await cleanupAsync();
  await resetNetwork();
});
