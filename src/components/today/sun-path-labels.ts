import type { PrayerName } from '@/domain/prayer/prayer-settings';
import type { Size } from '@/domain/sky-map/plane';
import type { LabelPosition } from '@/domain/star-chart/label-layout';
import { layOutLabels } from '@/domain/star-chart/label-layout';
import { getDiscBox, listPolylineSegments } from '@/domain/star-chart/shapes';

import type { SunPathGeometry } from './sun-path-geometry';

interface SunPathLabel {
  name: PrayerName;
  size: Size;
  position: LabelPosition;
}

const PRIORITY: readonly PrayerName[] = ['dhuhr', 'maghrib', 'sunrise', 'asr', 'fajr', 'isha'];

/** Offsets from a mark. `side` is 1 towards noon, −1 away from it and 0 for a centred label. */
const SKY_OFFSETS = [
  { side: -1, gap: 4, y: -15 },
  { side: 0, gap: 0, y: -16 },
  { side: -1, gap: 4, y: -24 },
  { side: 0, gap: 0, y: -24 },
];
const GROUND_OFFSETS = [
  { side: 1, gap: 6, y: 9 },
  { side: 1, gap: 3, y: 13 },
  { side: 0, gap: 0, y: 15 },
  { side: 1, gap: 0, y: 21 },
  { side: 0, gap: 0, y: 21 },
  { side: -1, gap: 3, y: 13 },
];

/** The height of the letters, which is less than that of their line. */
const LABEL_HEIGHT = 14;
const MARK_RADIUS = 5.5;
const EDGE_MARGIN = 4;

/** The hills and the brightest sky, against which text cannot be read. */
const HORIZON_BAND = { above: 14, below: 4 };

function listPositions(
  name: PrayerName,
  labelWidth: number,
  geometry: SunPathGeometry,
): LabelPosition[] {
  const mark = geometry.marks[name];
  const noonSign = Math.sign(geometry.marks.dhuhr.x - mark.x);
  const isInSky = name === 'dhuhr' || mark.y < geometry.horizonY - MARK_RADIUS;
  const offsets = isInSky
    ? [...SKY_OFFSETS, ...GROUND_OFFSETS]
    : [...GROUND_OFFSETS, ...SKY_OFFSETS];
  return offsets.map(({ side, gap, y }) => ({
    x: mark.x + side * noonSign * (gap + labelWidth / 2),
    y: mark.y + y,
    anchor: 'center',
  }));
}

/**
 * Positions each label beside its mark, inside the drawing. A label without room is left out, as
 * happens where a polar winter puts four times within an hour.
 */
export function layOutSunPathLabels(
  geometry: SunPathGeometry,
  labelWidths: Record<PrayerName, number>,
): SunPathLabel[] {
  const { width, height, horizonY, hasLabels, curve, marks } = geometry;
  if (!hasLabels) return [];

  const requests = PRIORITY.map((name) => ({
    name,
    size: { width: labelWidths[name], height: LABEL_HEIGHT },
    positions: listPositions(name, labelWidths[name], geometry),
  }));
  return layOutLabels(requests, {
    bounds: { left: EDGE_MARGIN, top: 0, right: width - EDGE_MARGIN, bottom: height },
    obstacles: [
      {
        left: 0,
        top: horizonY - HORIZON_BAND.above,
        right: width,
        bottom: horizonY + HORIZON_BAND.below,
      },
      ...Object.values(marks).map((mark) => getDiscBox({ ...mark, radius: MARK_RADIUS })),
    ],
    avoidedSegments: listPolylineSegments(curve),
  });
}
