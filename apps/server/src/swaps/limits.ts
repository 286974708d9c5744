import type { Limit } from '../platform/limits';

/** Per teacher: saving, pausing, resuming and renewing together. */
export const OFFER_CHANGES: Limit = { name: 'offer', max: 60, minutes: 60 };

/** A teacher's new matches past this many in a day come as one digest. */
export const SINGLE_ALERTS_PER_DAY = 3;
