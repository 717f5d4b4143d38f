import { screen } from '@testing-library/react-native';
import { reopenApp } from '../support/device';
import { fillField, pressButton, selectOption } from '../support/interactions';
import { setNetworkState } from '../support/network';
import { renderHouseInfo } from '../support/renderHouseInfo';

const PLUMBER = { label: 'Plumber', phone: '912 34 567' };

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Saved');
}

async function renderRulesDraft() {
  const house = await renderHouseInfo({ description: 'Timber cabin.' });
  await pressButton('Edit house rules');
  await fillField('House rules', 'No shoes.');
  return house;
}

describe('text section', () => {
  test.each([
    ['Description', 'description'],
    ['Check-in', 'checkInNotes'],
    ['Check-out', 'checkOutNotes'],
    ['House rules', 'houseRules'],
  ])('saves and shows %s', async (title, field) => {
    const { fetchProperty } = await renderHouseInfo();
    await pressButton(`Edit ${title.toLowerCase()}`);
    await fillField(title, ' New text. ');
    await saveForm();
    expect(await screen.findByText('New text.')).toHaveProp('selectable', true);
    expect(await fetchProperty()).toMatchObject({ [field]: 'New text.' });
  });

  test('asks before discarding a draft', async () => {
    const { gateways } = await renderRulesDraft();
    await pressButton('Close');
    expect((await gateways.dialog.findDialog()).title).toBe('Discard your changes?');
  });

  test('treats a retry after a lost response as saved', async () => {
    await renderRulesDraft();
    setNetworkState('responseTimeout');
    await pressButton('Save');
    await screen.findByText(/taking too long/);
    setNetworkState('online');
    await pressButton('Try again');
    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });
});

describe('stale save', () => {
  async function renderConflict() {
    const house = await renderRulesDraft();
    await house.updateOnServer({ houseRules: 'No dogs.' });
    await pressButton('Save');
    await screen.findByText('Their version');
    return house;
  }

  test("shows the other member's text beside the draft", async () => {
    await renderConflict();
    expect(screen.getByText('No dogs.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('No shoes.')).toBeOnTheScreen();
  });

  test('stores the draft on the second save', async () => {
    const { fetchProperty } = await renderConflict();
    await saveForm();
    expect((await fetchProperty()).houseRules).toBe('No shoes.');
  });

  test('does not overwrite an edit that a background refetch loaded', async () => {
    const { updateOnServer, fetchProperty } = await renderRulesDraft();
    await updateOnServer({ houseRules: 'No dogs.' });
    reopenApp();
    await screen.findByText('No dogs.', { includeHiddenElements: true });
    await pressButton('Save');
    await screen.findByText('Their version');
    expect((await fetchProperty()).houseRules).toBe('No dogs.');
  });

  test('saves at once after an edit to another section', async () => {
    const { updateOnServer, fetchProperty } = await renderRulesDraft();
    await updateOnServer({ description: 'Log cabin.' });
    await saveForm();
    expect(await fetchProperty()).toMatchObject({
      description: 'Log cabin.',
      houseRules: 'No shoes.',
    });
  });
});

describe('address and facts', () => {
  test('saves an amenity that was typed but not added', async () => {
    const { fetchProperty } = await renderHouseInfo({ amenities: ['Sauna'] });
    await pressButton('Edit address & facts');
    await pressButton('Add your own');
    await fillField('What else is there?', 'Kayak');
    await saveForm();
    expect((await fetchProperty()).amenities).toEqual(['Sauna', 'Kayak']);
  });

  test('saves a custom heating kind', async () => {
    await renderHouseInfo();
    await pressButton('Edit address & facts');
    await pressButton(/Heating/);
    await selectOption('Something else');
    await fillField('How is it heated?', 'Pellets');
    await saveForm();
    expect(await screen.findByText('Pellets')).toBeOnTheScreen();
  });

  test('rejects a size that is not a number', async () => {
    await renderHouseInfo();
    await pressButton('Edit address & facts');
    await fillField('Size in square metres', '8,4,5');
    await pressButton('Save');
    expect(await screen.findByText('Enter a number.')).toBeOnTheScreen();
  });
});

describe('emergency contacts', () => {
  test('saves a contact and drops a blank one', async () => {
    const { fetchProperty } = await renderHouseInfo();
    await pressButton('Edit emergency contacts');
    await fillField('Name', PLUMBER.label);
    await fillField('Phone number', PLUMBER.phone);
    await pressButton('Add a contact');
    await saveForm();
    expect((await fetchProperty()).emergencyContacts).toMatchObject([PLUMBER]);
  });

  test('requires a phone number', async () => {
    await renderHouseInfo();
    await pressButton('Edit emergency contacts');
    await fillField('Name', PLUMBER.label);
    await pressButton('Save');
    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });

  test('removes a contact', async () => {
    const { fetchProperty } = await renderHouseInfo({ emergencyContacts: [PLUMBER] });
    await pressButton('Edit emergency contacts');
    await pressButton('Remove contact 1');
    await saveForm();
    expect((await fetchProperty()).emergencyContacts).toEqual([]);
  });

  test('names the limit of 20 contacts', async () => {
    await renderHouseInfo({ emergencyContacts: Array(20).fill(PLUMBER) });
    await pressButton('Edit emergency contacts');
    expect(await screen.findByText(/at most 20 emergency contacts/)).toBeOnTheScreen();
  });
});
