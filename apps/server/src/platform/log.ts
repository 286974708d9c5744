import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** Some errors quote what they choked on, which may be a teacher's text. */
function safeMessage(error: Error, code: unknown): string {
  if (error instanceof DrizzleQueryError) return `Failed: ${error.query}`;
  const isDataException = typeof code === 'string' && /^22\w{3}$/.test(code);
  return isDataException || error instanceof SyntaxError
    ? '[masked]'
    : error.message;
}

/** Only these fields: libraries hang parameters and bodies on their errors. */
export function maskError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const code = 'code' in error ? error.code : undefined;
  return {
    type: error.constructor.name,
    code,
    message: safeMessage(error, code),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
    cause: error.cause === undefined ? undefined : maskError(error.cause),
  };
}

/** A write for each request is dear. What waits is written on exit too. */
const batchedStdout = (): DestinationStream =>
  destination({ sync: false, minLength: 4096, periodicFlush: 250 });

export function createLog(settings: Settings, output?: DestinationStream): Log {
  return pino(
    {
      level:
        settings.LOG_LEVEL ?? (settings.mode === 'local' ? 'warn' : 'info'),
      serializers: {
        err: maskError,
        req: request => ({
          method: request.method,
          route: request.routeOptions?.url,
        }),
      },
      hooks: {
        // Given no message, pino would use the error's own, unmasked.
        logMethod([fields, message], write) {
          if (typeof fields === 'string') write.call(this, fields);
          else write.call(this, fields, message ?? 'error');
        },
      },
    },
    output ?? (settings.mode === 'production' ? batchedStdout() : undefined)
  );
}
