/** A refusal that reaches the teacher, so its message is Spanish. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly field?: string
  ) {
    super(message);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    super(
      429,
      'RATE_LIMITED',
      `Demasiados intentos. Vuelve a probar dentro de ${minutes} min.`
    );
  }
}

export const invalid = (field: string, message: string): ApiError =>
  new ApiError(400, 'INVALID', message, field);

/** Also the answer for another teacher's private resource. */
export const notFound = (
  message = 'No hemos encontrado lo que buscas.'
): ApiError => new ApiError(404, 'NOT_FOUND', message);

/** A broken rule, such as `NO_SEATS`. */
export const conflict = (code: string, message: string): ApiError =>
  new ApiError(409, code, message);

/** The first row, or a 404. */
export function found<Row>(rows: Row[], message?: string): Row {
  const [row] = rows;
  if (row === undefined) throw notFound(message);
  return row;
}

/** A fault that whoever runs the server can fix; printed without a stack. */
export class OperatorError extends Error {}
