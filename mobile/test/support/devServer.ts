import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

export const LOOPBACK_ADDRESS = '127.0.0.1';
const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');
const START_TIMEOUT_MS = 120_000;

export interface DevServer {
  stop(): Promise<void>;
}

/** The URL is an environment variable, so that Jest's worker processes inherit it. */
export function getServerUrl() {
  const url = process.env.TEST_SERVER_URL;
  if (!url) throw new Error('TEST_SERVER_URL is not set: startDevServer has not run');
  return url;
}

/** Spawns the server's dev entry on a free loopback port, with a temporary data directory. */
export async function startDevServer(environment: Record<string, string> = {}): Promise<DevServer> {
  const port = await findFreePort();
  const serverUrl = `http://${LOOPBACK_ADDRESS}:${port}`;
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'kabino-server-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/index.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      ...environment,
      PUBLIC_URL: serverUrl,
      HOST: LOOPBACK_ADDRESS,
      PORT: `${port}`,
      DATA_DIRECTORY: dataDirectory,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stop() {
    child.kill('SIGKILL');
    await exit;
    await rm(dataDirectory, { recursive: true, force: true });
  }

  process.env.TEST_SERVER_URL = serverUrl;
  try {
    await waitUntilHealthy(child);
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}

async function findFreePort() {
  const server = createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitUntilHealthy(child: ChildProcess) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (child.exitCode !== null) throw new Error(`Dev server exited with code ${child.exitCode}`);
    const response = await fetch(`${getServerUrl()}/health`).catch(() => null);
    if (response?.ok) return;
    await setTimeout(100);
  }
  throw new Error(`Dev server did not answer GET /health within ${START_TIMEOUT_MS} ms`);
}
