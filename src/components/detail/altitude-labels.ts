import type { Size } from '@/domain/sky-map/plane';
import type { LabelPosition } from '@/domain/star-chart/label-layout';
import { clampPosition, layOutLabels } from '@/domain/star-chart/label-layout';
import { getDiscBox, listPolylineSegments } from '@/domain/star-chart/shapes';

import type { LabelStyle, PositionedLabel } from '../graphics/text-label';
import { createTextLabel } from '../graphics/text-label';
import type { AltitudePlot } from './altitude-plot';

interface AltitudeTexts {
  marker: string;
  horizon: string;
  afterDark: string;
  formatTick: (instantMs: number) => string;
}

const STYLES = {
  marker: { variant: 'caption', weight: 'medium', color: 'accent' },
  area: { variant: 'caption', color: 'textSecondary' },
  axis: { variant: 'caption', color: 'textTertiary' },
} satisfies Record<string, LabelStyle>;

export const MARKER_RADIUS = 4.5;

/** From a line or the marker to the centre of a label above it, or to the edge of one beside it. */
const LABEL_OFFSET = 12;
const AXIS_LABEL_OFFSET = 10;
const AREA_PADDING = 6;

function listMarkerPositions({ marker, horizonY }: AltitudePlot): LabelPosition[] {
  const y = Math.min(marker.y, horizonY) - LABEL_OFFSET;
  return [
    { x: marker.x - LABEL_OFFSET, y, anchor: 'right' },
    { x: marker.x + LABEL_OFFSET, y, anchor: 'left' },
  ];
}

/** Returns the y above the marker at which a label of `size` clears the curve on both sides. */
function findYAboveCurve({ marker, points }: AltitudePlot, size: Size): number {
  const nearbyPoints = points.filter(({ x }) => Math.abs(x - marker.x) <= size.width);
  return Math.min(...nearbyPoints.map(({ y }) => y)) - LABEL_OFFSET;
}

/** Returns positions in the shaded area, where that is tall and wide enough for the label. */
function listDarkPositions(
  { darkRanges, points, horizonY }: AltitudePlot,
  size: Size,
): LabelPosition[] {
  const y = horizonY - LABEL_OFFSET;
  return darkRanges.flatMap((range): LabelPosition[] => {
    const xs = points
      .filter(
        (point) => point.x >= range.left && point.x <= range.right && point.y < y - size.height / 2,
      )
      .map((point) => point.x);
    const left = Math.min(...xs) + AREA_PADDING;
    const right = Math.max(...xs) - AREA_PADDING;
    if (right - left < size.width) return [];
    return [
      { x: (left + right) / 2, y, anchor: 'center' },
      { x: left, y, anchor: 'left' },
      { x: right, y, anchor: 'right' },
    ];
  });
}

export function layOutAltitudeLabels(plot: AltitudePlot, texts: AltitudeTexts): PositionedLabel[] {
  const { width, height, horizonY, marker } = plot;
  const bounds = { left: 0, top: 0, right: width, bottom: height };
  const horizonLabelY = horizonY - LABEL_OFFSET;

  const curveLabels = layOutLabels(
    [
      createTextLabel(texts.marker, STYLES.marker, (size) => [
        clampPosition({ x: marker.x, y: horizonLabelY }, size, bounds),
        ...listMarkerPositions(plot),
        clampPosition({ x: marker.x, y: findYAboveCurve(plot, size) }, size, bounds),
      ]),
      createTextLabel(texts.afterDark, STYLES.area, (size) => listDarkPositions(plot, size)),
      createTextLabel(texts.horizon, STYLES.axis, () =>
        [horizonLabelY, horizonY + AXIS_LABEL_OFFSET].flatMap((y): LabelPosition[] => [
          { x: width, y, anchor: 'right' },
          { x: 0, y, anchor: 'left' },
        ]),
      ),
    ],
    {
      bounds,
      // The marker with its line down to the horizon.
      obstacles: [{ ...getDiscBox({ ...marker, radius: MARKER_RADIUS }), bottom: height }],
      avoidedSegments: listPolylineSegments(plot.points),
    },
  );
  const tickLabels = plot.ticks.map(({ x, instantMs }) =>
    createTextLabel(texts.formatTick(instantMs), STYLES.axis, () => [
      { x, y: height - AXIS_LABEL_OFFSET, anchor: 'center' },
    ]),
  );
  return [...curveLabels, ...layOutLabels(tickLabels, { bounds })];
}
