import { describe, expect, it } from 'vitest';
import { createTestUser, setUpProperty } from '../support/factories.js';

describe('GET /account', () => {
  it('returns the user without credentials', async () => {
    const { owner } = await setUpProperty();

    const { body } = await owner.api.get('/account').expect(200);

    expect(body).toEqual({
      id: owner.id,
      email: 'ingrid@example.com',
      displayName: 'Ingrid Berg',
      locale: 'en',
      createdAt: '2027-07-01T10:00:00.000Z',
    });
  });
});

describe('PATCH /account', () => {
  it.each([
    [{ displayName: ' Ingrid Dahl ' }, { displayName: 'Ingrid Dahl', locale: 'en' }],
    [{ locale: 'nb' }, { displayName: 'Ingrid Berg', locale: 'nb' }],
    [{}, { displayName: 'Ingrid Berg', locale: 'en' }],
  ])('saves only the fields in %j', async (changes, expectedFields) => {
    const { owner } = await setUpProperty();

    await owner.api.patch('/account').send(changes).expect(200);

    expect((await owner.api.get('/account')).body).toMatchObject(expectedFields);
  });

  it('changes no other account', async () => {
    const { server, owner } = await setUpProperty();

    await createTestUser(server).api.patch('/account').send({ locale: 'fr' }).expect(200);

    expect((await owner.api.get('/account')).body.locale).toBe('en');
  });

  it('never changes the verified address', async () => {
    const { owner } = await setUpProperty();

    const { body } = await owner.api.patch('/account').send({ email: 'ole@example.com' });

    expect(body.email).toBe('ingrid@example.com');
  });

  it.each([
    ['a blank displayName', { displayName: '  ' }],
    ['a displayName of 81 characters', { displayName: 'x'.repeat(81) }],
    ['an unsupported locale', { locale: 'es' }],
  ])('rejects %s', async (_description, changes) => {
    const { owner } = await setUpProperty();

    const { body } = await owner.api.patch('/account').send(changes).expect(400);

    expect(body.code).toBe('validation_failed');
  });
});
