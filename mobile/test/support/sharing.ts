import { screen } from '@testing-library/react-native';
import { createOwnerWithProperty, type TestUser } from './factories';
import { renderPropertyScreen } from './renderApp';

/** Starts the app as `user` and opens Sharing & sync of Solbakken. */
export async function openSharing(user: TestUser) {
  const gateways = await renderPropertyScreen(user, 'Sharing & sync');
  await screen.findByText('See stays in your own calendar');
  return gateways;
}

export async function openSharingAsOwner() {
  const { owner, property } = await createOwnerWithProperty();
  return { owner, property, ...(await openSharing(owner)) };
}
