import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpProperty } from '../support/factories.js';

async function createNamedProperty(name) {
  const { owner } = await setUpProperty();
  const request = { id: randomUUID(), name, timezone: 'UTC' };
  const { body: property } = await owner.api.post('/properties').send(request).expect(201);
  return { api: owner.api, request, property };
}

describe.each([
  ['a lone surrogate', 'Hytta \ud83c'],
  ['a NUL character', 'Hytta\0nord'],
])('a property whose name contains %s', (_description, name) => {
  it('is returned by a retried request', async () => {
    const { api, request, property } = await createNamedProperty(name);

    expect((await api.post('/properties').send(request)).body).toEqual(property);
  });

  it('is deleted by the name that the server returned', async () => {
    const { api, property } = await createNamedProperty(name);

    const response = await api
      .delete(`/properties/${property.id}`)
      .query({ confirmName: property.name });

    expect(response.status).toBe(204);
  });
});
