import { screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { updateStay, type CreateStayRequest, type Stay } from '../../src/api/generated';
import {
  findAvailableDay,
  findDay,
  getNextMonthDate,
  getNextMonthRange,
  listSavedStays,
  openNextMonth,
  pressStayBar,
  selectNextMonthRange,
} from '../support/calendar';
import { createOwnerWithProperty, createTestStay, deleteTestStay } from '../support/factories';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { pauseRequests, resumeRequests, setNetworkState } from '../support/network';

async function openCalendarWithStay(fields: Partial<CreateStayRequest> = {}) {
  const { owner, property } = await createOwnerWithProperty();
  const stay = await createTestStay(owner, property, { ...getNextMonthRange(5, 8), ...fields });
  const gateways = await openNextMonth(owner);
  const editOnOtherDevice = (changes: Partial<Stay>) =>
    updateStay({ client: owner.client, path: { id: stay.id }, body: { ...stay, ...changes } });
  return {
    ...gateways,
    owner,
    stay,
    editOnOtherDevice,
    listStays: () => listSavedStays(owner, property),
  };
}

async function openEditForm(barName = 'Ingrid Berg') {
  await pressStayBar(barName);
  await pressButton('Edit');
  await screen.findByLabelText('Save');
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Stay saved');
}

describe('Stay detail', () => {
  test('shows the title, nights, note and creator', async () => {
    await openCalendarWithStay({ title: 'Berry weekend', note: 'We bring firewood.' });

    await pressStayBar('Ingrid Berg');

    expect(await screen.findByRole('heading', { name: 'Berry weekend' })).toBeOnTheScreen();
    expect(screen.getByText('3 nights')).toBeOnTheScreen();
    expect(screen.getByText('We bring firewood.')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Added by Ingrid Berg · Last changed \d+ \w+, \d\d:\d\d$/),
    ).toBeOnTheScreen();
  });

  test('shows the arrival and the departure day', async () => {
    const { stay } = await openCalendarWithStay();

    await pressStayBar('Ingrid Berg');

    expect(
      await screen.findByText(format(parseISO(stay.startDate), 'EEE d MMM')),
    ).toBeOnTheScreen();
    expect(screen.getByText(format(parseISO(stay.endDate), 'EEE d MMM'))).toBeOnTheScreen();
  });

  test('shows "Your stay" to the guest', async () => {
    await openCalendarWithStay();

    await pressStayBar('Ingrid Berg');

    await screen.findByText('Download invite');
    expect(screen.getByText('Your stay')).toBeOnTheScreen();
  });

  test('hides "Your stay" from other members', async () => {
    await openCalendarWithStay({ guestEmail: 'sara@example.com' });

    await pressStayBar('sara@example.com');

    await screen.findByText('Download invite');
    expect(screen.queryByText('Your stay')).not.toBeOnTheScreen();
  });

  test('disables Edit and Delete offline', async () => {
    await openCalendarWithStay();
    await pressStayBar('Ingrid Berg');

    setNetworkState('offline');

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('deletes the stay after confirmation', async () => {
    const { dialog } = await openCalendarWithStay();
    await pressStayBar('Ingrid Berg');

    await pressButton('Delete');
    await dialog.pressConfirm();

    expect(await findAvailableDay(getNextMonthDate(5))).toBeOnTheScreen();
  });

  test('reports a deletion that fails after the sheet was closed', async () => {
    const { dialog, editOnOtherDevice } = await openCalendarWithStay();
    await findDay(getNextMonthDate(5), 'booked, Ingrid Berg');
    pauseRequests();
    await pressStayBar('Ingrid Berg');
    await pressButton('Delete');
    await dialog.pressConfirm();
    await editOnOtherDevice({ title: 'Ski trip' });

    await pressButton('Close');
    resumeRequests();

    expect(await screen.findByText(/^This stay changed/)).toBeOnTheScreen();
  });

  test('keeps the stay when the deletion is cancelled', async () => {
    const { dialog, stay, listStays } = await openCalendarWithStay();
    await pressStayBar('Ingrid Berg');

    await pressButton('Delete');
    await dialog.pressCancel();

    expect(await listStays()).toEqual([stay]);
  });

  test('reports a stay that was deleted on another device', async () => {
    const { owner, stay } = await openCalendarWithStay();
    await deleteTestStay(owner, stay);

    await pressStayBar('Ingrid Berg');

    expect(await screen.findByText('This stay was removed')).toBeOnTheScreen();
  });
});

describe('Edit', () => {
  test('moves the stay to dates picked on the calendar', async () => {
    const { listStays } = await openCalendarWithStay();
    await openEditForm();

    await pressButton(/Change dates/);
    await selectNextMonthRange(6, 12);
    await saveForm();

    expect(await listStays()).toMatchObject([getNextMonthRange(6, 12)]);
  });

  test('returns to Stay detail with the saved change', async () => {
    await openCalendarWithStay();
    await openEditForm();

    await fillField('Title (optional)', 'Easter');
    await saveForm();

    expect(await screen.findByRole('heading', { name: 'Easter' })).toBeOnTheScreen();
  });

  test('turns a block into a booking', async () => {
    const { owner, listStays } = await openCalendarWithStay({ kind: 'blocked' });
    await openEditForm('Blocked');

    await selectOption('Booked');
    await selectOption('Ingrid Berg');
    await saveForm();

    expect(await listStays()).toMatchObject([{ kind: 'booked', guestUserId: owner.id }]);
  });

  test('reloads the stay and keeps the draft when version is stale', async () => {
    const { editOnOtherDevice } = await openCalendarWithStay();
    await openEditForm();
    await fillField('Note', 'My note');
    await editOnOtherDevice({ title: 'Their title' });

    await pressButton('Save');

    expect(await screen.findByText('This stay changed; review and save again')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByDisplayValue('Their title')).toBeOnTheScreen());
    expect(screen.getByDisplayValue('My note')).toBeOnTheScreen();
  });

  test("saves the user's whole date range after a conflicting change of dates", async () => {
    const { editOnOtherDevice, listStays } = await openCalendarWithStay();
    await openEditForm();
    await pressButton(/Change dates/);
    await selectNextMonthRange(5, 10);
    await editOnOtherDevice(getNextMonthRange(20, 22));
    await pressButton('Save');
    await screen.findByText('This stay changed; review and save again');

    await saveForm();

    expect(await listStays()).toMatchObject([getNextMonthRange(5, 10)]);
  });
});
