import { screen, waitFor } from '@testing-library/react-native';
import { listInvites } from '../../src/api/generated';
import { submitSignUpCode, submitSignUpProfile } from '../support/auth';
import {
  addMember,
  createOwnerWithProperty,
  createTestInvite,
  createUniqueEmail,
} from '../support/factories';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { setRole } from '../support/members';
import { setNetworkState } from '../support/network';
import { listMail, readMailedCode } from '../support/outbox';
import { renderApp, renderPropertyScreen } from '../support/renderApp';

async function submitInvite(email: string) {
  await pressButton('Invite someone');
  await fillField('Email', email);
  await selectOption(/Maintainer/);
  await pressButton('Send invite');
}

async function renderPendingInvite(email = createUniqueEmail('sara')) {
  const { owner, property } = await createOwnerWithProperty();
  await createTestInvite(owner, property, email);
  const { dialog } = await renderPropertyScreen(owner, 'Members');
  await screen.findByText(email);
  return { owner, property, email, dialog };
}

test('acceptance check 6: an invitee signs up and joins with the invited role', async () => {
  const { owner } = await createOwnerWithProperty();
  const email = createUniqueEmail('sara');
  await renderPropertyScreen(owner, 'Members');
  await submitInvite(email);
  await screen.findByText(`Invite sent to ${email}`);
  expect(await listMail(email)).toMatchObject([{ subject: expect.stringContaining('Solbakken') }]);
  await screen.unmountAsync();

  await renderApp();
  await submitSignUpProfile(email);
  await submitSignUpCode(await readMailedCode(email));
  expect(await screen.findByRole('button', { name: /Solbakken/ })).toHaveTextContent(/Maintainer/);
  await screen.unmountAsync();

  await renderPropertyScreen(owner, 'Members');
  expect(await screen.findByText(/^Maintainer · accepted/)).toBeOnTheScreen();
  expect(screen.queryByText('Pending invites')).not.toBeOnTheScreen();
});

test('offers the invite form to an owner who is the only member', async () => {
  const { owner } = await createOwnerWithProperty();
  await renderPropertyScreen(owner, 'Members');

  await pressButton('Invite family or friends');

  expect(await screen.findByRole('radio', { name: /Viewer/ })).toBeChecked();
});

test('lists a new invite as pending, with its role and send time', async () => {
  const { owner } = await createOwnerWithProperty();
  await renderPropertyScreen(owner, 'Members');

  await submitInvite(createUniqueEmail('sara'));

  expect(await screen.findByText(/^Maintainer · sent .* ago$/)).toBeOnTheScreen();
});

test('marks an invite as not sent when the SMTP server rejects it', async () => {
  const { owner } = await createOwnerWithProperty();
  await renderPropertyScreen(owner, 'Members');

  await submitInvite('sara@example.invalid');

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
});

test('rejects a malformed email address', async () => {
  const { owner } = await createOwnerWithProperty();
  await renderPropertyScreen(owner, 'Members');

  await submitInvite('sara@');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

test('keeps the input when the address belongs to a member', async () => {
  const { owner } = await createOwnerWithProperty();
  await renderPropertyScreen(owner, 'Members');

  await submitInvite(owner.email);

  expect(await screen.findByText('That person is already a member.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(owner.email);
});

test('mails a pending invite again', async () => {
  const { email } = await renderPendingInvite();

  await pressButton(`Resend invite to ${email}`);

  await screen.findByText(`Invite sent to ${email}`);
  expect(await listMail(email)).toHaveLength(2);
});

test('reports a resend that the SMTP server rejects', async () => {
  const { email } = await renderPendingInvite('sara@example.invalid');

  await pressButton(`Resend invite to ${email}`);

  expect(await screen.findByText(/the email could not be sent/)).toBeOnTheScreen();
});

test('cancels an invite after a confirmation', async () => {
  const { owner, property, email, dialog } = await renderPendingInvite();

  await pressButton(`Cancel invite to ${email}`);
  await dialog.pressConfirm();

  await screen.findByText('Invite cancelled');
  await waitFor(() => expect(screen.queryByText(email)).not.toBeOnTheScreen());
  const invites = await listInvites({ client: owner.client, query: { propertyId: property.id } });
  expect(invites.data).toEqual([]);
});

test('shows older accepted invites on request', async () => {
  const { owner, property } = await createOwnerWithProperty();
  await Promise.all(Array.from({ length: 5 }, () => addMember(owner, property, 'viewer')));
  await renderPropertyScreen(owner, 'Members');

  await pressButton('Show 2 more');

  expect(screen.getAllByText(/^Viewer · accepted/)).toHaveLength(5);
});

test('disables the invite actions offline', async () => {
  await renderPendingInvite();

  setNetworkState('offline');

  await screen.findByRole('button', { name: 'Invite someone', disabled: true });
  expect(screen.getByRole('button', { name: /Resend/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /Cancel invite/ })).toBeDisabled();
});

test('shows the read-only message when a demoted owner sends an invite', async () => {
  const { owner, property } = await createOwnerWithProperty();
  const coOwner = await addMember(owner, property, 'owner');
  await renderPropertyScreen(owner, 'Members');
  await pressButton('Invite someone');
  await fillField('Email', createUniqueEmail('sara'));
  await setRole(coOwner, property, owner, 'viewer');

  await pressButton('Send invite');

  expect(await screen.findByText(/This is read-only for you/)).toBeOnTheScreen();
});
