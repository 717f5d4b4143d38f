import { randomUUID } from 'node:crypto';
import { createTestMember, setUpProperty, type TestUser } from './factories.js';
import type { TestServer, TestServerOverrides } from './testServer.js';

type Caller = Pick<TestUser, 'api'>;

export function registerDevice({ api }: Caller, token: string, platform = 'ios') {
  return api.post('/device-tokens').send({ token, platform }).expect(204);
}

export function setPushEnabled({ api }: Caller, property: { id: string }, pushEnabled: boolean) {
  return api.put(`/properties/${property.id}/notifications`).send({ pushEnabled }).expect(204);
}

/** Adds a viewer who has push enabled and the device token "viewer-device". */
export async function setUpPushRecipient(overrides?: TestServerOverrides) {
  const fixture = await setUpProperty(overrides);
  const viewer = createTestMember(fixture.server, fixture.property, 'viewer');
  await registerDevice(viewer, 'viewer-device');
  await setPushEnabled(viewer, fixture.property, true);
  return { ...fixture, viewer };
}

/** Creates a stay through the API; by default a block of 10 to 14 July 2027. */
export async function postStay({ api }: Caller, property: { id: string }, fields: object = {}) {
  const stay = {
    id: randomUUID(),
    propertyId: property.id,
    kind: 'blocked',
    startDate: '2027-07-10',
    endDate: '2027-07-14',
    ...fields,
  };
  return (await api.post('/stays').send(stay).expect(201)).body;
}

export async function getSentMessages(server: TestServer) {
  await server.drainTasks();
  return server.push.sentMessages;
}

export async function getNotifiedTokens(server: TestServer) {
  return (await getSentMessages(server)).map(({ token }) => token).sort();
}
