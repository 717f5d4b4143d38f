import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { millisecondsInHour } from 'date-fns/constants';
import type { AppContext } from './context.js';
import { cleanUpPhotoFiles } from './services/photoCleanup.js';
import { pruneExpiredRecords } from './services/pruning.js';

const PRUNING_INTERVAL_MS = millisecondsInHour;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;
// Longer than the idle timeout of common proxies, which could otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

/** Resolves with the bound port, which the operating system chooses if `port` is 0. */
export async function startListening(server: Server, host: string, port: number): Promise<number> {
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/**
 * Prunes expired records and leftover photo files periodically until SIGINT or SIGTERM, then
 * finishes open requests and background tasks and closes the database.
 */
export async function serveUntilSignal(server: Server, context: AppContext): Promise<void> {
  const { backgroundTasks, db, logger } = context;
  enqueuePruning(context);
  const pruningTimer = setInterval(() => enqueuePruning(context), PRUNING_INTERVAL_MS);

  logger.info({ signal: await waitForSignal() }, 'Shutting down');
  clearInterval(pruningTimer);
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();

  await closeServer(server);
  await backgroundTasks.drain();
  db.$client.close();
}

async function closeServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle at that moment; the others would be kept alive.
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(timer);
}

function enqueuePruning(context: AppContext): void {
  context.backgroundTasks.enqueue('pruneExpiredRecords', () => pruneExpiredRecords(context));
  context.backgroundTasks.enqueue('cleanUpPhotoFiles', () => cleanUpPhotoFiles(context));
}

// The listeners stay attached, because npm forwards a signal that the terminal has already sent.
function waitForSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
