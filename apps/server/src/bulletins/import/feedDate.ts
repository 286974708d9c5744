import { isDay } from '@trayecto/domain/common/day';
import { madridInstant } from '@trayecto/domain/common/madrid';
import { readDate } from '../../platform/writtenDates';

const LONGEST_DATE = 100;
const WEEKDAY = /^\p{L}+\.?,\s*/u;
const TIME = /[T\s,]+(\d\d?):(\d\d)(?::(\d\d))?(?:\.\d+)?\s*(.*)$/;
const MADRID_ZONES = /^(CES?T)?$/;

/**
 * A feed's date as an instant, or null. `Date.parse` alone would read
 * `01/02/2027` as January, and a time with no zone in the server's.
 */
export function readFeedDate(text: string): Date | null {
  if (text.length > LONGEST_DATE) return null;
  const day = readDate(text.replace(TIME, '').replace(WEEKDAY, ''));
  if (!day) return null;
  const [, hour = '0', minute = '00', second = '00', zone = ''] =
    TIME.exec(text) ?? [];
  if (+hour > 24 || +minute > 59) return null;
  const time = `${hour.padStart(2, '0')}:${minute}`;
  const instant = MADRID_ZONES.test(zone)
    ? madridInstant(day, time).getTime() + Number(second) * 1000
    : Date.parse(`${day} ${time}:${second} ${zone}`);
  const date = new Date(instant);
  return isDay(date.toJSON()?.slice(0, 10) ?? '') ? date : null;
}
