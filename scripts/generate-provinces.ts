// Writes the app's province outlines from es-atlas (IGN), simplified along
// shared borders so that neighbours still meet.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { findProvince } from '@trayecto/domain/catalogue/provinces';
import { geoArea, geoCentroid } from 'd3-geo';
import { feature } from 'topojson-client';
import { presimplify, quantile, simplify } from 'topojson-simplify';

type Shape = GeoJSON.Polygon | GeoJSON.MultiPolygon;

const KEPT_POINTS = 0.25;
const EARTH_RADIUS_KM = 6371;
const SMALLEST_ISLAND_KM2 = 60;

const weighted = presimplify(
  createRequire(import.meta.url)('es-atlas/es/provinces.json')
);

function shapesOf(topology: typeof weighted): GeoJSON.Feature<Shape>[] {
  const provinces = feature(topology, topology.objects.provinces!);
  return Reflect.get(provinces, 'features');
}

const polygonOf = (ring: GeoJSON.Position[]): GeoJSON.Polygon => ({
  type: 'Polygon',
  coordinates: [ring],
});

const areaKm2 = (ring: GeoJSON.Position[]): number => {
  // Simplifying can turn an islet inside out, into the rest of the globe.
  const area = geoArea(polygonOf(ring));
  return Math.min(area, 4 * Math.PI - area) * EARTH_RADIUS_KM ** 2;
};

/** Largest first. Holes are rings too: the map fills by the even-odd rule. */
function ringsOf(shape: Shape): GeoJSON.Position[][] {
  return (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates)
    .flat()
    .sort((a, b) => areaKm2(b) - areaKm2(a));
}

const hundredths = ([lng = 0, lat = 0]: GeoJSON.Position): number[] =>
  [lng, lat].map(degrees => Math.round(degrees * 100));

/** Each point as a step from the one before, which takes half the room. */
function stepsOf(ring: GeoJSON.Position[]): number[] {
  const values = ring.slice(1).flatMap(hundredths);
  return values.map((value, index) => value - (values[index - 2] ?? 0));
}

const detailed = shapesOf(weighted);
const rows = shapesOf(simplify(weighted, quantile(weighted, KEPT_POINTS)))
  .map(({ id, geometry }, index) => {
    const full = ringsOf(detailed[index]!.geometry);
    const kept = ringsOf(geometry).filter(
      ring => areaKm2(ring) >= SMALLEST_ISLAND_KM2
    );
    return {
      code: String(id),
      centre: hundredths(geoCentroid(polygonOf(full[0]!))),
      // Ceuta and Melilla are too small to be simplified.
      rings: (kept.length ? kept : full.slice(0, 1)).map(stepsOf),
    };
  })
  .filter(({ code }) => findProvince(code));

writeFileSync(
  new URL(
    '../apps/mobile/components/map/provinces.generated.json',
    import.meta.url
  ),
  `[\n${rows.map(row => JSON.stringify(row)).join(',\n')}\n]\n`
);
console.log(`${rows.length} provinces`);
