import { expect, test } from 'vitest';
import { filterRecords, groupBySchoolYear, yearsTouched } from './filters';
import { record, TODAY } from './testing/records';

const open = record('2025-09-01', null, {
  schoolName: 'CEIP Norte',
  note: 'Tutoría',
});
const old = record('2021-01-10', '2021-10-01');
const records = [open, old];

test.each([
  ['ies picasso', [old]],
  ['  ECIJA tutoria', [open]],
  ['picasso norte', []],
  ['', records],
])('searching "%s" ignores case, accents and dots', (q, found) => {
  expect(filterRecords(records, { q }, TODAY)).toEqual(found);
});

test('the choices are the years that some record touches', () => {
  expect(yearsTouched(records, 'year', TODAY)).toEqual([
    2027, 2026, 2025, 2021,
  ]);
  expect(yearsTouched(records, 'schoolYear', TODAY)).toEqual([
    2026, 2025, 2021, 2020,
  ]);
});

test('the timeline groups by the school year of the start', () => {
  expect(groupBySchoolYear([old, open])).toEqual([
    { schoolYear: 2025, records: [open] },
    { schoolYear: 2020, records: [old] },
  ]);
});
