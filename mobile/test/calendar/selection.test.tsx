import { act, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { palettes } from '../../src/theme';
import {
  findDay,
  getNextMonthDate,
  getNextMonthRange,
  listDaysOfKind,
  listSavedStays,
  openNextMonth,
  pressDay,
  pressStayBar,
  selectNextMonthRange,
  swipeToMonth,
} from '../support/calendar';
import { getDateFromToday, getDateInMonth } from '../support/dates';
import { addMember, createOwnerWithProperty, createTestStay } from '../support/factories';
import { pressButton } from '../support/interactions';
import { setNetworkState } from '../support/network';

describe('blocking', () => {
  test('acceptance check 2: blocks the nights of the 10th to the 13th', async () => {
    const { owner } = await createOwnerWithProperty();
    await openNextMonth(owner);

    await selectNextMonthRange(10, 14);
    await pressButton('Block');

    expect(await screen.findByText('4 nights blocked')).toBeOnTheScreen();
    await waitFor(() => expect(listDaysOfKind('blocked')).toEqual([10, 11, 12, 13]));
  });

  test('blocks one night after a single tap', async () => {
    const { owner } = await createOwnerWithProperty();
    await openNextMonth(owner);

    await pressDay(getNextMonthDate(10));
    await pressButton('Block');

    await waitFor(() => expect(listDaysOfKind('blocked')).toEqual([10]));
  });

  test('keeps the selection across a month change', async () => {
    const { owner, property } = await createOwnerWithProperty();
    const range = { startDate: getNextMonthDate(27), endDate: getDateInMonth(2, 3) };
    await openNextMonth(owner);

    await pressDay(range.startDate);
    await swipeToMonth(range.endDate);
    await pressDay(range.endDate);
    await pressButton('Block');

    await screen.findByText(/nights blocked/);
    expect(await listSavedStays(owner, property)).toMatchObject([range]);
  });

  test("accepts another stay's first day as the departure day", async () => {
    const { owner, property } = await createOwnerWithProperty();
    await createTestStay(owner, property, getNextMonthRange(12, 15));
    await openNextMonth(owner);

    await selectNextMonthRange(10, 12);
    await pressButton('Block');

    await waitFor(() => expect(listDaysOfKind('blocked')).toEqual([10, 11]));
  });

  test('saves one block when a request is retried after a lost response', async () => {
    const { owner, property } = await createOwnerWithProperty();
    await openNextMonth(owner);
    await selectNextMonthRange(10, 14);

    setNetworkState('responseTimeout');
    await pressButton('Block');
    await screen.findByText(/taking too long/);
    setNetworkState('online');
    await pressButton('Try again');

    await screen.findByText('4 nights blocked');
    expect(await listSavedStays(owner, property)).toHaveLength(1);
  });
});

test('clears the selection when a notification opens a stay', async () => {
  const { owner, property } = await createOwnerWithProperty();
  const { id: stayId, startDate } = await createTestStay(owner, property, getNextMonthRange(5, 8));
  const { push } = await openNextMonth(owner);
  await pressDay(getNextMonthDate(10));

  act(() => push.emitOpen({ propertyId: property.id, stayId, startDate, action: 'changed' }));
  await screen.findByText('Download invite');
  await pressButton('Close');

  expect(await findDay(getNextMonthDate(10))).not.toBeSelected();
});

test('announces the selected nights to the screen reader', async () => {
  const { owner } = await createOwnerWithProperty();
  await openNextMonth(owner);

  await selectNextMonthRange(10, 19);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('9 nights'),
  );
});

describe('Mark available', () => {
  test('acceptance check 8: splits a block around the unblocked nights', async () => {
    const { owner, property } = await createOwnerWithProperty();
    await createTestStay(owner, property, { kind: 'blocked', ...getNextMonthRange(1, 10) });
    await openNextMonth(owner);

    await selectNextMonthRange(4, 6);
    await pressButton('Mark available');

    await waitFor(() => expect(listDaysOfKind('blocked')).toEqual([1, 2, 3, 6, 7, 8, 9]));
  });

  test('offers to open a booking in the range', async () => {
    const { owner, property } = await createOwnerWithProperty();
    await createTestStay(owner, property, { title: 'Ski trip', ...getNextMonthRange(5, 8) });
    const { dialog } = await openNextMonth(owner);

    await selectNextMonthRange(4, 10);
    await pressButton('Mark available');
    await dialog.pressConfirm();

    expect(await screen.findByRole('heading', { name: 'Ski trip' })).toBeOnTheScreen();
  });
});

describe('booking window', () => {
  const distantDate = getDateInMonth(4, 15);

  async function openAsMaintainer() {
    const { owner, property } = await createOwnerWithProperty({ bookingWindowMonths: 3 });
    await openNextMonth(await addMember(owner, property, 'maintainer'));
    return { owner, property };
  }

  test('acceptance check 4: dims a day four months ahead', async () => {
    await openAsMaintainer();
    await swipeToMonth(distantDate);

    const day = await findDay(distantDate, 'outside the booking window');

    expect(within(day).getByText('15')).toHaveStyle({ color: palettes.light.textSecondary });
  });

  test('acceptance check 4: rejects a booking four months ahead', async () => {
    const { owner, property } = await openAsMaintainer();
    await selectNextMonthRange(10, 12);
    await pressButton('Book');

    await pressButton(/Change dates/);
    await swipeToMonth(distantDate);
    await pressDay(distantDate);
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Stays can only be booked until/);
    expect(await listSavedStays(owner, property)).toEqual([]);
  });

  test('disables Book and Block for a maintainer beyond the window', async () => {
    await openAsMaintainer();
    await swipeToMonth(distantDate);

    await pressDay(distantDate);

    expect(screen.getByText(/Stays can be booked until/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Book')).toBeDisabled();
    expect(screen.getByLabelText('Block')).toBeDisabled();
  });

  test('disables Book and Block for a night in the past', async () => {
    const yesterday = getDateFromToday(-1);
    await openNextMonth((await createOwnerWithProperty()).owner);
    await swipeToMonth(yesterday);

    await pressDay(yesterday);

    expect(screen.getByText(/^Nights that have passed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Book')).toBeDisabled();
    expect(screen.getByLabelText('Block')).toBeDisabled();
  });

  test('lets an owner block beyond the window', async () => {
    const { owner } = await createOwnerWithProperty({ bookingWindowMonths: 3 });
    await openNextMonth(owner);
    await swipeToMonth(distantDate);

    await pressDay(distantDate);
    await pressButton('Block');

    await waitFor(() => expect(listDaysOfKind('blocked')).toEqual([15]));
  });
});

describe('viewer', () => {
  async function openAsViewer() {
    const { owner, property } = await createOwnerWithProperty();
    await createTestStay(owner, property, {
      kind: 'blocked',
      title: 'Roof repair',
      ...getNextMonthRange(5, 8),
    });
    await openNextMonth(await addMember(owner, property, 'viewer'));
  }

  test("acceptance check 5: lists a tapped day's stays without actions", async () => {
    await openAsViewer();

    await pressDay(getNextMonthDate(6));

    expect(screen.getByRole('button', { name: /^Roof repair/ })).toBeOnTheScreen();
    expect(screen.queryByText(/^(Book|Block|Mark available)$/)).not.toBeOnTheScreen();
  });

  test('acceptance check 5: hides Edit and Delete in Stay detail', async () => {
    await openAsViewer();

    await pressStayBar('Roof repair');

    await screen.findByRole('heading', { name: 'Roof repair' });
    expect(screen.queryByText(/^(Edit|Delete)$/)).not.toBeOnTheScreen();
  });
});
