import { screen } from '@testing-library/react-native';
import { createOwnerWithProperty, type TestUser } from './factories';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

/** Starts the app as `user` and opens Sharing & sync of Solbakken. */
export async function openSharing(user: TestUser) {
  const gateways = await renderApp({ user });
  await pressButton(/Solbakken/);
  await pressButton('Sharing & sync');
  await screen.findByText('See stays in your own calendar');
  return gateways;
}

export async function openSharingAsOwner() {
  const { owner, property } = await createOwnerWithProperty();
  return { owner, property, ...(await openSharing(owner)) };
}
