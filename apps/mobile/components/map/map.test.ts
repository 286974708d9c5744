import { PROVINCES } from '@trayecto/domain/catalogue/provinces';
import { distanceKm } from '@trayecto/domain/common/geo';
import { findOutline } from './outlines';
import { fitProjection } from './projection';

const frame = { width: 300, height: 200, padding: 10 };
const granada = { lat: 37.18, lng: -3.6 };

test('every province has an outline, where it belongs', () => {
  for (const { code } of PROVINCES)
    expect(findOutline(code).rings[0].length).toBeGreaterThan(2);
  expect(distanceKm(findOutline('18').centre, granada)).toBeLessThan(40);
});

test('a fitted province stays inside the frame', () => {
  const border = findOutline('18').rings.flat();
  const rows = border.map(fitProjection(border, frame)).map(({ y }) => y);
  expect(Math.min(...rows)).toBeCloseTo(10);
  expect(Math.max(...rows)).toBeCloseTo(190);
});

test('a single point is centred, with north above it', () => {
  const project = fitProjection([granada], frame);
  expect(project(granada)).toEqual({ x: 150, y: 100 });
  expect(project({ ...granada, lat: 37.2 }).y).toBeLessThan(100);
});
