import { describe, expect, it } from 'vitest';
import { setUpProperty } from '../support/factories.js';
import { startMockProviders } from '../support/mockProviders.js';
import { startTestServer } from '../support/testServer.js';

describe('GET /health', () => {
  it('returns 200', async () => {
    const server = await startTestServer();

    expect(await server.anonymous.get('/health')).toMatchObject({
      status: 200,
      body: { status: 'ok' },
    });
  });

  it('returns 500 when the database is unavailable', async () => {
    const server = await startTestServer();

    server.db.$client.close();

    expect((await server.anonymous.get('/health')).status).toBe(500);
  });
});

describe('GET /capabilities', () => {
  it('reports the configured providers and push', async () => {
    const { providers } = await startMockProviders();
    const server = await startTestServer({ oauthProviders: { google: providers.google } });

    expect((await server.anonymous.get('/capabilities')).body).toEqual({
      oauthProviders: ['google'],
      pushAvailable: true,
    });
  });

  it('reports no feature that is not configured', async () => {
    const server = await startTestServer({ push: null, oauthProviders: {} });

    expect((await server.anonymous.get('/capabilities')).body).toEqual({
      oauthProviders: [],
      pushAvailable: false,
    });
  });
});

describe('a response with house info', () => {
  it('is not cacheable', async () => {
    const { owner, property } = await setUpProperty();

    expect((await owner.api.get(`/properties/${property.id}`)).headers['cache-control']).toBe(
      'no-store',
    );
  });
});
