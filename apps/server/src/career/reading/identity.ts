import type { ServiceRecord } from '@trayecto/domain/career/record';
import { fold } from '@trayecto/domain/common/text';

export type Facts = Pick<
  ServiceRecord,
  'type' | 'schoolName' | 'locality' | 'specialty' | 'startDate' | 'endDate'
>;

/** Survives changes of case, accents, dots and line wrapping. */
const squash = (text: string): string =>
  fold(text).replace(/[^\p{L}\p{N}]/gu, '');

const SCHOOL_CODE = /\b\d{8}\b/;

const schoolCodeOf = (record: Facts): string | undefined =>
  SCHOOL_CODE.exec(record.schoolName)?.[0];

/** As `identityOf`, for when only one side gives the school's code. */
export const identityByName = (record: Facts): string =>
  `${record.type}|${record.startDate}|${squash(record.schoolName.replace(SCHOOL_CODE, ''))}`;

/** What does not change about a record: never its end, nor its position. */
export function identityOf(record: Facts): string {
  const code = schoolCodeOf(record);
  return code
    ? `${record.type}|${record.startDate}|${code}`
    : identityByName(record);
}

/** Whether two sources can mean the same, one of them saying less or nothing. */
function agree(
  a: string | null | undefined,
  b: string | null | undefined
): boolean {
  if (!a || !b || a === b) return true;
  const [first, second] = [squash(a), squash(b)];
  return first.includes(second) || second.includes(first);
}

/** Whether neither the school's code nor the specialty tells two records apart. */
export const mayBeSame = (a: Facts, b: Facts): boolean =>
  agree(schoolCodeOf(a), schoolCodeOf(b)) && agree(a.specialty, b.specialty);
