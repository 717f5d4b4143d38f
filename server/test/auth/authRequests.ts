import { createApiClient } from '../support/factories.js';
import type { TestServer } from '../support/testServer.js';

export const EMAIL = 'sara@example.com';
export const PASSWORD = 'correct horse';

export function requestSignUpCode(server: TestServer, fields = {}) {
  return server.anonymous.post('/auth/sign-up').send({ email: EMAIL, locale: 'en', ...fields });
}

export async function receiveSignUpCode(server: TestServer) {
  await requestSignUpCode(server).expect(202);
  return server.mail.getLatestCode(EMAIL);
}

export function confirmSignUp(server: TestServer, fields: object) {
  return server.anonymous
    .post('/auth/sign-up/confirm')
    .send({ email: EMAIL, password: PASSWORD, displayName: 'Sara Holm', locale: 'en', ...fields });
}

export async function signUp(server: TestServer, fields = {}) {
  const code = await receiveSignUpCode(server);
  const { body } = await confirmSignUp(server, { code, ...fields }).expect(200);
  return { ...body, api: createApiClient(server, body.token) };
}

export function signIn(server: TestServer, fields = {}) {
  return server.anonymous.post('/auth/email').send({ email: EMAIL, password: PASSWORD, ...fields });
}

export function getIncorrectCode(code?: string) {
  return code === '000000' ? '000001' : '000000';
}
