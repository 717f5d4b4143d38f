import { fireEvent, screen } from '@testing-library/react-native';
import { listMembers, updateMember, type Property, type Role } from '../../src/api/generated';
import type { TestUser } from './factories';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

/** Starts the app and opens a screen from the calendar of Solbakken. */
export async function renderPropertyScreen(user: TestUser, buttonName: 'Members' | 'Settings') {
  const gateways = await renderApp({ user });
  await pressButton(/Solbakken/);
  await screen.findByRole('button', { name: 'Members' });
  await pressButton(buttonName);
  return gateways;
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name, disabled: false }));
}

/** Returns the membership of `user`, as `caller` sees it. */
export async function findMembership(caller: TestUser, { id }: Property, user: TestUser) {
  const { data: members } = await listMembers({ client: caller.client, path: { id } });
  return members.find(({ userId }) => userId === user.id);
}

export async function setRole(owner: TestUser, property: Property, user: TestUser, role: Role) {
  const membership = await findMembership(owner, property, user);
  await updateMember({ client: owner.client, path: { id: membership!.id }, body: { role } });
}
