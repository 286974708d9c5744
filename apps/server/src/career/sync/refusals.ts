import type { SyncErrorCode } from '@trayecto/domain/career/sync';
import { ApiError } from '../../platform/errors';

const REFUSALS: Record<SyncErrorCode, [status: number, message: string]> = {
  BAD_CREDENTIALS: [
    422,
    'El portal no acepta ese usuario o esa contraseña. Compruébalos antes de reintentar: varios fallos pueden bloquear tu cuenta.',
  ],
  ACCOUNT_LOCKED: [
    422,
    'Tu cuenta del portal está bloqueada. Desbloquéala allí o importa tu hoja de servicios.',
  ],
  SECOND_FACTOR: [
    422,
    'Tu cuenta del portal pide verificación en dos pasos. Descarga tu hoja de servicios e impórtala.',
  ],
  PORTAL_DOWN: [
    502,
    'El portal no está disponible ahora. Inténtalo más tarde o importa tu hoja de servicios.',
  ],
  PORTAL_CHANGED: [
    502,
    'No hemos entendido las páginas del portal y no se ha guardado nada. Importa tu hoja de servicios.',
  ],
  TIMEOUT: [
    504,
    'El portal ha tardado demasiado y no se ha guardado nada. Inténtalo de nuevo.',
  ],
};

export function syncRefusal(code: SyncErrorCode): ApiError {
  const [status, message] = REFUSALS[code];
  return new ApiError(status, code, message);
}
