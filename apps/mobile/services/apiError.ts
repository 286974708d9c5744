import { t } from 'i18next';
import type { ErrorBody } from '@trayecto/domain/common/schemas';

/** A refusal by the server, or `OFFLINE` (status 0) when no answer came. */
export class ApiError extends Error {
  readonly code: string;
  readonly field: string | undefined;

  constructor(
    readonly status: number,
    body: ErrorBody
  ) {
    super(body.message);
    this.code = body.code;
    this.field = body.field;
  }
}

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** What to tell the teacher. The server's own messages are in Spanish. */
export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : t('common.unexpected');
}
