import { describe, expect, it } from 'vitest';
import { addDays, daysBetween, isDay, weekdayOf } from './day';

describe('days', () => {
  it.each(['2025-02-29', '2024-13-01', '2024-9-1', '0001-01-01', ''])(
    'refuses %j',
    text => expect(isDay(text)).toBe(false)
  );

  it('accepts a leap day', () => expect(isDay('2024-02-29')).toBe(true));

  it('counts across a clock change', () => {
    expect(daysBetween('2025-03-29', '2025-03-31')).toBe(2);
    expect(addDays('2025-10-25', 7)).toBe('2025-11-01');
  });

  it('numbers weekdays from Monday', () => {
    expect(['2027-01-04', '2027-01-10'].map(weekdayOf)).toEqual([1, 7]);
  });
});
