import { distanceKm } from '../common/geo';
import { fold } from '../common/text';
import type { Leg, StopInput } from './route';

const SAME_SPOT_KM = 1;

export function stopsInOrder<Item>(stops: Item[], leg: Leg): Item[] {
  return leg === 'return' ? [...stops].reverse() : stops;
}

/** A stop that is moved far is another one: its passengers would wait in vain. */
export function isSameStop(old: StopInput, edited: StopInput): boolean {
  return (
    (old.id === edited.id || fold(old.label) === fold(edited.label)) &&
    distanceKm(old, edited) < SAME_SPOT_KM
  );
}

/** The places change order and the minutes stay, so that they still rise. */
export function moveStop(
  stops: StopInput[],
  from: number,
  to: number
): StopInput[] {
  const moved = [...stops];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved.map((stop, at) => ({
    ...stop,
    offsetMin: stops[at]!.offsetMin,
  }));
}
