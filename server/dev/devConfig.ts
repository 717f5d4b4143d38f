import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { loadConfig, type Config } from '../src/config.js';

const ALL_INTERFACES = '0.0.0.0';
const BROWSER_PREVIEW_RETURN_URL = 'http://localhost:8081/oauth';
// Test suites send all their requests from one address.
const TEST_SUITE_REQUEST_LIMIT = 1_000_000;

const host = process.env.HOST || ALL_INTERFACES;

/** PUBLIC_URL defaults to an address that a phone on the same network can reach. */
export function loadDevConfig(smtpUrl: string, port = process.env.PORT || '3000'): Config {
  const config = loadConfig({
    PUBLIC_URL: `http://${host === ALL_INTERFACES ? findLanAddress() : host}:${port}`,
    DATA_DIRECTORY: fileURLToPath(new URL('data', import.meta.url)),
    MAIL_FROM: 'Kabino <no-reply@kabino.example>',
    // Request logs would scroll Expo's QR code out of the shared terminal.
    LOG_LEVEL: 'warn',
    ...process.env,
    HOST: host,
    PORT: port,
    SMTP_URL: smtpUrl,
  });
  return {
    ...config,
    oauthReturnUrls: [
      ...config.oauthReturnUrls,
      process.env.PREVIEW_RETURN_URL || BROWSER_PREVIEW_RETURN_URL,
    ],
    rateLimits: {
      ...config.rateLimits,
      requests: TEST_SUITE_REQUEST_LIMIT,
      authRequests: TEST_SUITE_REQUEST_LIMIT,
    },
  };
}

/** The origin at which this process reaches its own listener. */
export function getLocalOrigin({ port }: Config): string {
  return `http://${host === ALL_INTERFACES ? '127.0.0.1' : host}:${port}`;
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  // Home networks use 192.168/16, whereas VPN and container interfaces mostly use other ranges.
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? 'localhost';
}
