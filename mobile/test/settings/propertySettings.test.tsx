import { screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { listProperties, updatePropertySettings } from '../../src/api/generated';
import { addMember, createOwnerWithProperty, fetchTestProperty } from '../support/factories';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { setRole } from '../support/members';
import { setNetworkState } from '../support/network';
import { renderPropertyScreen } from '../support/renderApp';

async function renderAsOwner() {
  const { owner, property } = await createOwnerWithProperty();
  await renderPropertyScreen(owner, 'Settings');
  await screen.findByText('Booking window · Solbakken');
  const requestOptions = { client: owner.client, path: { id: property.id } };
  const fetchProperty = () => fetchTestProperty(owner, property);
  return { owner, property, requestOptions, fetchProperty };
}

describe('booking window', () => {
  test('saves the month count and shows the new end date', async () => {
    const { fetchProperty } = await renderAsOwner();

    await selectOption('3 months');

    await screen.findByText('Saved');
    const { bookingWindowMonths, bookingWindowEndDate } = await fetchProperty();
    const expectedDate = format(parseISO(bookingWindowEndDate), 'd MMMM yyyy');
    expect(bookingWindowMonths).toBe(3);
    expect(await screen.findByText(`Stays can be booked until ${expectedDate}.`)).toBeOnTheScreen();
  });

  test('keeps the previous month count when the save fails', async () => {
    await renderAsOwner();
    setNetworkState('timeout');

    await selectOption('3 months');

    expect(await screen.findByText(/This is taking too long/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '12 months' })).toBeChecked();
  });

  test('shows the read-only message after a demotion', async () => {
    const { owner, property } = await renderAsOwner();
    await setRole(await addMember(owner, property, 'owner'), property, owner, 'maintainer');

    await selectOption('3 months');

    await screen.findByText('Only an owner can change this.');
    expect(screen.getByText(/This is read-only for you/)).toBeOnTheScreen();
  });
});

test('shows a maintainer the booking window and no owner controls', async () => {
  const { owner, property } = await createOwnerWithProperty({ bookingWindowMonths: 6 });

  await renderPropertyScreen(await addMember(owner, property, 'maintainer'), 'Settings');

  expect(await screen.findByText('6 months')).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toHaveLength(0);
  expect(screen.queryAllByText(/Name and time zone|Delete property/)).toHaveLength(0);
});

test('disables the property settings offline', async () => {
  await renderAsOwner();

  setNetworkState('offline');

  await screen.findByRole('radio', { name: '3 months', disabled: true });
  expect(screen.getByRole('button', { name: 'Name and time zone' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete property' })).toBeDisabled();
});

describe('name and time zone', () => {
  async function renderForm() {
    const records = await renderAsOwner();
    await pressButton('Name and time zone');
    return records;
  }

  async function saveFinnishTimeZone() {
    await fillField('Search for a country or city', 'helsinki');
    await selectOption(/Finland/);
    await pressButton('Save');
    await screen.findByText('Saved');
  }

  test('renames the property', async () => {
    await renderForm();

    await fillField('Property name', ' Fjellro ');
    await pressButton('Save');

    expect(await screen.findByText('Booking window · Fjellro')).toBeOnTheScreen();
  });

  test('rejects a blank name', async () => {
    await renderForm();

    await fillField('Property name', ' ');
    await pressButton('Save');

    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('saves a time zone found by city', async () => {
    const { fetchProperty } = await renderForm();

    await saveFinnishTimeZone();

    expect((await fetchProperty()).timezone).toBe('Europe/Helsinki');
  });

  test('does not overwrite a concurrent rename', async () => {
    const { requestOptions, fetchProperty } = await renderForm();
    await updatePropertySettings({ ...requestOptions, body: { name: 'Fjellro' } });

    await saveFinnishTimeZone();

    expect((await fetchProperty()).name).toBe('Fjellro');
  });

  test('says when no time zone matches the search', async () => {
    await renderForm();

    await fillField('Search for a country or city', 'Geilo');

    expect(await screen.findByText(/Nothing found/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('stays disabled until the typed name matches', async () => {
    await renderAsOwner();
    await pressButton('Delete property');

    await fillField('Property name', 'Solbakke');

    expect(screen.getByRole('button', { name: 'Delete for everyone' })).toBeDisabled();
  });

  test('accepts the name in another case and with a typographic apostrophe', async () => {
    const { owner } = await createOwnerWithProperty({ name: "Ole's Solbakken" });
    await renderPropertyScreen(owner, 'Settings');
    await pressButton('Delete property');

    await fillField('Property name', 'Ole’s solbakken');

    expect(screen.getByRole('button', { name: 'Delete for everyone' })).toBeEnabled();
  });

  test('returns to the list without the property', async () => {
    const { owner } = await renderAsOwner();
    await pressButton('Delete property');

    await fillField('Property name', 'Solbakken ');
    await pressButton('Delete for everyone');

    expect(await screen.findByText('Add your first property')).toBeOnTheScreen();
    expect(screen.getByRole('status')).toHaveTextContent('Solbakken was deleted');
    expect((await listProperties({ client: owner.client })).data).toEqual([]);
  });
});
