import { describe, expect, it } from 'vitest';
import {
  createTestMember,
  createTestProperty,
  createTestStay,
  setUpProperty,
} from '../support/factories.js';
import { requestFeed } from '../support/feed.js';

describe('POST /properties/:id/feed/reset', () => {
  it('makes the previous URL return 404', async () => {
    const { server, owner, property } = await setUpProperty();

    await owner.api.post(`/properties/${property.id}/feed/reset`);

    expect((await requestFeed(server, property)).status).toBe(404);
  });

  it('returns a new URL that lists the stays', async () => {
    const { server, owner, property } = await setUpProperty();
    const stay = createTestStay(server, property);

    const response = await owner.api.post(`/properties/${property.id}/feed/reset`);

    expect((await requestFeed(server, response.body)).text).toContain(`UID:${stay.id}@app`);
  });

  it('stores one notice per member after repeated resets', async () => {
    const { server, owner, property } = await setUpProperty();
    const viewer = createTestMember(server, property, 'viewer');

    await owner.api.post(`/properties/${property.id}/feed/reset`);
    await owner.api.post(`/properties/${property.id}/feed/reset`);

    const response = await viewer.api.get(`/properties/${property.id}`);
    expect(response.body.notices).toEqual(['feedReset']);
  });

  it("leaves the owner's other property unchanged", async () => {
    const { server, owner, property } = await setUpProperty();
    const otherProperty = createTestProperty(server, owner);

    await owner.api.post(`/properties/${property.id}/feed/reset`);

    const response = await owner.api.get(`/properties/${otherProperty.id}`);
    expect(response.body).toEqual(otherProperty);
  });
});
