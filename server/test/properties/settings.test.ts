import { describe, expect, it } from 'vitest';
import { countRows } from '../../src/db/database.js';
import { invites, memberships } from '../../src/db/schema/members.js';
import { emergencyContacts } from '../../src/db/schema/properties.js';
import { stays } from '../../src/db/schema/stays.js';
import { createTestProperty, createTestStay, setUpProperty } from '../support/factories.js';
import { listPhotoFiles, setUpPhotos } from '../support/photos.js';

describe('PATCH /properties/:id/settings', () => {
  it.each([
    [3, '2027-10-01'],
    [6, '2028-01-01'],
    [9, '2028-04-01'],
    [12, '2028-07-01'],
  ])('ends a window of %i months on %s', async (bookingWindowMonths, bookingWindowEndDate) => {
    const { owner, property } = await setUpProperty();

    const response = await owner.api
      .patch(`/properties/${property.id}/settings`)
      .send({ bookingWindowMonths });

    expect(response.body).toMatchObject({ bookingWindowMonths, bookingWindowEndDate });
  });

  it('changes name and time zone without incrementing version', async () => {
    const { owner, property } = await setUpProperty();
    const settings = { name: 'Fjellro', timezone: 'Pacific/Kiritimati' };

    const response = await owner.api.patch(`/properties/${property.id}/settings`).send(settings);

    expect(response.body).toMatchObject({ ...settings, today: '2027-07-02', version: 1 });
  });

  it('leaves existing stays unchanged when the window is shortened', async () => {
    const { server, owner, property } = await setUpProperty();
    const stay = createTestStay(server, property, {
      startDate: '2028-02-01',
      endDate: '2028-02-08',
    });

    await owner.api
      .patch(`/properties/${property.id}/settings`)
      .send({ bookingWindowMonths: 3 })
      .expect(200);

    expect((await owner.api.get(`/stays/${stay.id}`)).body).toEqual(stay);
  });
});

describe('DELETE /properties/:id', () => {
  it('keeps the property when confirmName differs from its name', async () => {
    const { owner, property } = await setUpProperty();

    const response = await owner.api.delete(`/properties/${property.id}?confirmName=Fjellro`);

    expect(response).toMatchObject({ status: 422, body: { code: 'confirmation_mismatch' } });
    expect((await owner.api.get('/properties')).body).toHaveLength(1);
  });

  it('deletes stays, memberships, invites and contacts', async () => {
    const { server, owner, property } = await setUpProperty();
    createTestStay(server, property);
    await owner.api
      .post('/invites')
      .send({ propertyId: property.id, email: 'sara@example.com', role: 'viewer' })
      .expect(201);
    await owner.api
      .patch(`/properties/${property.id}`)
      .send({ version: 1, emergencyContacts: [{ label: 'Plumber', phone: '68050134' }] })
      .expect(200);

    await owner.api.delete(`/properties/${property.id}?confirmName=Solbakken`).expect(204);

    const tables = [stays, memberships, invites, emergencyContacts];
    expect(tables.map((table) => countRows(server.db, table))).toEqual([0, 0, 0, 0]);
  });

  it('deletes the photo files', async () => {
    const { server, owner, property, addPhoto } = await setUpPhotos();
    await addPhoto();

    await owner.api.delete(`/properties/${property.id}?confirmName=Solbakken`);
    await server.drainTasks();

    expect(listPhotoFiles(server)).toEqual([]);
  });

  it("keeps another property's photo files", async () => {
    const { server, owner, addPhoto } = await setUpPhotos();
    const photo = await addPhoto();
    const deletedProperty = createTestProperty(server, owner, { name: 'Fjellro' });

    await owner.api.delete(`/properties/${deletedProperty.id}?confirmName=Fjellro`).expect(204);
    await server.drainTasks();

    expect((await owner.api.get(photo.url)).status).toBe(200);
  });

  it('keeps another property of the same name', async () => {
    const { server, owner, property } = await setUpProperty();
    const otherProperty = createTestProperty(server, owner, { name: 'Solbakken' });

    await owner.api.delete(`/properties/${property.id}?confirmName=Solbakken`);

    expect((await owner.api.get('/properties')).body).toMatchObject([{ id: otherProperty.id }]);
  });
});
