import { describe, expect, it } from 'vitest';
import { madridDay, madridInstant, madridTime } from './madrid';

describe('Madrid time', () => {
  it('agrees with the time-zone database on every hour of three years', () => {
    const reference = new Intl.DateTimeFormat('sv-SE', {
      timeZone: 'Europe/Madrid',
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const instants = Array.from(
      { length: 3 * 365 * 24 },
      (_, hour) => new Date(Date.UTC(2026, 0, 1, hour, 15))
    );
    expect(
      instants.filter(
        at => `${madridDay(at)} ${madridTime(at)}` !== reference.format(at)
      )
    ).toEqual([]);
  });

  it.each([
    ['2027-10-29', '07:30', '2027-10-29T05:30:00.000Z'],
    ['2027-11-02', '07:30', '2027-11-02T06:30:00.000Z'],
    ['2027-03-28', '01:30', '2027-03-28T00:30:00.000Z'],
    ['2027-03-28', '03:30', '2027-03-28T01:30:00.000Z'],
    ['2027-10-31', '03:30', '2027-10-31T02:30:00.000Z'],
  ])('places %s %s at %s', (day, time, instant) => {
    expect(madridInstant(day, time).toISOString()).toBe(instant);
  });
});
