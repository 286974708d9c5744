import { addDays, weekdayOf, type Day } from '../common/day';

export function isTueThu(day: Day): boolean {
  return [2, 4].includes(weekdayOf(day));
}

/** Today or the next Tuesday or Thursday. An estimate: calls also come on other days. */
export function nextPublicationDay(today: Day): Day {
  return isTueThu(today) ? today : nextPublicationDay(addDays(today, 1));
}
