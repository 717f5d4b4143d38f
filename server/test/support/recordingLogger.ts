import { createLogger } from '../../src/logger.js';

export function createRecordingLogger() {
  const logEntries: Record<string, unknown>[] = [];
  const logger = createLogger('info', { write: (line) => logEntries.push(JSON.parse(line)) });
  return { logger, logEntries };
}
