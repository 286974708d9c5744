import { describe, expect, it } from 'vitest';
import { nextHoliday } from './daysOff';
import { longWeekends } from './longWeekends';

const GRANADA = '18087';
const MOTRIL = '18140';

const national = (...dates) =>
  dates.map(date => ({ date, scope: 'national', municipality: null }));
const local = (date, municipality) => ({ date, scope: 'local', municipality });

const listed = (holidays, year = 2027, town = GRANADA) =>
  longWeekends(holidays, town, year).map(weekend =>
    [weekend.startDate, weekend.endDate, weekend.bridgeDay].join(' ').trim()
  );

describe('long weekends', () => {
  it.each([
    ['Monday', ['2027-03-01'], ['2027-02-27 2027-03-01']],
    ['Tuesday', ['2027-10-12'], ['2027-10-09 2027-10-12 2027-10-11']],
    ['Wednesday', ['2027-01-06'], []],
    ['Thursday', ['2027-05-27'], ['2027-05-27 2027-05-30 2027-05-28']],
    ['Saturday', ['2027-05-01'], []],
    [
      'Thursday and Friday, as the clocks change',
      ['2027-03-25', '2027-03-26'],
      ['2027-03-25 2027-03-28'],
    ],
    [
      'Monday and Wednesday',
      ['2027-12-06', '2027-12-08'],
      ['2027-12-04 2027-12-06', '2027-12-04 2027-12-08 2027-12-07'],
    ],
    [
      'Tuesday and Thursday',
      ['2027-06-08', '2027-06-10'],
      ['2027-06-05 2027-06-08 2027-06-07', '2027-06-10 2027-06-13 2027-06-11'],
    ],
  ])('of a holiday on %s', (_name, dates, expected) => {
    expect(listed(national(...dates))).toEqual(expected);
  });

  it('count their days and say whether they need a bridge day', () => {
    expect(
      longWeekends(national('2027-10-12', '2027-11-01'), null, 2027)
    ).toMatchObject([
      { dayCount: 4, needBridgeDay: true },
      { dayCount: 3, needBridgeDay: false },
    ]);
  });

  it('cross the end of a year, and belong to both', () => {
    const holidays = [local('2026-12-31', GRANADA), ...national('2027-01-01')];
    expect(listed(holidays, 2026)).toEqual(['2026-12-31 2027-01-03']);
    expect(listed(holidays, 2027)).toEqual(['2026-12-31 2027-01-03']);
    expect(listed(national('2027-01-01'), 2026)).toEqual([]);
  });

  it("count only the teacher's own town's local days", () => {
    const holidays = [local('2027-05-03', MOTRIL)];
    expect(listed(holidays, 2027, MOTRIL)).toEqual(['2027-05-01 2027-05-03']);
    expect(listed(holidays, 2027, GRANADA)).toEqual([]);
    expect(listed(holidays, 2027, null)).toEqual([]);
  });
});

it("gives as the next holiday today's or a later one, never another town's", () => {
  const holidays = [
    ...national('2027-01-06'),
    local('2027-01-13', MOTRIL),
    ...national('2027-03-26'),
  ];
  const next = (town, today) => nextHoliday(holidays, town, today)?.date;
  expect(next(GRANADA, '2027-01-06')).toBe('2027-01-06');
  expect(next(GRANADA, '2027-01-07')).toBe('2027-03-26');
  expect(next(MOTRIL, '2027-01-07')).toBe('2027-01-13');
  expect(next(MOTRIL, '2027-03-27')).toBeUndefined();
});
