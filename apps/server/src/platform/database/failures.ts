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

/** Socket errors, and PostgreSQL's classes for connections, resources and shutdown. */
const OUTAGE_CODES = /^(E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_)|08|53|57)/;
/** pg gives these no code. */
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = driverError(error) ?? {};
  return OUTAGE_CODES.test(code) || OUTAGE_MESSAGES.test(message);
}
