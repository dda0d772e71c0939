import { View } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import { Defs, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import type { Point } from '@/domain/sky-map/plane';
import { useSvgId } from '@/hooks/useSvgId';
import { useTheme } from '@/hooks/useTheme';
import type { ColorStop } from '@/theme/color-math';
import { interpolateColor } from '@/theme/color-math';

import { Glow } from '../graphics/Glow';
import type { SunPathGeometry } from './sun-path-geometry';

const HALO_RADIUS = 62;
const HORIZON_GLOW = { color: '#FF9D4D', radius: 270, radiusY: 78 };

/** Two ridges above y = 0, drawn for a screen of `RIDGE_WIDTH`. */
const RIDGE_WIDTH = 390;
const FAR_RIDGE_PATH =
  'M0,-10C22,-14 40,-3 66,0H84C120,-2 136,-13 162,-12S214,-3 238,-6S290,-2 314,0H332C352,-2 372,-11 390,-9V1H0Z';
const NEAR_RIDGE_PATH =
  'M0,-3C20,-6 36,-1 56,0H120C160,-1 184,-8 208,-6S262,0 290,0H346C366,-1 378,-5 390,-4V1H0Z';

/** Each colour by the Sun's altitude in degrees. */
// prettier-ignore
const COLOR_STOPS = {
  halo: [[3, '#FFE2A6'], [20, '#FFFFFF']],
  ridge: [[-12, '#04070F'], [-3, '#3B2430'], [5, '#3B2430'], [14, '#12294D']],
  ground: [[-12, '#0A0C12'], [-3, '#17110F'], [5, '#17110F'], [14, '#0B0E14']],
} satisfies Record<string, ColorStop[]>;

/** Red mode protects night vision, so its glows are faint. */
const RED_MODE_GLOW_OPACITY = 0.3;

interface LandscapeProps {
  geometry: SunPathGeometry;
  sun: Point;
  sunAltitudeDeg: number;
}

/** The Sun's glow, the hills and the ground, behind a `SunPath` at the bottom of the parent. */
export function Landscape({ geometry, sun, sunAltitudeDeg }: LandscapeProps) {
  const { colors, adaptColor, isRedMode } = useTheme();
  const groundId = useSvgId();
  const { width, height, horizonY } = geometry;
  const getColor = (stops: ColorStop[]) => adaptColor(interpolateColor(stops, sunAltitudeDeg));
  const glowOpacity = isRedMode ? RED_MODE_GLOW_OPACITY : 1;
  const twilightOpacity = interpolate(sunAltitudeDeg, [-14, -2, 5, 16], [0, 0.8, 0.8, 0], 'clamp');
  const haloOpacity = interpolate(sunAltitudeDeg, [-5, 0, 6, 25], [0, 0.95, 0.95, 0.55], 'clamp');
  const haloProps = {
    ...sun,
    color: getColor(COLOR_STOPS.halo),
    opacity: haloOpacity * glowOpacity,
  };

  return (
    <View aria-hidden className="absolute inset-x-0 bottom-0 pointer-events-none">
      <Svg
        width={width}
        height={height + HALO_RADIUS}
        viewBox={`0 ${-HALO_RADIUS} ${width} ${height + HALO_RADIUS}`}
      >
        <Defs>
          <LinearGradient id={groundId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={getColor(COLOR_STOPS.ground)} />
            <Stop offset={1} stopColor={colors.surface} />
          </LinearGradient>
        </Defs>
        <Glow
          {...HORIZON_GLOW}
          x={sun.x}
          y={horizonY}
          color={adaptColor(HORIZON_GLOW.color)}
          opacity={twilightOpacity * glowOpacity}
        />
        <Glow {...haloProps} radius={Math.min(HALO_RADIUS, horizonY * 0.6)} />
        <Glow {...haloProps} radius={24} />
        <G
          transform={`translate(0 ${horizonY}) scale(${width / RIDGE_WIDTH} 1)`}
          fill={isRedMode ? colors.border : getColor(COLOR_STOPS.ridge)}
        >
          <Path d={FAR_RIDGE_PATH} fillOpacity={0.38} />
          <Path d={NEAR_RIDGE_PATH} fillOpacity={0.6} />
        </G>
        <Rect y={horizonY} width={width} height={height - horizonY} fill={`url(#${groundId})`} />
      </Svg>
    </View>
  );
}
