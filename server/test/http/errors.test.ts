import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestStay, createTestUser, setUpProperty } from '../support/factories.js';

const VALIDATION_FAILED = { status: 400, body: { code: 'validation_failed' } };

describe('a JSON body', () => {
  it.each(['{"name":', '[]', 'null', '"text"', ''])('is rejected when it is %j', async (body) => {
    const { owner } = await setUpProperty();

    expect(await owner.api.post('/properties').type('json').send(body)).toMatchObject(
      VALIDATION_FAILED,
    );
  });

  it('is rejected under another content type', async () => {
    const { owner } = await setUpProperty();

    expect(await owner.api.post('/properties').type('text').send('{}')).toMatchObject(
      VALIDATION_FAILED,
    );
  });

  it('is rejected with the path of each invalid field', async () => {
    const { owner } = await setUpProperty();

    const response = await owner.api.post('/properties').send({ id: randomUUID(), name: 7 });

    expect(response.body.details.issues).toMatchObject([{ path: 'name' }, { path: 'timezone' }]);
  });

  it.each([
    [262_144, { status: 201 }],
    [262_145, { status: 413, body: { code: 'payload_too_large', details: { limit: 262_144 } } }],
  ])('of %i bytes returns %j', async (byteCount, expectedResponse) => {
    const { owner } = await setUpProperty();
    const body = JSON.stringify({ id: randomUUID(), name: 'Fjellro', timezone: 'UTC' }).padEnd(
      byteCount,
    );

    expect(await owner.api.post('/properties').type('json').send(body)).toMatchObject(
      expectedResponse,
    );
  });
});

describe('a multipart body', () => {
  it('is rejected without a file', async () => {
    const { owner, property } = await setUpProperty();

    expect(await owner.api.post('/imports/preview').field('propertyId', property.id)).toMatchObject(
      VALIDATION_FAILED,
    );
  });

  it('is rejected when it is truncated', async () => {
    const { owner } = await setUpProperty();

    const response = await owner.api
      .post('/imports/preview')
      .type('multipart/form-data; boundary=x')
      .send('--x\r\n');

    expect(response).toMatchObject(VALIDATION_FAILED);
  });
});

describe('a path', () => {
  it.each(['/unknown', '/stays/not-a-uuid'])('%s returns not_found', async (path) => {
    const { owner } = await setUpProperty();

    expect(await owner.api.get(path)).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it('is rejected when its percent-encoding is invalid', async () => {
    const { owner } = await setUpProperty();

    expect(await owner.api.get('/stays/%E0%A4')).toMatchObject(VALIDATION_FAILED);
  });

  it('returns the same 404 to a non-member for an existing and an unknown stay', async () => {
    const { server, property } = await setUpProperty();
    const { api } = createTestUser(server);

    const existingResponse = await api
      .get(`/stays/${createTestStay(server, property).id}`)
      .expect(404);
    const unknownResponse = await api.get(`/stays/${randomUUID()}`).expect(404);

    expect(existingResponse.body).toEqual(unknownResponse.body);
  });
});

describe('an unexpected error', () => {
  it('is described in the log but not in the response', async () => {
    const { server, owner } = await setUpProperty();
    server.db.$client.exec('DROP TABLE photos');

    const response = await owner.api.get('/properties').expect(500);

    expect(response.body).toEqual({ code: 'internal_error', message: 'Internal server error' });
    expect(JSON.stringify(server.logEntries)).toContain('no such table: photos');
  });
});
