import { DrizzleQueryError } from 'drizzle-orm';

type DriverError = Error & { code?: string; constraint?: string };

function driverError(error: unknown): DriverError | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : undefined;
}

/** Whether a write broke a unique index: that one, if it is named. */
export function isDuplicate(error: unknown, index?: string): boolean {
  const { code, constraint } = driverError(error) ?? {};
  return code === '23505' && (!index || constraint === index);
}

export const isMissingReference = (error: unknown): boolean =>
  driverError(error)?.code === '23503';

export const isDeadlock = (error: unknown): boolean =>
  driverError(error)?.code === '40P01';

/** Socket errors; PostgreSQL's for connections, resources, shutdown and timeouts. */
const OUTAGE_CODES =
  /^(E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_)|08|53|57|25P03)/;
/** pg gives these no code. */
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

/** Whether trying later may work. That includes a deadlock that outlasted its retries. */
export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = driverError(error) ?? {};
  return (
    isDeadlock(error) ||
    OUTAGE_CODES.test(code) ||
    OUTAGE_MESSAGES.test(message)
  );
}
