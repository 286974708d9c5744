import { createClock } from '../platform/clock';

/** A Tuesday, 10:00 in Madrid. */
const START = '2027-01-12T09:00:00.000Z';

/** Stands still until it is moved. */
export function testClock() {
  let time = Date.parse(START);
  return {
    ...createClock(() => time),
    set: (instant: string | Date) => void (time = +new Date(instant)),
    advance: (milliseconds: number) => void (time += milliseconds),
  };
}

export type TestClock = ReturnType<typeof testClock>;
