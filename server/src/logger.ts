import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

interface LoggedError {
  type: string;
  code?: unknown;
  stack?: string[];
}

/**
 * Keeps an error's class, code and stack frames. Its message is omitted, because database, mail
 * and parser errors quote their input: query parameters, e-mail addresses or a request body.
 */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const source = error instanceof DrizzleQueryError && error.cause ? error.cause : error;
  const messageEnd = (error.stack?.indexOf(error.message) ?? 0) + error.message.length;
  return {
    type: source.constructor.name,
    code: 'code' in source ? source.code : undefined,
    stack: error.stack?.slice(messageEnd).match(/(?<=^ +at ).+/gm) ?? undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
