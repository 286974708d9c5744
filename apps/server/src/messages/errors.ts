import { conflict, type ApiError } from '../platform/errors';

export const blocked = (): ApiError =>
  conflict('BLOCKED', 'No puedes enviar mensajes a esta persona.');

export const memberGone = (): ApiError =>
  conflict('MEMBER_GONE', 'Esta persona ha eliminado su cuenta.');
