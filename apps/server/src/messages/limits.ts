import type { Limit } from '../platform/limits';

/** Per teacher. Opening a conversation that exists, or resending, is not counted. */
export const NEW_CONVERSATIONS: Limit = {
  name: 'conversation',
  max: 30,
  minutes: 60,
};
export const MESSAGES: Limit = { name: 'message', max: 300, minutes: 10 };
