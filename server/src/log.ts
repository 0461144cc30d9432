import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * An error without its message. Messages from the database and from parsers quote the data that
 * caused them, and what people write on a form must never reach a log.
 */
export function withoutContents(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };

  const [, frames = ''] = error.message ? (error.stack ?? '').split(error.message) : [];
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stack: frames.trim(),
    cause: error.cause === undefined ? undefined : withoutContents(error.cause),
  };
}

/** Log a failure as `log.error({ error }, 'What failed')`. */
export function createLog(destination?: DestinationStream): Logger {
  return pino({ serializers: { error: withoutContents } }, destination);
}
