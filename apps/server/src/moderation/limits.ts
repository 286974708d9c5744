import type { Limit } from '../platform/limits';

/** Per teacher. Blocking has no limit: nobody should have to wait for it. */
export const REPORTS: Limit = { name: 'report', max: 20, minutes: 60 };
