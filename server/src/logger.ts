import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';

// `error` holds the code of an OAuth error response, such as invalid_client.
const LOGGED_ERROR_FIELDS = ['type', 'message', 'stack', 'code', 'error'];
const EMAIL_PATTERN = /[\w.+'-]+@[\w.-]+/g;

/** Writes to standard output unless `destination` is given. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Libraries attach recipients and ID token claims to errors, and SMTP replies quote addresses. */
function serializeError(error: Error): Record<string, string> {
  return Object.fromEntries(
    Object.entries(stdSerializers.err(error))
      .filter(([name]) => LOGGED_ERROR_FIELDS.includes(name))
      .map(([name, value]) => [name, String(value).replaceAll(EMAIL_PATTERN, '[email]')]),
  );
}
