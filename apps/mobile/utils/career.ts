import {
  doubtfulPeriods,
  type DoubtfulPeriod,
} from '@trayecto/domain/career/doubtful';
import type { ServiceRecord } from '@trayecto/domain/career/record';
import { summarizeCareer } from '@trayecto/domain/career/summary';
import type { CareerSummary } from '@trayecto/domain/career/summarySchema';
import {
  uncoveredAppointments,
  type Uncovered,
} from '@trayecto/domain/career/uncovered';
import type { Day } from '@trayecto/domain/common/day';

/** A history with all that the rules say about it on one day. */
export interface Career extends CareerSummary {
  today: Day;
  records: ServiceRecord[];
  uncovered: Uncovered;
  doubtful: DoubtfulPeriod[];
  /** The records that put the total in doubt, by id. */
  flags: Map<string, 'doubtful' | 'uncovered'>;
}

function assess(records: ServiceRecord[], today: Day): Career {
  const uncovered = uncoveredAppointments(records, today);
  const doubtful = doubtfulPeriods(records, today);
  const flags: Career['flags'] = new Map();
  for (const { record } of doubtful) flags.set(record.id, 'doubtful');
  for (const { record } of uncovered.appointments)
    flags.set(record.id, 'uncovered');
  for (const record of uncovered.withoutEnd) flags.set(record.id, 'uncovered');
  const summary = summarizeCareer(records, today, uncovered, doubtful);
  return { ...summary, today, records, uncovered, doubtful, flags };
}

// Several cards and screens show one history, which is assessed once for all.
const assessed = new WeakMap<ServiceRecord[], Career>();

export function careerOf(records: ServiceRecord[], today: Day): Career {
  let career = assessed.get(records);
  if (career?.today !== today) {
    career = assess(records, today);
    assessed.set(records, career);
  }
  return career;
}
