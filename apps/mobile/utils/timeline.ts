import { terminationDay } from '@trayecto/domain/career/appointments';
import {
  filterRecords,
  groupBySchoolYear,
} from '@trayecto/domain/career/filters';
import type {
  RecordFilter,
  ServiceRecord,
} from '@trayecto/domain/career/record';
import type { Career } from './career';

export interface YearItem {
  kind: 'year';
  key: string;
  first: number;
  /** Later than `first` when service went on with no new record. */
  last: number;
  /** Served in those years up to today. Null above a filtered list. */
  days: number | null;
}

export interface RecordItem {
  kind: 'record';
  key: string;
  record: ServiceRecord;
  /** The records that only repeat this period's school and dates. */
  companions: ServiceRecord[] | undefined;
  isLast: boolean;
}

export type TimelineItem = YearItem | RecordItem;

/**
 * The portal lists one substitution up to three times: appointment, period and
 * termination. A record with something of its own to say keeps its own row.
 */
function companionsOf(
  shown: ServiceRecord[],
  { flags }: Career
): Map<ServiceRecord, ServiceRecord[]> {
  const starting = new Map<string, ServiceRecord>();
  const ending = new Map<string, ServiceRecord>();
  for (const period of shown.filter(({ type }) => type === 'service_period')) {
    starting.set(period.startDate + period.schoolName, period);
    if (period.endDate) ending.set(period.endDate + period.schoolName, period);
  }

  function periodOf(record: ServiceRecord): ServiceRecord | undefined {
    const { type, startDate, endDate, schoolName } = record;
    if (type === 'termination')
      return ending.get(terminationDay(record) + schoolName);
    const period = starting.get(startDate + schoolName);
    return !endDate || endDate === period?.endDate ? period : undefined;
  }

  const companions = new Map<ServiceRecord, ServiceRecord[]>();
  for (const record of shown) {
    const { id, type, note, missingSince } = record;
    if (type === 'service_period' || note || missingSince || flags.has(id))
      continue;
    const period = periodOf(record);
    if (!period) continue;
    const others = companions.get(period) ?? [];
    if (others.some(other => other.type === type)) continue;
    companions.set(
      period,
      type === 'termination' ? [...others, record] : [record, ...others]
    );
  }
  return companions;
}

/** The school years' headings and their records, as one flat list. */
export function timelineOf(
  career: Career,
  filter: RecordFilter
): { count: number; items: TimelineItem[] } {
  const shown = filterRecords(career.records, filter, career.today);
  const companions = companionsOf(shown, career);
  const folded = new Set([...companions.values()].flat());
  const rows = shown.filter(record => !folded.has(record));
  const groups =
    filter.schoolYear && rows.length > 0
      ? [{ schoolYear: filter.schoolYear, records: rows }]
      : groupBySchoolYear(rows);

  const isWhole = !filter.schoolYear && shown.length === career.recordCount;
  const served = new Map(
    career.schoolYears.map(one => [one.schoolYear, one.days])
  );
  function heading(first: number, next: number | undefined): YearItem {
    let [last, days] = [first, served.get(first) ?? 0];
    while (isWhole && last + 1 !== next && served.get(last + 1))
      days += served.get(++last)!;
    const key = String(first);
    return { kind: 'year', key, first, last, days: isWhole ? days : null };
  }

  const items = groups.flatMap<TimelineItem>(({ schoolYear, records }, at) => [
    heading(schoolYear, groups[at - 1]?.schoolYear),
    ...records.map<RecordItem>((record, index) => ({
      kind: 'record',
      key: record.id,
      record,
      companions: companions.get(record),
      isLast: index === records.length - 1,
    })),
  ]);
  return { count: shown.length, items };
}
