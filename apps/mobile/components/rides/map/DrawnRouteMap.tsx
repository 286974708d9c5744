import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Polyline, Rect, Text } from 'react-native-svg';
import type { Pixel, Projection } from '@/components/map/projection';
import { ProvinceMap } from '@/components/map/ProvinceMap';
import { usePalette } from '@/hooks/usePalette';
import { font, space } from '@/theme/tokens';
import {
  MAP_HEIGHT,
  pathOf,
  pinsOf,
  type Pin,
  type RouteMapProps,
} from './mapShapes';

const LABEL = { size: 12, letterWidth: 6.5, maxLetters: 18, gap: 9 };

type Label = Pixel & { key: string; text: string; width: number };

/** To the right of each pin if it fits, and left out if it would cover another. */
function labelsOf(pins: Pin[], project: Projection): Label[] {
  const xs = pins.map(pin => project(pin).x);
  const middle = (Math.min(...xs) + Math.max(...xs)) / 2;
  const labels: Label[] = [];
  for (const pin of pins) {
    const text =
      pin.town.length > LABEL.maxLetters
        ? `${pin.town.slice(0, LABEL.maxLetters)}…`
        : pin.town;
    const width = text.length * LABEL.letterWidth;
    const { x: at, y } = project(pin);
    const x =
      at + LABEL.gap + width < 2 * middle
        ? at + LABEL.gap
        : at - LABEL.gap - width;
    const covers = (other: Label): boolean =>
      Math.abs(other.y - y) < LABEL.size &&
      x < other.x + other.width &&
      other.x < x + width;
    if (!labels.some(covers)) labels.push({ key: pin.key, text, x, y, width });
  }
  return labels;
}

/** Stops as dots and schools as squares, over the provinces. */
export function DrawnRouteMap({ routes }: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const { primary, background, raised, text } = usePalette();
  const pins = pinsOf(routes);
  return (
    <ProvinceMap
      label={t('rides.map')}
      points={pins}
      height={MAP_HEIGHT}
      padding={space.xl}
    >
      {project => (
        <>
          {routes.map(route => (
            <Polyline
              key={route.id}
              points={pathOf(route)
                .map(project)
                .flatMap(({ x, y }) => [x, y])
                .join(' ')}
              fill="none"
              stroke={primary}
              strokeWidth={2}
            />
          ))}
          {pins.map(pin => {
            const { x, y } = project(pin);
            return pin.isSchool ? (
              <Rect
                key={pin.key}
                x={x - 5}
                y={y - 5}
                width={10}
                height={10}
                fill={text}
              />
            ) : (
              <Circle
                key={pin.key}
                cx={x}
                cy={y}
                r={4}
                fill={background}
                stroke={primary}
                strokeWidth={2}
              />
            );
          })}
          {/* Each name is drawn twice: first as a halo, over the lines that cross it. */}
          {labelsOf(pins, project).flatMap(label =>
            [raised, 'none'].map(halo => (
              <Text
                key={label.key + halo}
                x={label.x}
                y={label.y + 4}
                fill={text}
                stroke={halo}
                strokeWidth={4}
                strokeLinejoin="round"
                fontSize={LABEL.size}
                fontFamily={font.medium}
              >
                {label.text}
              </Text>
            ))
          )}
        </>
      )}
    </ProvinceMap>
  );
}
