import type { Point } from '@trayecto/domain/common/geo';

export interface Pixel {
  x: number;
  y: number;
}

export type Projection = (point: Point) => Pixel;

export interface Frame {
  width: number;
  height: number;
  padding: number;
}

/** About 20 km, so that a single point still has a scale. */
const SMALLEST_SPAN_DEGREES = 0.2;

export function extentOf(values: number[]): { middle: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {
    middle: (min + max) / 2,
    span: Math.max(max - min, SMALLEST_SPAN_DEGREES),
  };
}

/** Centres the points in the frame, as large as they fit, with north up. */
export function fitProjection(
  points: readonly Point[],
  { width, height, padding }: Frame
): Projection {
  const lat = extentOf(points.map(point => point.lat));
  const lng = extentOf(points.map(point => point.lng));
  const narrowing = Math.cos((lat.middle * Math.PI) / 180);
  const scale = Math.min(
    (width - 2 * padding) / (lng.span * narrowing),
    (height - 2 * padding) / lat.span
  );
  return point => ({
    x: width / 2 + (point.lng - lng.middle) * narrowing * scale,
    y: height / 2 - (point.lat - lat.middle) * scale,
  });
}
