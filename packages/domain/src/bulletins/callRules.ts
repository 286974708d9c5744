// Apart from the schemas, which the app's first screen then need not build.
import type { Call } from './call';

export const CALL_CATEGORIES = [
  'exam',
  'sub_list',
  'job_pool',
  'assignment',
] as const;

export function isClosed({ closesAt }: Call, now: Date): boolean {
  return closesAt !== null && new Date(closesAt) <= now;
}

/** Substitute lists and assignments first, otherwise in the order given. */
export function listsAndAssignmentsFirst(calls: Call[]): Call[] {
  const leads = ({ category }: Call): boolean =>
    category === 'sub_list' || category === 'assignment';
  return [...calls.filter(leads), ...calls.filter(call => !leads(call))];
}
