import { fireEvent, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { getISOWeek } from 'date-fns/getISOWeek';
import { parseISO } from 'date-fns/parseISO';
import { fetchUrl } from '../support/apiClient';
import {
  findDay,
  getNextMonthDate,
  getNextMonthRange,
  listSavedStays,
  pressDay,
  swipeToMonth,
} from '../support/calendar';
import { importTestEvents } from '../support/calendarFiles';
import { getDateFromToday, getDateInMonth } from '../support/dates';
import {
  addMember,
  createOwnerWithProperty,
  createTestStay,
  type TestUser,
} from '../support/factories';
import { pressButton, selectOption, toggleCheckbox } from '../support/interactions';
import { setNetworkState } from '../support/network';
import { renderPropertyScreen } from '../support/renderApp';

async function createThreeOwners() {
  const { owner, property } = await createOwnerWithProperty();
  const jonas = await addMember(owner, property, 'owner', { displayName: 'Jonas Berg' });
  await addMember(owner, property, 'owner', { displayName: 'Maja Lund' });
  return { owner, jonas, property };
}

/** Opens Plan owner weeks, which suggests 6 weeks, and picks `startDate`. */
async function startPlan(user: TestUser, startDate = getNextMonthDate(1)) {
  const gateways = await renderPropertyScreen(user, 'Year');
  await pressButton('Plan owner weeks');
  await screen.findByText('Tap the first arrival day');
  await swipeToMonth(startDate);
  await pressDay(startDate);
  await screen.findByText('The plan');
  return gateways;
}

function listParticipantNames() {
  return screen
    .getAllByLabelText(/^Move .* earlier$/)
    .map((button) => /^Move (.*) earlier$/.exec(button.props.accessibilityLabel)?.[1]);
}

test('plans a summer for three owners around a block, seen in year, month and feed', async () => {
  const { owner, property } = await createThreeOwners();
  await createTestStay(owner, property, {
    kind: 'blocked',
    title: 'Roof repair',
    ...getNextMonthRange(10, 12),
  });
  await startPlan(owner);
  await pressButton('Number of weeks: more');
  await pressButton('Book 6 weeks');

  for (const name of ['Ingrid Berg', 'Jonas Berg', 'Maja Lund']) {
    expect(
      await screen.findByLabelText(new RegExp(`^${name}: (?!0)\\d+ nights$`)),
    ).toBeOnTheScreen();
  }

  const monthName = format(parseISO(getNextMonthDate(1)), 'LLLL yyyy');
  fireEvent.press(screen.getByLabelText(new RegExp(`^${monthName}, .*Jonas Berg: 7 nights`)));
  await swipeToMonth(getNextMonthDate(1));
  expect(await findDay(getNextMonthDate(7), 'booked, Ingrid Berg')).toBeOnTheScreen();
  expect(await findDay(getNextMonthDate(10), 'blocked, Roof repair')).toBeOnTheScreen();
  expect(await findDay(getNextMonthDate(15), 'booked, Jonas Berg')).toBeOnTheScreen();
  expect(await findDay(getNextMonthDate(22), 'booked, Maja Lund')).toBeOnTheScreen();

  const feed = await fetchUrl(property.feedUrl);
  expect(feed.data.match(/(?<=SUMMARY:).*/g)).toEqual([
    'Ingrid Berg',
    'Roof repair',
    'Jonas Berg',
    'Maja Lund',
    'Ingrid Berg',
    'Jonas Berg',
    'Maja Lund',
  ]);
});

describe('the participants', () => {
  test('default to the owners, with the fewest recent nights first', async () => {
    const { owner, jonas, property } = await createThreeOwners();
    await addMember(owner, property, 'viewer');
    await importTestEvents(owner, property, [
      {
        title: 'Long',
        startDate: getDateFromToday(-60),
        endDate: getDateFromToday(-50),
        lines: [`ATTENDEE:mailto:${owner.email}`],
      },
      {
        title: 'Short',
        startDate: getDateFromToday(-40),
        lines: [`ATTENDEE:mailto:${jonas.email}`],
      },
    ]);
    await startPlan(owner);
    expect(listParticipantNames()).toEqual(['Maja Lund', 'Jonas Berg', 'Ingrid Berg']);
  });

  test('take turns as included and ordered', async () => {
    const { owner, property } = await createThreeOwners();
    await addMember(owner, property, 'viewer');
    await startPlan(owner);
    await toggleCheckbox(/Ingrid Berg/);
    await toggleCheckbox(/Ole Dahl/);
    await pressButton('Move Ole Dahl earlier');
    await pressButton('Move Jonas Berg later');
    await pressButton('Book 6 weeks');
    await screen.findByText('6 weeks booked');
    const guestNames = (await listSavedStays(owner, property)).map((stay) => stay.guestName);
    expect(guestNames.slice(0, 4)).toEqual(['Ole Dahl', 'Jonas Berg', 'Maja Lund', 'Ole Dahl']);
  });

  test('must not be empty', async () => {
    await startPlan((await createOwnerWithProperty()).owner);
    await toggleCheckbox(/Ingrid Berg/);
    expect(screen.getByText('Choose at least one person.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Book the weeks')).toBeDisabled();
  });
});

describe('the preview', () => {
  test('gives each week its ISO number, person and dates', async () => {
    await startPlan((await createThreeOwners()).owner);
    const isoWeek = getISOWeek(parseISO(getNextMonthDate(11)));
    expect(
      screen.getByLabelText(new RegExp(`^Week ${isoWeek}, Jonas Berg, 8 – 15 `)),
    ).toBeOnTheScreen();
  });

  test('updates the total per person with the number of weeks', async () => {
    await startPlan((await createThreeOwners()).owner);
    await selectOption('12 weeks');
    expect(await screen.findByLabelText('Maja Lund, 4 weeks')).toBeOnTheScreen();
  });

  test('names the stay that a skipped week overlaps', async () => {
    const { owner, property } = await createOwnerWithProperty();
    await createTestStay(owner, property, { title: 'Ski trip', ...getNextMonthRange(10, 12) });
    await startPlan(owner);
    expect(
      screen.getByLabelText(/Skipped, 8 – 15 .*, Overlaps Ski trip \(10 – 12 /),
    ).toBeOnTheScreen();
  });

  test.each([
    ['before today', -3, /Starts before today/],
    ['after the booking window', 13, /Stays can only be booked until/],
  ])('skips weeks %s', async (_, monthOffset, expectedReason) => {
    await startPlan((await createOwnerWithProperty()).owner, getDateInMonth(monthOffset, 1));
    expect(screen.getAllByLabelText(expectedReason)).toHaveLength(6);
    expect(screen.getByText(/^None of these weeks can be booked/)).toBeOnTheScreen();
  });
});

describe('the commit', () => {
  async function commitStalePlan() {
    const { owner, property } = await createOwnerWithProperty();
    await startPlan(owner);
    await createTestStay(owner, property, { title: 'Ski trip', ...getNextMonthRange(10, 12) });
    await pressButton('Book 6 weeks');
    await screen.findByText(/^The calendar just changed, so nothing was booked/);
    return { owner, property };
  }

  test('saves nothing and shows the new preview when the calendar changed', async () => {
    const { owner, property } = await commitStalePlan();
    expect(screen.getByLabelText(/Overlaps Ski trip/)).toBeOnTheScreen();
    expect(await listSavedStays(owner, property)).toHaveLength(1);
  });

  test('books the new preview after a conflict', async () => {
    await commitStalePlan();
    await pressButton('Book 5 weeks');
    expect(await screen.findByText('5 weeks booked')).toBeOnTheScreen();
  });

  test('succeeds without duplicates when repeated after a lost response', async () => {
    const { owner, property } = await createOwnerWithProperty();
    await startPlan(owner);
    setNetworkState('responseTimeout');
    await pressButton('Book 6 weeks');
    await screen.findByText(/^This is taking too long/);
    await screen.findByText(/^Offline ·/);
    setNetworkState('online');
    await pressButton('Book 6 weeks');
    expect(await screen.findByText('6 weeks booked')).toBeOnTheScreen();
    expect(await listSavedStays(owner, property)).toHaveLength(6);
  });
});

test('asks before a started plan is discarded', async () => {
  const { dialog } = await startPlan((await createOwnerWithProperty()).owner);
  await pressButton('Close');
  expect((await dialog.findDialog()).title).toBe('Discard your changes?');
});
