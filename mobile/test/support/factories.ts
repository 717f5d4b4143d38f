import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as api from '../../src/api/generated';
import { createApiClient } from './apiClient';
import { getDateFromToday, TIME_ZONE } from './dates';
import { readMailedCode } from './outbox';

export const SAMPLE_IMAGE_PATH = path.resolve(__dirname, '../../assets/icon.png');

/** `client` calls the generated SDK as this user: `listProperties({ client: user.client })`. */
export type TestUser = ReturnType<typeof toTestUser>;
type UserFields = Partial<Omit<api.ConfirmSignUpRequest, 'code'>>;
type PropertyReference = Pick<api.Property, 'id'>;

function toTestUser(session: api.Session, password: string) {
  return { ...session.user, session, password, client: createApiClient(session.token) };
}

export function createUniqueEmail(localPart = 'user') {
  return `${localPart}.${randomUUID().slice(0, 8)}@example.com`;
}

export async function createTestUser({
  email = createUniqueEmail(),
  displayName = 'Ingrid Berg',
  password = 'test-password',
  locale = 'en',
}: UserFields = {}) {
  const client = createApiClient();
  await api.requestSignUpCode({ client, body: { email, locale } });
  const body = { email, code: await readMailedCode(email), password, displayName, locale };
  return toTestUser((await api.confirmSignUp({ client, body })).data, password);
}

/** Starts a new session for an existing account. */
export async function signInTestUser({ email, password }: api.SignInRequest) {
  const client = createApiClient();
  const { data } = await api.signInWithEmail({ client, body: { email, password } });
  return toTestUser(data, password);
}

export async function createTestProperty(
  owner: TestUser,
  fields: Partial<api.CreatePropertyRequest> = {},
) {
  const body = { id: randomUUID(), name: 'Solbakken', timezone: TIME_ZONE, ...fields };
  return (await api.createProperty({ client: owner.client, body })).data;
}

export async function createOwnerWithProperty(fields: Partial<api.CreatePropertyRequest> = {}) {
  const owner = await createTestUser();
  return { owner, property: await createTestProperty(owner, fields) };
}

export async function fetchTestProperty({ client }: TestUser, { id }: PropertyReference) {
  return (await api.getProperty({ client, path: { id } })).data;
}

export async function createTestInvite(
  owner: TestUser,
  { id }: PropertyReference,
  email: string,
  role: api.Role = 'viewer',
) {
  await api.createInvite({ client: owner.client, body: { propertyId: id, email, role } });
}

/** Creates a user who has accepted an invite and dismissed the "joined" notice. */
export async function addMember(
  owner: TestUser,
  { id }: PropertyReference,
  role: api.Role,
  { email = createUniqueEmail(role), ...fields }: UserFields = {},
) {
  await createTestInvite(owner, { id }, email, role);
  const member = await createTestUser({ email, displayName: 'Ole Dahl', ...fields });
  await api.dismissNotice({ client: member.client, path: { id, notice: 'joined' } });
  return member;
}

/** By default `creator` books two nights for themselves, starting tomorrow. */
export async function createTestStay(
  creator: TestUser,
  property: PropertyReference,
  { kind = 'booked', ...fields }: Partial<api.CreateStayRequest> = {},
) {
  const body = {
    id: randomUUID(),
    propertyId: property.id,
    kind,
    startDate: getDateFromToday(1),
    endDate: getDateFromToday(3),
    guestEmail: kind === 'booked' ? creator.email : null,
    ...fields,
  };
  return (await api.createStay({ client: creator.client, body })).data;
}

export async function deleteTestStay({ client }: TestUser, { id, version }: api.Stay) {
  await api.deleteStay({ client, path: { id }, query: { version } });
}

export async function createTestPhoto(creator: TestUser, property: PropertyReference) {
  const file = new File([await readFile(SAMPLE_IMAGE_PATH)], 'photo.png', { type: 'image/png' });
  const body = { id: randomUUID(), propertyId: property.id, file };
  return (await api.uploadPhoto({ client: creator.client, body })).data;
}
