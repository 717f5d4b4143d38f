import { screen, waitFor } from '@testing-library/react-native';
import type { Role } from '../../src/api/generated';
import { fetchUrl } from '../support/apiClient';
import { setFontScale } from '../support/device';
import { addMember, createOwnerWithProperty } from '../support/factories';
import { pressButton, selectOption, setSwitch } from '../support/interactions';
import { findMembership, setRole } from '../support/members';
import { listRequests, setNetworkState } from '../support/network';
import { renderPropertyScreen } from '../support/renderApp';

/** Ingrid Berg owns the property and Ole Dahl has `role`. */
async function createSharedProperty(role: Role) {
  const { owner, property } = await createOwnerWithProperty();
  return { owner, property, member: await addMember(owner, property, role) };
}

async function renderAsOwner(otherMemberRole: Role) {
  const records = await createSharedProperty(otherMemberRole);
  const { dialog } = await renderPropertyScreen(records.owner, 'Members');
  await screen.findByText('Accepted invites');
  return { ...records, dialog };
}

function waitUntilReadOnly() {
  return waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Invite someone' })).not.toBeOnTheScreen(),
  );
}

describe('list', () => {
  test('shows the role of each member and marks the current user', async () => {
    await renderAsOwner('maintainer');

    expect(screen.getByText('2 members')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ingrid Berg (you)' })).toHaveTextContent(/Owner/);
    expect(screen.getByRole('button', { name: /Ole Dahl/ })).toHaveTextContent(/Maintainer/);
  });

  test('shows the role below the name at a large font scale', async () => {
    setFontScale(2);

    const { member } = await renderAsOwner('maintainer');

    expect(screen.getByText(`Maintainer ${member.email}`)).toBeOnTheScreen();
  });

  test('lists the current user first and the others by name', async () => {
    const { owner, property, member } = await createSharedProperty('viewer');
    await addMember(owner, property, 'viewer', { displayName: 'Anne Vik' });

    await renderPropertyScreen(member, 'Members');

    await screen.findByText('3 members');
    expect(screen.getAllByText(/Anne Vik|Ingrid Berg|Ole Dahl/)).toEqual([
      screen.getByText(/Ole Dahl/),
      screen.getByText('Anne Vik'),
      screen.getByText('Ingrid Berg'),
    ]);
  });

  test.each(['maintainer', 'viewer'] as const)('is read-only for a %s', async (role) => {
    const { member } = await createSharedProperty(role);

    await renderPropertyScreen(member, 'Members');

    expect(await screen.findByText('Ingrid Berg')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Ingrid Berg|Invite/ })).not.toBeOnTheScreen();
    expect(screen.queryByText(/(Pending|Accepted) invites/)).not.toBeOnTheScreen();
  });
});

describe('role change', () => {
  test('shows the new role in the list', async () => {
    await renderAsOwner('viewer');

    await pressButton(/Ole Dahl/);
    await selectOption(/Maintainer/);

    await screen.findByText('Role changed');
    expect(await screen.findByRole('button', { name: 'Maintainer' })).toHaveTextContent(/Ole Dahl/);
  });

  test('asks before making a member an owner', async () => {
    const { dialog } = await renderAsOwner('viewer');

    await pressButton(/Ole Dahl/);
    await selectOption(/Owner/);

    expect(await dialog.findDialog()).toMatchObject({ title: 'Make Ole Dahl an owner?' });
  });

  test('keeps the role when a self-demotion is cancelled', async () => {
    const { owner, property, dialog } = await renderAsOwner('owner');

    await pressButton(/Ingrid Berg/);
    await selectOption(/Viewer/);
    await dialog.pressCancel();

    expect(screen.getByRole('radio', { name: /Owner/ })).toBeChecked();
    expect(await findMembership(owner, property, owner)).toMatchObject({ role: 'owner' });
  });

  test('removes the owner controls after a confirmed self-demotion', async () => {
    const { dialog } = await renderAsOwner('owner');

    await pressButton(/Ingrid Berg/);
    await selectOption(/Viewer/);
    await dialog.pressConfirm();

    await waitUntilReadOnly();
    expect(screen.getByText(/Ask an owner to invite someone/)).toBeOnTheScreen();
  });

  test('keeps the read-only message visible after another owner demoted the user', async () => {
    const { owner, property, member } = await renderAsOwner('owner');
    await pressButton(/Ole Dahl/);
    await setRole(member, property, owner, 'viewer');

    await selectOption(/Viewer/);

    await waitUntilReadOnly();
    expect(screen.getByText(/This is read-only for you/)).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await renderAsOwner('viewer');
    setNetworkState('offline');

    await pressButton(/Ole Dahl/);

    expect(await screen.findByRole('radio', { name: /Maintainer/ })).toBeDisabled();
  });
});

describe('removal', () => {
  async function renderRemovalConfirmation() {
    const records = await renderAsOwner('viewer');
    await pressButton(/Ole Dahl/);
    await pressButton('Remove from property');
    return records;
  }

  async function confirmRemoval() {
    await pressButton('Remove');
    await screen.findByText('Ole Dahl was removed');
  }

  test('removes the member', async () => {
    const { owner, property, member } = await renderRemovalConfirmation();

    await confirmRemoval();

    expect(await screen.findByText('1 member')).toBeOnTheScreen();
    expect(await findMembership(owner, property, member)).toBeUndefined();
  });

  test('resets the feed link by default', async () => {
    const { property } = await renderRemovalConfirmation();

    await confirmRemoval();

    expect((await fetchUrl(property.feedUrl)).status).toBe(404);
  });

  test('keeps the feed link when the switch is off', async () => {
    const { property } = await renderRemovalConfirmation();

    await setSwitch('Also reset the calendar link', false);
    await confirmRemoval();

    expect((await fetchUrl(property.feedUrl)).status).toBe(200);
  });
});

describe('leaving', () => {
  async function leaveAsViewer(screenName: 'Members' | 'Settings') {
    const { property, member } = await createSharedProperty('viewer');
    const { dialog } = await renderPropertyScreen(member, screenName);
    await pressButton('Leave property');
    await dialog.pressConfirm();
    await screen.findByText('Add your first property');
    return property;
  }

  test.each(['Members', 'Settings'] as const)(
    'returns from %s to the list without the property',
    async (screenName) => {
      await leaveAsViewer(screenName);

      expect(screen.queryByRole('button', { name: /Solbakken/ })).not.toBeOnTheScreen();
    },
  );

  test('shows a confirmation, not the error for a lost membership', async () => {
    await leaveAsViewer('Members');

    expect(screen.getByRole('status')).toHaveTextContent('You left Solbakken');
  });

  test('does not request the property again', async () => {
    const property = await leaveAsViewer('Members');

    const requests = listRequests();
    const leaveIndex = requests.findIndex((request) => request.startsWith('DELETE /members/'));
    expect(requests.slice(leaveIndex).join('\n')).not.toContain(property.id);
  });
});

describe('last owner', () => {
  test('has a disabled Leave button with the reason', async () => {
    await renderAsOwner('maintainer');

    expect(screen.getByRole('button', { name: 'Leave property' })).toBeDisabled();
    expect(screen.getByText(/You are the only owner/)).toBeOnTheScreen();
  });

  test('cannot select another role', async () => {
    await renderAsOwner('maintainer');

    await pressButton(/Ingrid Berg/);

    expect(await screen.findByRole('radio', { name: /Viewer/ })).toBeDisabled();
  });

  test('gets the error of the server when the other owner was just demoted', async () => {
    const { owner, property, member, dialog } = await renderAsOwner('owner');
    await pressButton('Leave property');
    await setRole(owner, property, member, 'viewer');

    await dialog.pressConfirm();

    expect(await screen.findByText(/A property needs an owner/)).toBeOnTheScreen();
  });
});
