import { LAUNCH_REGION, PROVINCES } from '@trayecto/domain/catalogue/provinces';
import type { Point } from '@trayecto/domain/common/geo';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import { radius, space } from '@/theme/tokens';
import { findOutline, OUTLINES, type Outline } from './outlines';
import { fitProjection, type Projection } from './projection';

interface ProvinceMapProps {
  /** What a screen reader says in place of the picture. */
  label: string;
  /** The map fits these provinces and points; with neither, the launch region. */
  provinces?: readonly string[];
  points?: readonly Point[];
  height?: number;
  padding?: number;
  /** A colour laid over a province's land. */
  fillOf?: (province: string) => string | undefined;
  /** Draws SVG elements over the land. */
  children?: (project: Projection) => ReactNode;
}

const HOME_PROVINCES = PROVINCES.filter(
  province => province.region === LAUNCH_REGION
).map(province => province.code);

const borderOf = (provinces: readonly string[]): Point[] =>
  provinces.flatMap(code => findOutline(code)?.rings.flat() ?? []);

function pathOf({ rings }: Outline, project: Projection): string {
  const cornersOf = (ring: Point[]): string =>
    ring
      .map(project)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L');
  return rings.map(ring => `M${cornersOf(ring)}Z`).join('');
}

/** Spain's provinces from bundled outlines: no map service is called. */
export function ProvinceMap({
  label,
  provinces = [],
  points = [],
  height = 200,
  padding = space.lg,
  fillOf,
  children,
}: ProvinceMapProps): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const wanted = [...borderOf(provinces), ...points];
  const project = fitProjection(
    wanted.length ? wanted : borderOf(HOME_PROVINCES),
    { width, height, padding }
  );
  const draw = (outline: Outline, fill: string | undefined): ReactNode =>
    fill && (
      <Path
        key={outline.code}
        d={pathOf(outline, project)}
        fill={fill}
        fillRule="evenodd"
        stroke={palette.outline}
        strokeWidth={0.5}
        strokeLinejoin="round"
      />
    );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.map, { height, backgroundColor: palette.background }]}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {OUTLINES.map(outline => draw(outline, palette.raised))}
          {OUTLINES.map(outline => draw(outline, fillOf?.(outline.code)))}
          {children?.(project)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.block, overflow: 'hidden' },
});
