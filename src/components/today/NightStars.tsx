import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import type { Observer } from '@/domain/astronomy/observer';
import type { Point } from '@/domain/sky-map/plane';
import { getDistance } from '@/domain/sky-map/plane';
import { useDirection } from '@/hooks/useLanguage';
import { useLayoutHeight } from '@/hooks/useLayoutHeight';
import { useTheme } from '@/hooks/useTheme';
import { getStarRadius } from '@/theme/star-style';

import { StarMark } from '../graphics/StarMark';
import { createCirclePath } from '../graphics/svg-path';
import type { ProjectedStar } from './southern-stars';
import { projectSouthernStars } from './southern-stars';
import type { SunPathGeometry } from './sun-path-geometry';

/** Fainter stars share one colourless path. */
const MAX_COLORED_MAGNITUDE = 2.6;

/** The share of the width, from the start edge, that the place, dates and countdown can cover. */
const TEXT_WIDTH_FRACTION = 0.86;

/** A label in the sky lies within this distance of its mark. */
const LABEL_RADIUS = 44;

/** Behind text, a brighter star would read as punctuation or as the dot of an Arabic letter. */
const DIMMED_STAR = { radius: 0.6, opacity: 0.32 };

/** `point` is in the coordinates of the Sun's path, so the header lies at negative `y`. */
function isBehindText(point: Point, { width, marks }: SunPathGeometry, isRtl: boolean): boolean {
  if (point.y < 0) return (isRtl ? width - point.x : point.x) < width * TEXT_WIDTH_FRACTION;
  return [marks.dhuhr, marks.asr].some(
    (mark) => point.y < mark.y && getDistance(point, mark) < LABEL_RADIUS,
  );
}

interface NightStarsProps {
  observer: Observer;
  nowMs: number;
  sunAltitudeDeg: number;
  geometry: SunPathGeometry;
}

/** The real stars to the south. It fills its parent, whose bottom edge is the horizon. */
export const NightStars = memo(function NightStars({
  observer,
  nowMs,
  sunAltitudeDeg,
  geometry,
}: NightStarsProps) {
  const { colors } = useTheme();
  const isRtl = useDirection() === 'rtl';
  const [measuredHeight, handleLayout] = useLayoutHeight();
  // Deferred, so that parsing the star catalogue never delays the prayer times.
  const height = useDeferredValue(measuredHeight) ?? 0;
  const { width, horizonY } = geometry;
  const opacity = interpolate(sunAltitudeDeg, [-15, -6], [1, 0], 'clamp');
  const stars =
    height > 0 && opacity > 0 ? projectSouthernStars(observer, nowMs, width, height) : [];

  const coloredStars: ProjectedStar[] = [];
  let plainPath = '';
  let dimmedPath = '';
  for (const star of stars) {
    const pathPoint = { x: star.x, y: star.y - height + horizonY };
    if (isBehindText(pathPoint, geometry, isRtl))
      dimmedPath += createCirclePath(star, DIMMED_STAR.radius);
    else if (star.magnitude <= MAX_COLORED_MAGNITUDE) coloredStars.push(star);
    else plainPath += createCirclePath(star, getStarRadius(star.magnitude));
  }

  return (
    <View aria-hidden onLayout={handleLayout} className="absolute inset-0" style={{ opacity }}>
      {stars.length > 0 && (
        <Svg width={width} height={height}>
          <Path d={dimmedPath} fill={colors.mapStarLabel} fillOpacity={DIMMED_STAR.opacity} />
          <Path d={plainPath} fill={colors.mapStarLabel} fillOpacity={0.7} />
          {coloredStars.map((star) => (
            <StarMark key={star.starIndex} x={star.x} y={star.y} star={star} zoom={0.6} />
          ))}
        </Svg>
      )}
    </View>
  );
});
