import { screen } from '@testing-library/react-native';
import { createTestHouse, type HouseInfoFields } from './houseInfo';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

/** Starts at the property list. */
export async function openHouseInfo() {
  await pressButton(/Solbakken/);
  await pressButton('House info');
  await screen.findByText('House rules');
}

export async function renderHouseInfo(fields: HouseInfoFields = {}, photoCount = 0) {
  const house = await createTestHouse(fields, photoCount);
  const gateways = await renderApp({ user: house.owner });
  await openHouseInfo();
  return { ...house, gateways };
}
