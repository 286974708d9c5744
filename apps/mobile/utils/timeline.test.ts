import { serviceRecord } from '@/testing/career';
import { careerOf } from './career';
import { timelineOf } from './timeline';

const outline = (records, filter = {}) =>
  timelineOf(careerOf(records, '2027-01-12'), filter).items.map(item =>
    item.kind === 'year'
      ? [item.first, item.last, item.days]
      : [item.record, ...(item.companions ?? [])].map(one => one.type).join('+')
  );

const substitution = (appointment = {}) => [
  serviceRecord('2024-10-20', null, { type: 'termination' }),
  serviceRecord('2024-10-01', '2024-10-20', {
    type: 'assignment',
    ...appointment,
  }),
  serviceRecord('2024-10-01', '2024-10-20'),
];

it('shows a substitution once, with its appointment and termination', () => {
  expect(outline(substitution())).toEqual([
    [2024, 2024, 20],
    'service_period+assignment+termination',
  ]);
});

it.each([
  { note: 'Media jornada' },
  { missingSince: '2027-01-10' },
  { endDate: '2024-10-15' },
  { schoolName: 'Otro centro' },
])('gives an appointment its own row when it has %j', difference => {
  expect(outline(substitution(difference))).toContain('assignment');
});

it('gives every record a row when its type is asked for', () => {
  expect(outline(substitution(), { type: 'termination' })).toEqual([
    [2024, 2024, null],
    'termination',
  ]);
});

it('heads a long stay with all its years, whose days add up to the total', () => {
  const records = [
    serviceRecord('2025-09-01', null),
    serviceRecord('2020-09-01', '2022-08-31'),
  ];
  expect(outline(records)).toEqual([
    [2025, 2026, 499],
    'service_period',
    [2020, 2021, 730],
    'service_period',
  ]);
  expect(outline(records, { schoolYear: 2021 })[0]).toEqual([2021, 2021, null]);
});
