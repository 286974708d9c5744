import type { ReactElement } from 'react';
import { Circle, G, Text as SvgText } from 'react-native-svg';
import { PROVINCES, findProvince } from '@trayecto/domain/catalogue/provinces';
import type { ProvinceCount } from '@trayecto/domain/swaps/finding';
import { findOutline } from '@/components/map/outlines';
import { ProvinceMap } from '@/components/map/ProvinceMap';
import { usePalette } from '@/hooks/usePalette';
import { font, space } from '@/theme/tokens';
import { cappedCount } from '@/utils/swapText';

interface DemandMapProps {
  home: string;
  demand: ProvinceCount[];
  label: string;
}

/** From 20% for the emptiest province to 70% for the fullest, as hex. */
const opacityOf = (share: number): string =>
  Math.round(255 * (0.2 + 0.5 * share)).toString(16);

/** The teacher's region and every province with offers, shaded and numbered. */
export function DemandMap({
  home,
  demand,
  label,
}: DemandMapProps): ReactElement {
  const palette = usePalette();
  const counts = new Map(demand.map(one => [one.province, one.count]));
  const most = Math.max(...counts.values());
  const region = findProvince(home)?.region;
  const provinces = PROVINCES.filter(
    one => one.region === region || counts.has(one.code)
  ).map(one => one.code);
  return (
    <ProvinceMap
      label={label}
      provinces={provinces}
      height={180}
      padding={space.sm}
      fillOf={code => {
        const count = counts.get(code);
        return count ? palette.primary + opacityOf(count / most) : undefined;
      }}
    >
      {project =>
        provinces.map(code => {
          const centre = findOutline(code)?.centre;
          const count = counts.get(code);
          if (!centre || (!count && code !== home)) return null;
          const { x, y } = project(centre);
          return (
            <G key={code}>
              {code === home && (
                <Circle
                  cx={x}
                  cy={y}
                  r={count ? 16 : 6}
                  fill="none"
                  stroke={palette.text}
                  strokeWidth={3}
                />
              )}
              {count ? (
                <>
                  <Circle cx={x} cy={y} r={13} fill={palette.background} />
                  <SvgText
                    x={x}
                    y={y + 4}
                    textAnchor="middle"
                    fontSize={12}
                    fontFamily={font.bold}
                    fill={palette.text}
                  >
                    {cappedCount(count)}
                  </SvgText>
                </>
              ) : null}
            </G>
          );
        })
      }
    </ProvinceMap>
  );
}
