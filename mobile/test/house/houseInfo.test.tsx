import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, ScrollView } from 'react-native';
import { addMember } from '../support/factories';
import { createTestHouse } from '../support/houseInfo';
import { pressButton, toggleCheckbox } from '../support/interactions';
import { setNetworkState } from '../support/network';
import { renderApp, restartApp } from '../support/renderApp';
import { openHouseInfo, renderHouseInfo } from '../support/renderHouseInfo';

const emergencyContacts = [{ label: 'Plumber', phone: '+47 912 34 567' }];
const checkOutNotes = 'Before you go:\n- Water off\n- Lock up';

test('acceptance check 5: a viewer reads the house info and has no Edit buttons', async () => {
  const { owner, property } = await createTestHouse({ houseRules: 'No shoes inside.' });
  await renderApp({ user: await addMember(owner, property, 'viewer') });
  await openHouseInfo();
  expect(screen.getByText('No shoes inside.')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /Edit|Nothing here yet/ })).toEqual([]);
});

test('gives a maintainer an Edit button for every section', async () => {
  const { owner, property } = await createTestHouse();
  await renderApp({ user: await addMember(owner, property, 'maintainer') });

  await openHouseInfo();

  expect(screen.getAllByRole('button', { name: /^Edit /, disabled: false })).toHaveLength(7);
});

test('copies the address', async () => {
  await renderHouseInfo({ address: 'Solbakkvegen 12' });
  await pressButton('Copy address');
  await screen.findByText('Address copied');
  expect(setStringAsync).toHaveBeenCalledWith('Solbakkvegen 12');
});

test('calls an emergency contact', async () => {
  await renderHouseInfo({ emergencyContacts });
  await pressButton(/Call Plumber/);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+4791234567');
});

test('explains a call that the device cannot start', async () => {
  await renderHouseInfo({ emergencyContacts });
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for tel:'));
  await pressButton(/Call Plumber/);
  expect(await screen.findByText(/could not start the call/)).toBeOnTheScreen();
});

test('scrolls to the section of a shortcut', async () => {
  await renderHouseInfo();
  fireEvent(screen.getByText('Emergency contacts'), 'layout', {
    nativeEvent: { layout: { y: 900 } },
  });
  await pressButton('Emergency');
  // The section's offset, plus the 219-point hero, minus the 56-point header and a 4-point margin.
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1059, animated: true });
});

test('disables every Edit button offline', async () => {
  await renderHouseInfo();
  setNetworkState('offline');
  expect(await screen.findAllByRole('button', { name: /^Edit /, disabled: true })).toHaveLength(7);
});

test('keeps an item that was checked offline after a restart', async () => {
  const { gateways } = await renderHouseInfo({ checkOutNotes });
  setNetworkState('offline');
  await toggleCheckbox('Water off');
  await restartApp(gateways);
  await openHouseInfo();
  await screen.findByText('1 of 2 done');
  expect(screen.getByRole('checkbox', { name: 'Water off' })).toBeChecked();
});

test('clears a checklist', async () => {
  await renderHouseInfo({ checkOutNotes });
  await toggleCheckbox('Water off');
  await pressButton('Clear ticks');
  expect(screen.getByRole('checkbox', { name: 'Water off' })).not.toBeChecked();
});
