import type { ServiceRecord } from '../record';

export const TODAY = '2027-01-12';

let count = 0;

/** A synced service period, unless `more` says otherwise. */
export const record = (
  startDate: string,
  endDate: string | null,
  more: Partial<ServiceRecord> = {}
): ServiceRecord => ({
  id: String(++count),
  uid: 'ana',
  type: 'service_period',
  schoolName: '41011129 - I.E.S. Pablo Picasso',
  locality: 'Écija',
  specialty: 'Inglés',
  startDate,
  endDate,
  source: 'sync',
  externalRef: null,
  note: null,
  missingSince: null,
  missingNote: null,
  adjustment: null,
  ...more,
});
