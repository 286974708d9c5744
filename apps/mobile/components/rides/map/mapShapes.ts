import type { Point } from '@trayecto/domain/common/geo';
import type { Route } from '@trayecto/domain/rides/route';

export interface RouteMapProps {
  routes: Route[];
}

export interface Pin extends Point {
  key: string;
  label: string;
  /** Short enough to print on the map. */
  town: string;
  isSchool: boolean;
}

export const MAP_HEIGHT = 180;

/** Straight lines: no directions service is asked for the road. */
export const pathOf = ({ stops, schoolPoint }: Route): Point[] =>
  schoolPoint ? [...stops, schoolPoint] : stops;

/** One for each spot, however many routes share it. Schools come first. */
export function pinsOf(routes: Route[]): Pin[] {
  const pins = new Map<string, Pin>();
  const add = (
    { lat, lng }: Point,
    label: string,
    town?: string | null
  ): void => {
    const key = `${lat},${lng}`;
    if (!pins.has(key))
      pins.set(key, {
        key,
        lat,
        lng,
        label,
        town: town ?? label,
        isSchool: town !== undefined,
      });
  };
  for (const { schoolPoint, schoolName, municipalityName } of routes)
    if (schoolPoint) add(schoolPoint, schoolName, municipalityName);
  for (const stop of routes.flatMap(route => route.stops))
    add(stop, stop.label);
  return [...pins.values()];
}
