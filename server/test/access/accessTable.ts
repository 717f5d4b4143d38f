import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { buildAllDayEvent, buildCalendar } from '../support/calendarFiles.js';
import { sampleJpeg } from '../support/photos.js';
import type { AccessFixture } from './accessFixture.js';

interface AccessGroup {
  /** 'ok' or an error code, for: owner, maintainer, viewer, non-member, anonymous. */
  expectedOutcomes: string[];
  /** By operationId. */
  requests: Record<string, (fixture: AccessFixture) => Test>;
}

const WEEK = { startDate: '2027-08-02', endDate: '2027-08-09' };
const CALENDAR_FILE = Buffer.from(buildCalendar(buildAllDayEvent(WEEK.startDate, WEEK.endDate)));
const ACCOUNT = {
  email: 'new@example.com',
  locale: 'en',
  displayName: 'New User',
  password: 'correct horse',
  code: '000000',
};
const PKCE_VALUE = 'x'.repeat(43);

const ownersOnly: AccessGroup = {
  expectedOutcomes: ['ok', 'forbidden', 'forbidden', 'not_found', 'unauthenticated'],
  requests: {
    updatePropertySettings: ({ api, propertyPath }) =>
      api.patch(`${propertyPath}/settings`).send({ name: 'Renamed' }),
    deleteProperty: ({ api, propertyPath }) => api.delete(`${propertyPath}?confirmName=Solbakken`),
    resetFeed: ({ api, propertyPath }) => api.post(`${propertyPath}/feed/reset`),
    updateMember: ({ api, membershipId }) =>
      api.put(`/members/${membershipId}`).send({ role: 'owner' }),
    removeMember: ({ api, membershipId }) => api.delete(`/members/${membershipId}`),
    listInvites: ({ api, propertyId }) => api.get('/invites').query({ propertyId }),
    createInvite: ({ api, propertyId }) =>
      api.post('/invites').send({ propertyId, email: ACCOUNT.email, role: 'owner' }),
    resendInvite: ({ api, inviteId }) => api.post(`/invites/${inviteId}/resend`),
    cancelInvite: ({ api, inviteId }) => api.delete(`/invites/${inviteId}`),
  },
};

const ownersAndMaintainers: AccessGroup = {
  expectedOutcomes: ['ok', 'ok', 'forbidden', 'not_found', 'unauthenticated'],
  requests: {
    updateHouseInfo: ({ api, propertyPath }) =>
      api.patch(propertyPath).send({ version: 1, heating: 'Wood' }),
    createStay: ({ api, stay }) => api.post('/stays').send({ ...stay, ...WEEK, id: randomUUID() }),
    updateStay: ({ api, stay }) => api.put(`/stays/${stay.id}`).send({ ...stay, ...WEEK }),
    deleteStay: ({ api, stay }) => api.delete(`/stays/${stay.id}?version=1`),
    markAvailable: ({ api, stay }) => api.post('/stays/mark-available').send(stay),
    uploadPhoto: ({ api, propertyId }) =>
      api
        .post('/photos')
        .field({ id: randomUUID(), propertyId })
        .attach('file', sampleJpeg, 'a.jpg'),
    updatePhoto: ({ api, photoId }) => api.patch(`/photos/${photoId}`).send({ caption: 'Lake' }),
    deletePhoto: ({ api, photoId }) => api.delete(`/photos/${photoId}`),
    reorderPhotos: ({ api, propertyPath, photoId }) =>
      api.put(`${propertyPath}/photo-order`).send({ photoIds: [photoId] }),
    previewImport: ({ api, propertyId }) =>
      api.post('/imports/preview').field({ propertyId }).attach('file', CALENDAR_FILE, 'a.ics'),
    commitImport: ({ api, propertyId }) =>
      api.post('/imports/commit').field({ propertyId }).attach('file', CALENDAR_FILE, 'a.ics'),
    previewRotation: (fixture) =>
      fixture.api.post('/rotations/preview').send(buildRotationRequest(fixture)),
    commitRotation: (fixture) =>
      fixture.api.post('/rotations/commit').send(buildRotationRequest(fixture)),
  },
};

const allMembers: AccessGroup = {
  expectedOutcomes: ['ok', 'ok', 'ok', 'not_found', 'unauthenticated'],
  requests: {
    getProperty: ({ api, propertyPath }) => api.get(propertyPath),
    dismissNotice: ({ api, propertyPath }) => api.delete(`${propertyPath}/notices/joined`),
    listStays: ({ api, propertyPath }) => api.get(`${propertyPath}/stays`),
    getStay: ({ api, stay }) => api.get(`/stays/${stay.id}`),
    listMembers: ({ api, propertyPath }) => api.get(`${propertyPath}/members`),
    getPhotoFile: ({ api, photoId }) => api.get(`/photos/${photoId}/file`),
    getPhotoThumbnail: ({ api, photoId }) => api.get(`/photos/${photoId}/thumbnail`),
    updateNotifications: ({ api, propertyPath }) =>
      api.put(`${propertyPath}/notifications`).send({ pushEnabled: true }),
  },
};

const signedInUsers: AccessGroup = {
  expectedOutcomes: ['ok', 'ok', 'ok', 'ok', 'unauthenticated'],
  requests: {
    signOut: ({ api }) => api.post('/auth/sign-out'),
    getAccount: ({ api }) => api.get('/account'),
    updateAccount: ({ api }) => api.patch('/account').send({ locale: 'nb' }),
    getAccountDeletionPreview: ({ api }) => api.get('/account/deletion-preview'),
    deleteAccount: ({ api }) => api.delete('/account'),
    listProperties: ({ api }) => api.get('/properties'),
    createProperty: ({ api }) =>
      api.post('/properties').send({ id: randomUUID(), name: 'Sjøbu', timezone: 'UTC' }),
    acceptPendingInvites: ({ api }) => api.post('/invites/accept'),
    redeemInvite: ({ api, inviteToken }) =>
      api.post('/invites/redeem').send({ token: inviteToken }),
    registerDeviceToken: ({ api }) =>
      api.post('/device-tokens').send({ token: 'device', platform: 'ios' }),
    unregisterDeviceToken: ({ api }) =>
      api.post('/device-tokens/unregister').send({ token: 'device' }),
  },
};

const publicOperations = [
  createPublicGroup('ok', {
    getHealth: ({ api }) => api.get('/health'),
    getCapabilities: ({ api }) => api.get('/capabilities'),
    requestSignUpCode: ({ api }) => api.post('/auth/sign-up').send(ACCOUNT),
    requestPasswordReset: ({ api }) => api.post('/auth/reset').send(ACCOUNT),
    getFeed: ({ api, feedPath }) => api.get(feedPath),
    getInvitePage: ({ api, inviteToken }) => api.get(`/invite/${inviteToken}`),
  }),
  // The remaining operations take a credential of their own, which no session token replaces.
  createPublicGroup('invalid_credentials', {
    signInWithEmail: ({ api }) => api.post('/auth/email').send(ACCOUNT),
  }),
  createPublicGroup('invalid_code', {
    confirmSignUp: ({ api }) => api.post('/auth/sign-up/confirm').send(ACCOUNT),
    confirmPasswordReset: ({ api }) => api.post('/auth/reset/confirm').send(ACCOUNT),
  }),
  createPublicGroup('invalid_pending_token', {
    requestOAuthEmailCode: ({ api }) =>
      api.post('/auth/oauth/email').send({ ...ACCOUNT, pendingToken: 'unknown' }),
    confirmOAuthEmail: ({ api }) =>
      api.post('/auth/oauth/email/confirm').send({ ...ACCOUNT, pendingToken: 'unknown' }),
  }),
  createPublicGroup('invalid_oauth_code', {
    exchangeOAuthCode: ({ api }) =>
      api.post('/auth/oauth/apple/exchange').send({ ...ACCOUNT, codeVerifier: PKCE_VALUE }),
  }),
  createPublicGroup('oauth_provider_unavailable', {
    startOAuth: ({ api }) =>
      api.get('/auth/oauth/apple/start').query({
        redirect_uri: 'app.kabino://oauth',
        state: 'state',
        code_challenge: PKCE_VALUE,
        code_challenge_method: 'S256',
      }),
  }),
  createPublicGroup('invalid_oauth_state', {
    handleOAuthCallback: ({ api }) => api.get('/auth/oauth/google/callback?state=unknown'),
    handleOAuthFormCallback: ({ api }) =>
      api.post('/auth/oauth/apple/callback').send('state=unknown'),
  }),
];

export const ACCESS_TABLE = [
  ownersOnly,
  ownersAndMaintainers,
  allMembers,
  signedInUsers,
  ...publicOperations,
].flatMap(({ expectedOutcomes, requests }) =>
  Object.entries(requests).map(([operationId, sendRequest]) => ({
    operationId,
    sendRequest,
    expectedOutcomes,
  })),
);

function createPublicGroup(
  expectedOutcome: string,
  requests: AccessGroup['requests'],
): AccessGroup {
  return { expectedOutcomes: Array(5).fill(expectedOutcome), requests };
}

function buildRotationRequest({ propertyId, ownerId }: AccessFixture) {
  const expectedWeek = {
    ...WEEK,
    isoWeek: 31,
    userId: ownerId,
    skipReason: null,
    conflictingStay: null,
  };
  return {
    propertyId,
    startDate: WEEK.startDate,
    weekCount: 1,
    userIds: [ownerId],
    expectedWeeks: [expectedWeek],
  };
}
