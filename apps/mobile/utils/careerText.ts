import { t } from 'i18next';
import type { ServiceTime, Trienio } from '@trayecto/domain/career/estimate';
import type { Dated, ServiceRecord } from '@trayecto/domain/career/record';
import { formatCount, formatDay, unbroken } from './format';

/** What a record, a sync's change and an imported row have in common. */
export type RecordOutline = Pick<
  ServiceRecord,
  'type' | 'schoolName' | 'startDate' | 'endDate'
>;

/** `count` picks the plural and `n` is printed. */
export const counted = (count: number): { count: number; n: string } => ({
  count,
  n: formatCount(count),
});

export const formatDays = (days: number): string =>
  t('career.days', counted(days));

/** `2 años, 1 mes y 17 días`, without the units that are zero. */
export function formatServiceTime(time: ServiceTime): string {
  const parts = (['years', 'months', 'days'] as const)
    .filter(unit => time[unit] > 0)
    .map(unit => t(`career.${unit}`, counted(time[unit])));
  const last = parts.pop() ?? formatDays(0);
  return parts.length
    ? t('career.and', { first: parts.join(', '), last })
    : last;
}

export function formatSpan({ startDate, endDate }: Dated): string {
  if (!endDate) return t('career.since', { day: formatDay(startDate) });
  if (endDate === startDate) return formatDay(startDate);
  return [startDate, endDate].map(day => unbroken(formatDay(day))).join(' – ');
}

export function formatRecordDates(record: RecordOutline): string {
  return record.type === 'termination'
    ? formatDay(record.endDate ?? record.startDate)
    : formatSpan(record);
}

/** `41011129 - I.E.S. Pablo Picasso` as a teacher would say it. */
export const withoutCode = (name: string): string =>
  name.replace(/^\d{4}[\dA-Z]{4}\s*-\s*(?=\S)/, '');

/** Spanish shortens "primero" and "tercero" before a noun. */
export function trienioName({ number }: Trienio): string {
  return t('career.time.trienio', { number, context: String(number) });
}

export function formatTrienio(next: Trienio): string {
  const trienio = trienioName(next);
  return next.date
    ? t('career.time.trienioOn', { trienio, day: formatDay(next.date) })
    : t('career.time.trienioIn', {
        trienio,
        time: formatServiceTime(next.remaining),
      });
}
