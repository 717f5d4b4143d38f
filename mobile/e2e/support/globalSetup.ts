import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { LOOPBACK_ADDRESS } from '../../test/support/devServer';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');

async function exportPreview() {
  const expoArguments = [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'];
  await promisify(execFile)(process.execPath, expoArguments, {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  return path.join(DEV_DIRECTORY, 'dist');
}

/** Exports and serves the browser preview, unless E2E_APP_URL names one that is running. */
export default async function globalSetup() {
  if (process.env.E2E_APP_URL) return;

  const serveFiles = sirv(await exportPreview(), { single: true });
  const server = createServer(serveFiles).listen(0, LOOPBACK_ADDRESS).unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  process.env.E2E_APP_URL = `http://${LOOPBACK_ADDRESS}:${port}`;
}
