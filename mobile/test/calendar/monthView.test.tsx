import { act, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getYear } from '../../src/lib/dates';
import { MONTHS } from '../../src/lib/months';
import {
  findDay,
  getNextMonthDate,
  getNextMonthRange,
  openNextMonth,
  swipeToMonth,
} from '../support/calendar';
import { getDateFromToday, getDateInMonth, getRangeInMonth } from '../support/dates';
import { createOwnerWithProperty, createTestStay } from '../support/factories';
import { pressButton, swipeToPage } from '../support/interactions';
import { pauseRequests } from '../support/network';
import { renderCachedApp } from '../support/offline';

function findMonthHeading(date: string) {
  return screen.findByRole('heading', { name: format(parseISO(date), 'MMMM yyyy') });
}

test('changes the month without a swipe', async () => {
  const { owner } = await createOwnerWithProperty();
  await openNextMonth(owner);

  await pressButton('Next month');

  expect(await findMonthHeading(getDateInMonth(2, 1))).toBeOnTheScreen();
});

test('returns to the current month with Today', async () => {
  const { owner } = await createOwnerWithProperty();
  await openNextMonth(owner);

  await pressButton('Today');

  expect(await findMonthHeading(getDateFromToday(0))).toBeOnTheScreen();
});

test('shows the stays of another month without waiting for a request', async () => {
  const { owner, property } = await createOwnerWithProperty();
  const { startDate } = await createTestStay(owner, property, getRangeInMonth(11, 5, 8));
  await renderCachedApp(owner);
  pauseRequests();
  await pressButton(/Solbakken/);

  await swipeToMonth(startDate);

  expect(await findDay(startDate, 'booked, Ingrid Berg')).toBeOnTheScreen();
});

test('keeps the month when the pager reports offset 0', async () => {
  const { owner } = await createOwnerWithProperty();
  await openNextMonth(owner);

  await swipeToPage('month-pager', 0, MONTHS.length);

  expect(await findMonthHeading(getNextMonthDate(1))).toBeOnTheScreen();
});

test('draws one January bar for a stay across New Year', async () => {
  const { owner, property } = await createOwnerWithProperty();
  const year = getYear(getNextMonthDate(1));
  const range = { startDate: `${year}-12-30`, endDate: `${year + 1}-01-02` };
  await createTestStay(owner, property, { kind: 'blocked', title: 'Winter closure', ...range });
  await openNextMonth(owner);

  await swipeToMonth(`${year + 1}-01-01`);

  expect(await screen.findAllByLabelText(/^Winter closure, /)).toHaveLength(1);
});

test('marks the stay in progress as "Here now"', async () => {
  const { owner, property } = await createOwnerWithProperty();
  await createTestStay(owner, property, { startDate: getDateFromToday(0) });

  await openNextMonth(owner);

  expect(await screen.findByText('Here now')).toBeOnTheScreen();
});

test('labels seven nights of an owner as "Owner week"', async () => {
  const { owner, property } = await createOwnerWithProperty();
  await createTestStay(owner, property, getNextMonthRange(5, 12));

  await openNextMonth(owner);

  expect(await screen.findByText('IB Ingrid · Owner week')).toBeOnTheScreen();
});

test('refetches when the user returns from another screen', async () => {
  const { owner, property } = await createOwnerWithProperty();
  await openNextMonth(owner);
  await pressButton('Settings');
  await createTestStay(owner, property, getNextMonthRange(5, 8));

  await pressButton('Back');

  expect(await findDay(getNextMonthDate(5), 'booked, Ingrid Berg')).toBeOnTheScreen();
});

test('refetches every 30 seconds', async () => {
  const { owner, property } = await createOwnerWithProperty();
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  await openNextMonth(owner);
  await createTestStay(owner, property, getNextMonthRange(5, 8));

  const [runPoll] = setIntervalSpy.mock.calls.find(([, delayMs]) => delayMs === 30_000)!;
  setIntervalSpy.mockRestore();
  act(() => runPoll());

  expect(await findDay(getNextMonthDate(5), 'booked, Ingrid Berg')).toBeOnTheScreen();
});
