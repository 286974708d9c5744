import type { Limit } from '../platform/limits';

/** Per network address, which a whole school may share. */
export const SIGN_INS: Limit = { name: 'sign-in', max: 600, minutes: 15 };
export const SIGN_UPS: Limit = { name: 'sign-up', max: 300, minutes: 60 };
export const RESETS: Limit = { name: 'reset', max: 60, minutes: 60 };

/** Per e-mail address, so that nobody's inbox can be flooded. */
export const RESET_MAILS: Limit = { name: 'reset-mail', max: 3, minutes: 60 };

/** Per network address and e-mail address; the right password resets it. */
export const PASSWORD_GUESSES: Limit = { name: 'guess', max: 10, minutes: 15 };

/** Per teacher. */
export const PASSWORD_CHANGES: Limit = { name: 'change', max: 10, minutes: 15 };
export const EXPORTS: Limit = { name: 'export', max: 20, minutes: 60 };
