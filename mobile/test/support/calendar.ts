import { fireEvent, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { listStays, type Property } from '../../src/api/generated';
import { getMonthIndex, MONTHS } from '../../src/lib/months';
import { getDateInMonth, getRangeInMonth } from './dates';
import type { TestUser } from './factories';
import { pressButton, swipeToPage } from './interactions';
import { renderApp } from './renderApp';

/** A day of next month, which is inside the booking window whatever today's date is. */
export function getNextMonthDate(dayOfMonth: number) {
  return getDateInMonth(1, dayOfMonth);
}

export function getNextMonthRange(startDay: number, endDay: number) {
  return getRangeInMonth(1, startDay, endDay);
}

/**
 * Fires the native events of a swipe to the month of `date`. Jest does not scroll, so this is also
 * how a month's days get rendered after a button has changed the heading.
 */
export async function swipeToMonth(date: string) {
  await swipeToPage('month-pager', getMonthIndex(date), MONTHS.length);
  await findDay(date);
}

/** Starts the app as `user` and opens next month in the calendar of Solbakken. */
export async function openNextMonth(user: TestUser) {
  const gateways = await renderApp({ user });
  await pressButton(/Solbakken/);
  await swipeToMonth(getNextMonthDate(1));
  return gateways;
}

/** `status` is the end of the day's accessibility label, such as `blocked`. */
export function findDay(date: string, status?: string) {
  const spokenDate = format(parseISO(date), 'EEEE d MMMM');
  return screen.findByLabelText(
    new RegExp(status ? `^${spokenDate}, (today, )?${status}$` : `^${spokenDate}`),
  );
}

export function findAvailableDay(date: string) {
  return screen.findByLabelText(format(parseISO(date), 'EEEE d MMMM'));
}

export async function pressDay(date: string) {
  fireEvent.press(await findDay(date));
}

export async function selectNextMonthRange(startDay: number, endDay: number) {
  await pressDay(getNextMonthDate(startDay));
  await pressDay(getNextMonthDate(endDay));
}

/** The days of the shown month whose accessibility label names `kind`. */
export function listDaysOfKind(kind: 'booked' | 'blocked') {
  return screen
    .queryAllByLabelText(new RegExp(`, ${kind}`))
    .map((day) => Number(/\d+/.exec(day.props.accessibilityLabel)?.[0]));
}

/** Opens Stay detail through the first bar of the guest or block called `name`. */
export async function pressStayBar(name: string) {
  const [bar] = await screen.findAllByLabelText(new RegExp(`^${name}, `));
  fireEvent.press(bar!);
}

export async function listSavedStays(user: TestUser, { id }: Pick<Property, 'id'>) {
  return (await listStays({ client: user.client, path: { id } })).data;
}
