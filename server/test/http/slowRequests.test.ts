import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { describe, expect, it } from 'vitest';
import { createTestMember, setUpProperty } from '../support/factories.js';

/** Sends only the headers of a POST. Returns a function that sends the body and gets the status. */
async function startPost(server, { token }, path) {
  const request = createRequest(server.url + path, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');
  return async (body) => {
    const [response] = await once(request.end(JSON.stringify(body)), 'response');
    return response.resume().statusCode;
  };
}

describe('a request whose body is still arriving', () => {
  it('returns 401 after a sign-out', async () => {
    const { server, owner } = await setUpProperty();
    const sendBody = await startPost(server, owner, '/device-tokens');

    await owner.api.post('/auth/sign-out').expect(204);

    expect(await sendBody({ token: 'device', platform: 'ios' })).toBe(401);
  });

  it('returns 401 after the account is deleted', async () => {
    const { server, owner } = await setUpProperty();
    const sendBody = await startPost(server, owner, '/properties');

    await owner.api.delete('/account').expect(204);

    expect(await sendBody({ id: randomUUID(), name: 'Fjellro', timezone: 'UTC' })).toBe(401);
  });

  it('returns 403 after the caller is demoted', async () => {
    const { server, owner, property } = await setUpProperty();
    const member = createTestMember(server, property, 'owner');
    const sendBody = await startPost(server, member, '/invites');

    await owner.api.put(`/members/${member.membershipId}`).send({ role: 'viewer' }).expect(200);

    const invite = { propertyId: property.id, email: 'ole@example.com', role: 'owner' };
    expect(await sendBody(invite)).toBe(403);
  });
});
