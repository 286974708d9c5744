import type { Point } from '@trayecto/domain/common/geo';
import table from './provinces.generated.json';

export interface Outline {
  code: string;
  /** The middle of its largest piece of land. */
  centre: Point;
  rings: Point[][];
}

const toPoint = ([lng = 0, lat = 0]: number[]): Point => ({
  lat: lat / 100,
  lng: lng / 100,
});

/** The file holds steps in hundredths of a degree: see scripts/generate-provinces.ts. */
function followSteps(steps: number[]): Point[] {
  const ring: Point[] = [];
  let [lng, lat] = [0, 0];
  for (let index = 0; index < steps.length; index += 2) {
    lng += steps[index] ?? 0;
    lat += steps[index + 1] ?? 0;
    ring.push(toPoint([lng, lat]));
  }
  return ring;
}

export const OUTLINES: readonly Outline[] = table.map(row => ({
  code: row.code,
  centre: toPoint(row.centre),
  rings: row.rings.map(followSteps),
}));

export function findOutline(province: string): Outline | undefined {
  return OUTLINES.find(outline => outline.code === province);
}
