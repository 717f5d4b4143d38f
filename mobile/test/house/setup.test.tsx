import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { listInvites, listProperties } from '../../src/api/generated';
import { TIME_ZONE } from '../support/dates';
import { createTestUser, createUniqueEmail, fetchTestProperty } from '../support/factories';
import { fillField, pressButton, selectOption, toggleCheckbox } from '../support/interactions';
import { setNetworkState } from '../support/network';
import { stubPickedImages } from '../support/pickers';
import { renderApp } from '../support/renderApp';

function findStep(position: number) {
  return screen.findByText(`Step ${position} of 4`);
}

function findCalendar() {
  return screen.findByRole('button', { name: 'House info' });
}

/** Waits for the failed health probe too, which disables the buttons until the next probe. */
async function reconnectAfterTimeout() {
  await screen.findByText(/taking too long/);
  await screen.findByText(/^Offline/);
  setNetworkState('online');
}

/** Opens the setup of a new account, and skips to step `position` with the name Solbakken. */
async function renderSetup(position: number) {
  const user = await createTestUser();
  const { client } = user;
  const { dialog } = await renderApp({ user });
  await pressButton('Add your first property');
  if (position > 1) await fillField('Property name', 'Solbakken');
  for (let nextPosition = 2; nextPosition <= position; nextPosition++) {
    await pressButton(nextPosition === 2 ? 'Next' : 'Skip');
    await findStep(nextPosition);
  }

  async function fetchProperties() {
    const { data } = await listProperties({ client });
    return Promise.all(
      data.map(async ({ id }) => ({
        ...(await fetchTestProperty(user, { id })),
        invites: (await listInvites({ client, query: { propertyId: id } })).data,
      })),
    );
  }
  return { dialog, fetchProperties };
}

test('acceptance check 1: a name alone opens the calendar, with empty, editable house info', async () => {
  await renderSetup(4);
  await pressButton('Finish');
  await findCalendar();
  expect(screen.getByRole('button', { name: 'Solbakken' })).toBeOnTheScreen();

  await pressButton('House info');
  expect(await screen.findAllByText('Nothing here yet')).toHaveLength(6);
  expect(screen.getByText(/No photos yet/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Edit / })).toHaveLength(7);
});

test('requires a name', async () => {
  await renderSetup(1);
  await fillField('Property name', '  ');
  await pressButton('Next');
  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

test('offers no Skip for the name', async () => {
  await renderSetup(1);
  await findStep(1);

  expect(screen.queryByRole('button', { name: 'Skip' })).not.toBeOnTheScreen();
});

test("uses the device's time zone", async () => {
  const { fetchProperties } = await renderSetup(2);
  expect(await fetchProperties()).toMatchObject([{ timezone: TIME_ZONE }]);
});

test('renames the same property after going back', async () => {
  const { fetchProperties } = await renderSetup(2);
  await pressButton('Back');
  await fillField('Property name', 'Fjellro');
  await pressButton('Next');
  await screen.findByText('Where is Fjellro?');
  expect(await fetchProperties()).toMatchObject([{ name: 'Fjellro' }]);
});

test('renames the same property after a lost response', async () => {
  const { fetchProperties } = await renderSetup(1);
  await fillField('Property name', 'Solbakken');
  setNetworkState('responseTimeout');
  await pressButton('Next');
  await reconnectAfterTimeout();
  await fillField('Property name', 'Fjellro');
  await pressButton('Next');
  await findStep(2);
  expect(await fetchProperties()).toMatchObject([{ name: 'Fjellro' }]);
});

test('saves the address and key facts', async () => {
  const { fetchProperties } = await renderSetup(2);
  await fillField('Address', 'Solbakkvegen 12');
  await fillField('Size in square metres', '84,5');
  await pressButton('Rooms: more');
  await pressButton(/Heating/);
  await selectOption('Wood');
  await toggleCheckbox('Sauna');
  await pressButton('Add your own');
  await fillField('What else is there?', 'Kayak');
  await pressButton('Add');
  await screen.findByRole('checkbox', { name: 'Kayak', checked: true });
  await pressButton('Next');
  await findStep(3);
  expect(await fetchProperties()).toMatchObject([
    {
      address: 'Solbakkvegen 12',
      sizeSqm: 84.5,
      rooms: 1,
      bedrooms: null,
      heating: 'Wood',
      amenities: ['Sauna', 'Kayak'],
    },
  ]);
});

test('keeps unsaved facts while the user goes back a step', async () => {
  await renderSetup(2);
  await fillField('Address', 'Solbakkvegen 12');
  await pressButton('Back');
  await findStep(1);
  await pressButton('Next');
  expect(await screen.findByDisplayValue('Solbakkvegen 12')).toBeOnTheScreen();
});

test("goes back one step with Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSetup(3);
  act(() => addListener.mock.calls.forEach(([type, listener]) => listener({ type, timeStamp: 0 })));
  expect(await findStep(2)).toBeOnTheScreen();
});

test('lists the property after the setup is left early', async () => {
  const { dialog } = await renderSetup(2);
  await pressButton('Back');
  await findStep(1);
  await pressButton('Back');
  await dialog.pressConfirm();
  expect(await screen.findByRole('button', { name: /Solbakken/ })).toBeOnTheScreen();
});

test('stores a picked photo', async () => {
  const { fetchProperties } = await renderSetup(3);
  stubPickedImages(1);

  await pressButton('Add photos');

  await screen.findByText('Photo added');
  expect((await fetchProperties())[0]?.photos).toHaveLength(1);
});

test('returns to a failed upload instead of finishing', async () => {
  const { dialog } = await renderSetup(3);
  stubPickedImages(1);
  setNetworkState('timeout');
  await pressButton('Add photos');
  await reconnectAfterTimeout();
  await pressButton('Next');
  await pressButton('Finish');
  await dialog.pressCancel();
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('saves the booking window on Finish', async () => {
  const { fetchProperties } = await renderSetup(4);
  await selectOption('6 months');
  await pressButton('Finish');
  await findCalendar();
  expect(await fetchProperties()).toMatchObject([{ bookingWindowMonths: 6 }]);
});

test('lists a sent invite', async () => {
  const email = createUniqueEmail();
  await renderSetup(4);
  await fillField('Email', email);
  await pressButton('Send invite');
  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test('invites an address that was typed but not sent on Finish', async () => {
  const email = createUniqueEmail();
  const { fetchProperties } = await renderSetup(4);
  await fillField('Email', email);
  await selectOption(/Maintainer/);
  await pressButton('Finish');
  await findCalendar();
  expect(await fetchProperties()).toMatchObject([{ invites: [{ email, role: 'maintainer' }] }]);
});

test('does not finish with a malformed address', async () => {
  await renderSetup(4);
  await fillField('Email', 'ole@');
  await pressButton('Finish');
  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

test('asks before Skip drops a typed address', async () => {
  const { dialog } = await renderSetup(4);
  await fillField('Email', 'ole@example.com');
  await pressButton('Skip');
  expect((await dialog.findDialog()).title).toBe('Skip without inviting ole@example.com?');
});

test('asks before Skip drops typed facts', async () => {
  const { dialog } = await renderSetup(2);
  await fillField('Address', 'Solbakkvegen 12');
  await pressButton('Skip');
  expect((await dialog.findDialog()).title).toBe('Discard your changes?');
});

test('skips saved facts without confirmation', async () => {
  await renderSetup(2);
  await fillField('Address', 'Solbakkvegen 12');
  await pressButton('Next');
  await findStep(3);
  await pressButton('Back');
  await findStep(2);
  await pressButton('Skip');
  expect(await findStep(3)).toBeOnTheScreen();
});

test('asks before Skip drops a changed booking window', async () => {
  const { dialog } = await renderSetup(4);
  await selectOption('6 months');
  await pressButton('Skip');
  expect((await dialog.findDialog()).title).toBe('Discard your changes?');
});

test("finishes after the invite's response was lost", async () => {
  await renderSetup(4);
  await fillField('Email', createUniqueEmail());
  setNetworkState('responseTimeout');
  await pressButton('Finish');
  await reconnectAfterTimeout();
  await pressButton('Finish');
  expect(await findCalendar()).toBeOnTheScreen();
});
