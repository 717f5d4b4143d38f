import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { UserRow } from '../../src/db/schema/accounts.js';
import type { StayRow } from '../../src/db/schema/stays.js';
import type { Role } from '../../src/schemas/common.js';
import type { CreatePropertyRequest, Property } from '../../src/schemas/properties.js';
import { authorizeMember } from '../../src/services/authorization.js';
import { insertMembership } from '../../src/services/memberships.js';
import { createProperty } from '../../src/services/properties.js';
import { getProperty } from '../../src/services/propertyQueries.js';
import { createSession } from '../../src/services/sessions.js';
import { getStay, insertStayRow } from '../../src/services/stayQueries.js';
import { createUser } from '../../src/services/users.js';
import { startTestServer, type TestServer, type TestServerOverrides } from './testServer.js';

export type TestUser = ReturnType<typeof createTestUser>;

export function createApiClient(server: { url: string }, token: string) {
  return supertest.agent(server.url).auth(token, { type: 'bearer' });
}

/** Creates a signed-in user, whose `api` sends their session token. */
export function createTestUser(server: TestServer, fields: Partial<UserRow> = {}) {
  const user = createUser(server.context, {
    email: `${randomUUID()}@example.com`,
    displayName: 'Test User',
    locale: 'en',
    ...fields,
  });
  const token = createSession(server.context, user.id);
  return { ...user, token, api: createApiClient(server, token) };
}

export function createTestProperty(
  { context }: TestServer,
  owner: { id: string },
  fields: Partial<CreatePropertyRequest> = {},
) {
  const request = { id: randomUUID(), name: 'Solbakken', timezone: 'Europe/Oslo', ...fields };
  createProperty(context, owner.id, request);
  return getProperty(context, authorizeMember(context, owner.id, request.id));
}

export function createTestMember(
  server: TestServer,
  property: { id: string },
  role: Role,
  fields: Partial<UserRow> = {},
) {
  const user = createTestUser(server, fields);
  const membership = insertMembership(server.context, {
    propertyId: property.id,
    userId: user.id,
    role,
  });
  return { ...user, membershipId: membership.id };
}

/** Inserts a stay without applying the stay rules; by default a block of 10 to 14 July 2027. */
export function createTestStay(
  { db, clock }: TestServer,
  property: Property,
  fields: Partial<StayRow> = {},
) {
  const id = fields.id ?? randomUUID();
  insertStayRow(db, {
    id,
    propertyId: property.id,
    kind: 'blocked',
    startDate: '2027-07-10',
    endDate: '2027-07-14',
    guestEmail: null,
    guestUserId: null,
    title: null,
    note: null,
    source: 'app',
    importUid: null,
    createdBy: property.createdBy,
    updatedAt: clock.now(),
    ...fields,
  });
  return getStay(db, id);
}

/** Starts a server that has one property and its owner. Today is 1 July 2027. */
export async function setUpProperty(overrides?: TestServerOverrides) {
  const server = await startTestServer(overrides);
  const user = createTestUser(server, { email: 'ingrid@example.com', displayName: 'Ingrid Berg' });
  const property = createTestProperty(server, user);
  const { membershipId } = authorizeMember(server.context, user.id, property.id);
  return { server, owner: { ...user, membershipId }, property };
}
