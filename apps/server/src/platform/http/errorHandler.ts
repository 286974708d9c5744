import type { ErrorBody } from '@trayecto/domain/common/schemas';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isMissingReference, isOutage } from '../database/failures';
import { ApiError, invalid, notFound, RateLimitError } from '../errors';

function toApiError(error: Error & { statusCode?: number }): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  // What the write pointed at was deleted while the request ran.
  if (isMissingReference(error) || statusCode === 404 || statusCode === 414)
    return notFound();
  if (statusCode === 413)
    return new ApiError(413, 'TOO_LARGE', 'El envío es demasiado grande.');
  if (statusCode === 415)
    return new ApiError(415, 'UNSUPPORTED_TYPE', 'El formato no se admite.');
  if (statusCode < 500)
    return invalid('body', 'No se ha podido leer la petición.');
  if (isOutage(error))
    return new ApiError(
      503,
      'UNAVAILABLE',
      'El servicio no está disponible ahora. Inténtalo en unos minutos.'
    );
  return new ApiError(500, 'INTERNAL', 'Algo ha fallado. Inténtalo de nuevo.');
}

/** Every failure leaves as `{code, message, field?}`. */
export function sendError(
  error: Error,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const refusal = toApiError(error);
  const { statusCode, code, message, field } = refusal;
  if (statusCode >= 500 && refusal !== error)
    request.log.error({ err: error, req: request }, 'request failed');
  if (refusal instanceof RateLimitError)
    reply.header('retry-after', refusal.retryAfterSeconds);
  const body: ErrorBody = { code, message, field };
  reply.code(statusCode).type('application/json').send(JSON.stringify(body));
}
