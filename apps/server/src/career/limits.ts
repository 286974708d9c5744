import type { Limit } from '../platform/limits';

/** So that this server cannot be used to guess portal passwords. */
export const SYNCS: Limit = { name: 'sync', max: 30, minutes: 60 };

/** A preview and its confirmation are two. */
export const IMPORTS: Limit = { name: 'import', max: 120, minutes: 60 };
