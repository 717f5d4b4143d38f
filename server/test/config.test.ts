import { describe, expect, it } from 'vitest';
import { loadConfig } from '../src/config.js';
import { createTestEnvironment } from './support/testServer.js';

const REQUIRED_VARIABLES = createTestEnvironment('data');

describe('loadConfig', () => {
  it('listens on loopback and trusts only a loopback proxy by default', () => {
    expect(loadConfig(REQUIRED_VARIABLES)).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      trustProxy: 'loopback',
    });
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
    expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
  });

  it.each([
    ['PUBLIC_URL', 'kabino.example'],
    ['SMTP_URL', 'https://mail.example'],
    ['MAIL_FROM', 'Kabino'],
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['TRUST_PROXY', 'true'],
    ['PUSH_RELAY_URL', 'relay'],
    ['PUSH_RELAY_URL', 'https://user:password@relay.example/api/push'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['LOG_LEVEL', 'verbose'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
  });

  it('treats an empty variable as unset', () => {
    expect(loadConfig({ ...REQUIRED_VARIABLES, HOST: '', PORT: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
    });
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(
      loadConfig({ ...REQUIRED_VARIABLES, PUBLIC_URL: 'https://kabino.example/' }).publicUrl,
    ).toBe('https://kabino.example');
  });

  it('reads a numeric TRUST_PROXY as a hop count', () => {
    expect(loadConfig({ ...REQUIRED_VARIABLES, TRUST_PROXY: '2' }).trustProxy).toBe(2);
  });

  it('reads the request limit from RATE_LIMIT_PER_MINUTE', () => {
    expect(
      loadConfig({ ...REQUIRED_VARIABLES, RATE_LIMIT_PER_MINUTE: '60' }).rateLimits.requests,
    ).toBe(60);
  });
});
