import * as api from '../../src/api/generated';
import { createOwnerWithProperty, createTestPhoto, fetchTestProperty } from './factories';

export type HouseInfoFields = Omit<api.UpdateHouseInfoRequest, 'version'>;

/** Creates an owner and a property, with functions that read and change it outside the app. */
export async function createTestHouse(fields: HouseInfoFields = {}, photoCount = 0) {
  const { owner, property } = await createOwnerWithProperty();
  const request = { client: owner.client, path: { id: property.id } };

  const fetchProperty = () => fetchTestProperty(owner, property);

  async function updateOnServer(changes: HouseInfoFields) {
    const { version } = await fetchProperty();
    await api.updateHouseInfo({ ...request, body: { ...changes, version } });
  }

  await updateOnServer(fields);
  const photoIds: string[] = [];
  while (photoIds.length < photoCount) photoIds.push((await createTestPhoto(owner, property)).id);
  return { owner, property, photoIds, fetchProperty, updateOnServer };
}
