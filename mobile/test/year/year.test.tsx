import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_YEAR } from '../../src/lib/months';
import { swipeToMonth } from '../support/calendar';
import { importTestEvents } from '../support/calendarFiles';
import { addMember, createOwnerWithProperty, type TestUser } from '../support/factories';
import { pressButton } from '../support/interactions';
import { setNetworkState } from '../support/network';
import { renderApp, renderPropertyScreen } from '../support/renderApp';

const YEAR = new Date().getFullYear();

/** The owner has 2 nights before and 3 after last New Year, a guest 4 in March, and a block 1. */
async function createBookedYear() {
  const { owner, property } = await createOwnerWithProperty();
  await importTestEvents(owner, property, [
    {
      title: 'New Year',
      startDate: `${YEAR - 1}-12-30`,
      endDate: `${YEAR}-01-04`,
      lines: [`ATTENDEE:mailto:${owner.email}`],
    },
    {
      title: 'Ski trip',
      startDate: `${YEAR}-03-01`,
      endDate: `${YEAR}-03-05`,
      lines: ['ATTENDEE:mailto:sara@example.com'],
    },
    { title: 'Painting', startDate: `${YEAR}-03-05`, endDate: `${YEAR}-03-06` },
  ]);
  return { owner, property };
}

async function openYear(user: TestUser) {
  await renderPropertyScreen(user, 'Year');
  await screen.findByText('Nights per person');
}

test('summarizes each month for a screen reader', async () => {
  await openYear((await createBookedYear()).owner);
  const summary = `March ${YEAR}, Guests: 4 nights, Blocked: 1 night, Available: 26 nights`;
  expect(screen.getByLabelText(summary)).toBeOnTheScreen();
});

test('charts the nights of non-members as Guests', async () => {
  await openYear((await createBookedYear()).owner);
  expect(screen.getByLabelText('Guests: 4 nights')).toBeOnTheScreen();
});

test('counts each night of a stay across New Year in its own year', async () => {
  await openYear((await createBookedYear()).owner);
  expect(screen.getByLabelText('Ingrid Berg: 3 nights')).toBeOnTheScreen();
  await pressButton('Previous year');
  expect(await screen.findByLabelText('Ingrid Berg: 2 nights')).toBeOnTheScreen();
});

test('says when a year has no bookings', async () => {
  await openYear((await createBookedYear()).owner);
  await pressButton('Next year');
  expect(await screen.findByText(`No bookings in ${YEAR + 1}`)).toBeOnTheScreen();
});

test('opens the tapped month in the calendar', async () => {
  await openYear((await createOwnerWithProperty()).owner);
  await pressButton('Next year');
  fireEvent.press(await screen.findByLabelText(new RegExp(`^July ${YEAR + 1}`)));
  expect(await screen.findByRole('heading', { name: `July ${YEAR + 1}` })).toBeOnTheScreen();
  expect(screen.queryByText('Nights per person')).not.toBeOnTheScreen();
});

test('has no year after the last one of the calendar', async () => {
  await renderApp({ user: (await createOwnerWithProperty()).owner });
  await pressButton(/Solbakken/);
  await swipeToMonth(`${MAX_YEAR}-06-01`);
  await pressButton('Year');
  expect(await screen.findByLabelText('Next year')).toBeDisabled();
});

test('shows a cached year offline', async () => {
  await openYear((await createBookedYear()).owner);
  await pressButton('Back');
  setNetworkState('offline');
  await pressButton('Year');
  expect(await screen.findByLabelText('Ingrid Berg: 3 nights')).toBeOnTheScreen();
});

test('disables Plan owner weeks offline', async () => {
  await openYear((await createOwnerWithProperty()).owner);
  setNetworkState('offline');
  expect(screen.getByLabelText('Plan owner weeks')).toBeDisabled();
});

test('hides Plan owner weeks from a viewer', async () => {
  const { owner, property } = await createOwnerWithProperty();
  await openYear(await addMember(owner, property, 'viewer'));
  expect(screen.queryByText('Plan owner weeks')).not.toBeOnTheScreen();
});
