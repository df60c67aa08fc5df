import { destination as fileOutput, pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './env';

const MOST_WAITING_BYTES = 16_000_000;

/**
 * An error without its message. Drivers and parsers quote their input there, and input is health
 * data; the class, code and call stack are enough to find the fault.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: string; constraint?: string };
  const stack = error.stack?.replace(error.message, '').match(/^ +at .*/gm);
  const cause = error.cause === undefined ? undefined : describeError(error.cause);
  return { type: error.constructor.name, code, constraint, stack, cause };
}

/**
 * Pino's own output ends the process at its first failed write, as when the log's disk is full.
 * Here the lines wait, and each new one tries again.
 */
export function logOutput(dest: number | string = process.stdout.fd): DestinationStream {
  const output = fileOutput({ dest, sync: false, maxLength: MOST_WAITING_BYTES });
  // A line that is dropped for want of room would not try again by itself.
  return output.on('error', () => undefined).on('drop', () => output.write(''));
}

export function createLogger(config: Config, destination = logOutput()): Logger {
  return pino(
    {
      level: config.LOG_LEVEL,
      base: undefined,
      serializers: { err: describeError },
      hooks: {
        // Left without a message, pino would take the error's.
        logMethod(args, write) {
          if (typeof args[0] === 'object' && args.length < 2) write.call(this, args[0], 'event');
          else write.apply(this, args);
        },
      },
    },
    destination,
  );
}
