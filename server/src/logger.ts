import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Keeps only the type, code, message and stack: other error fields can hold request data. */
function serializeError(error: unknown): Record<string, unknown> {
  // DrizzleQueryError repeats the bound parameters in its message and stack.
  if (error instanceof DrizzleQueryError)
    return { ...serializeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      hooks: {
        // Without a message, pino logs `err.message` as the message and bypasses the serializer.
        logMethod(args, writeLog) {
          const lacksMessage = typeof args[0] === 'object' && args[1] === undefined;
          writeLog.apply(this, lacksMessage ? [args[0], ''] : args);
        },
      },
    },
    destination,
  );
}
