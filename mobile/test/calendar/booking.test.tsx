import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { listInvites } from '../../src/api/generated';
import {
  findDay,
  getNextMonthDate,
  getNextMonthRange,
  listSavedStays,
  openNextMonth,
  selectNextMonthRange,
} from '../support/calendar';
import {
  addMember,
  createOwnerWithProperty,
  createTestStay,
  createUniqueEmail,
  type TestUser,
} from '../support/factories';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { pauseRequests, resumeRequests, setNetworkState } from '../support/network';

async function openBookingForm(user: TestUser) {
  const gateways = await openNextMonth(user);
  await selectNextMonthRange(7, 9);
  await pressButton('Book');
  return gateways;
}

test('books the nights for the signed-in user by default', async () => {
  const { owner } = await createOwnerWithProperty();
  await openBookingForm(owner);

  await pressButton('Save');

  expect(await findDay(getNextMonthDate(8), 'booked, Ingrid Berg')).toBeOnTheScreen();
});

test('saves the chosen member, the title and the note', async () => {
  const { owner, property } = await createOwnerWithProperty();
  const viewer = await addMember(owner, property, 'viewer');
  await openBookingForm(owner);

  await selectOption('Ole Dahl');
  await fillField('Title (optional)', 'Berry weekend');
  await fillField('Note', 'We bring firewood.');
  await pressButton('Save');

  await screen.findByText('Booking saved');
  expect(await listSavedStays(owner, property)).toMatchObject([
    { guestUserId: viewer.id, title: 'Berry weekend', note: 'We bring firewood.' },
  ]);
});

test('acceptance check 3: names the overlapping stay and saves nothing', async () => {
  const { owner, property } = await createOwnerWithProperty();
  const existingStay = await createTestStay(owner, property, getNextMonthRange(5, 8));
  await openBookingForm(owner);

  await pressButton('Save');

  expect(
    await screen.findByText(/^Those nights overlap Ingrid Berg \(5 – 8 \w{3}.*\)$/),
  ).toBeOnTheScreen();
  expect(await listSavedStays(owner, property)).toEqual([existingStay]);
});

test('scrolls to the error of a failed save', async () => {
  const { owner, property } = await createOwnerWithProperty();
  await createTestStay(owner, property, getNextMonthRange(5, 8));
  await openBookingForm(owner);
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await pressButton('Save');

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false }));
});

test('reports a save that fails after the form was closed', async () => {
  const { owner, property } = await createOwnerWithProperty();
  await createTestStay(owner, property, getNextMonthRange(5, 8));
  await openBookingForm(owner);
  pauseRequests();
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Save', busy: true });

  await pressButton('Close');
  resumeRequests();

  expect(await screen.findByText(/^Those nights overlap/)).toBeOnTheScreen();
});

test('rejects a malformed guest email beside the field', async () => {
  const { owner } = await createOwnerWithProperty();
  await openBookingForm(owner);

  await fillField('Guest’s email', 'sara@');
  await pressButton('Save');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

test('saves the input once when a request is retried after a lost response', async () => {
  const { owner, property } = await createOwnerWithProperty();
  await openBookingForm(owner);
  await fillField('Title (optional)', 'Berry weekend');

  setNetworkState('responseTimeout');
  await pressButton('Save');
  await screen.findByText(/taking too long/);
  setNetworkState('online');
  await pressButton('Try again');

  await screen.findByText('Booking saved');
  expect(await listSavedStays(owner, property)).toMatchObject([{ title: 'Berry weekend' }]);
});

test('keeps a changed form open when the user declines to discard it', async () => {
  const { owner } = await createOwnerWithProperty();
  const { dialog } = await openBookingForm(owner);
  await fillField('Note', 'We bring firewood.');

  await pressButton('Close');
  await dialog.pressCancel();

  expect(screen.getByDisplayValue('We bring firewood.')).toBeOnTheScreen();
});

describe('a guest who is not a member', () => {
  test('is invited as a viewer when the owner agrees', async () => {
    const { owner, property } = await createOwnerWithProperty();
    const email = createUniqueEmail('guest');
    const { dialog } = await openBookingForm(owner);

    await fillField('Guest’s email', ` ${email.toUpperCase()} `);
    await pressButton('Save');
    await dialog.pressConfirm();

    await screen.findByText(`Invite sent to ${email}`);
    const invites = await listInvites({ client: owner.client, query: { propertyId: property.id } });
    expect(invites.data).toMatchObject([{ email, role: 'viewer' }]);
  });

  test('keeps the booking when the owner declines the invite', async () => {
    const { owner } = await createOwnerWithProperty();
    const { dialog } = await openBookingForm(owner);

    await fillField('Guest’s email', 'guest@example.com');
    await pressButton('Save');
    await dialog.pressCancel();

    expect(await findDay(getNextMonthDate(7), 'booked, guest@example.com')).toBeOnTheScreen();
  });

  test('is booked by a maintainer without an offer to invite', async () => {
    const { owner, property } = await createOwnerWithProperty();
    const { dialog } = await openBookingForm(await addMember(owner, property, 'maintainer'));

    await fillField('Guest’s email', 'guest@example.com');
    await pressButton('Save');

    await findDay(getNextMonthDate(7), 'booked, guest@example.com');
    expect(dialog.openDialog).toBeFalsy();
  });
});
