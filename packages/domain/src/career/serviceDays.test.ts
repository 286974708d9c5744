import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../common/day';
import { explainTotal } from './explanation';
import { totalServiceDays } from './serviceDays';
import { summarizeCareer } from './summary';
import { record, TODAY } from './testing/records';

test.each([
  [
    'overlaps count once',
    [record('2024-09-01', '2024-09-10'), record('2024-09-05', '2024-09-15')],
    15,
  ],
  [
    'a change of the clocks loses no day',
    [record('2025-03-29', '2025-03-31')],
    3,
  ],
  ['an open period runs to today', [record('2027-01-01', null)], 12],
  [
    'an open period in the future counts nothing',
    [record('2027-01-13', null)],
    0,
  ],
  [
    'a dated period in the future counts',
    [record('2027-02-01', '2027-02-28')],
    28,
  ],
  ['a post counts nothing', [record('2020-09-01', null, { type: 'post' })], 0],
])('%s', (_, records, days) =>
  expect(totalServiceDays(records, TODAY)).toBe(days)
);

test('the total and its explanation agree with a day-by-day count', () => {
  const anyRecord = fc
    .tuple(
      fc.integer({ min: -900, max: 200 }),
      fc.option(fc.nat(200)),
      fc.record({
        type: fc.constantFrom('service_period', 'service_period', 'post'),
        source: fc.constantFrom('sync', 'manual'),
        adjustment: fc.constantFrom(null, null, 'left_out'),
      })
    )
    .map(([start, length, more]) =>
      record(
        addDays(TODAY, start),
        length === null ? null : addDays(TODAY, start + length),
        more
      )
    );
  const calendar = Array.from({ length: 1400 }, (_, index) =>
    addDays(TODAY, index - 950)
  );
  const sum = (parts: { days: number }[]) =>
    parts.reduce((total, part) => total + part.days, 0);

  fc.assert(
    fc.property(fc.array(anyRecord), records => {
      const periodsOn = (day: string) =>
        records.filter(
          one =>
            one.type === 'service_period' &&
            !one.adjustment &&
            one.startDate <= day &&
            day <= (one.endDate ?? TODAY)
        );
      const days = calendar.filter(day => periodsOn(day).length > 0);
      const past = days.filter(day => day <= TODAY);
      const summary = summarizeCareer(records, TODAY);
      const explanation = explainTotal(records, TODAY);
      expect(summary).toMatchObject({
        totalDays: days.length,
        daysToDate: past.length,
      });
      expect(sum(summary.schoolYears)).toBe(past.length);
      expect(sum(explanation.spans)).toBe(days.length);
      expect(sum(explanation.gaps)).toBe(
        calendar.filter(
          day =>
            day > days[0] && day < days.at(-1)! && periodsOn(day).length === 0
        ).length
      );
      expect(explanation).toMatchObject({
        futureDays: days.length - past.length,
        overlapDays: days.flatMap(periodsOn).length - days.length,
        manualDays: days.filter(day =>
          periodsOn(day).every(one => one.source === 'manual')
        ).length,
      });
    }),
    { seed: 1, numRuns: 300 }
  );
});

test("the estimate reproduces the union's worked case", () => {
  const records = [
    record('2018-11-20', '2019-01-06'),
    record('2019-01-18', '2019-06-30'),
  ];
  expect(summarizeCareer(records.slice(0, 1), TODAY).estimate).toEqual({
    years: 0,
    months: 1,
    days: 17,
  });
  expect(summarizeCareer(records, TODAY)).toMatchObject({
    totalDays: 212,
    estimate: { years: 0, months: 7, days: 0 },
    nextTrienio: {
      number: 1,
      remaining: { years: 2, months: 5, days: 0 },
      date: null,
    },
  });
});

test.each([
  ['2022-09-15', 2, '2028-09-14'],
  ['2024-09-01', 1, '2027-08-31'],
  ['2024-03-01', 1, '2027-02-28'],
])(
  'unbroken service from %s completes trienio %i on %s',
  (start, number, date) => {
    expect(
      summarizeCareer([record(start, null)], TODAY).nextTrienio
    ).toMatchObject({ number, date });
  }
);

test('school years turn on 1 September, and an idle one shows as zero', () => {
  const records = [
    record('2020-08-30', '2020-09-03'),
    record('2022-09-01', '2022-09-01'),
  ];
  expect(
    summarizeCareer(records, TODAY).schoolYears.map(Object.values)
  ).toEqual([
    [2019, 2],
    [2020, 3],
    [2021, 0],
    [2022, 1],
  ]);
});
