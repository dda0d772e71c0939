import type { TFunction } from 'i18next';

import type { Language } from '@/domain/language';
import type { Mansion } from '@/domain/mansions/load-mansions';
import { shiftMansionIndex } from '@/domain/mansions/sectors';
import type { Box, Point } from '@/domain/sky-map/plane';
import type { ChartBody } from '@/domain/star-chart/chart-bodies';
import type { LabelPosition } from '@/domain/star-chart/label-layout';
import { getLabelBox, layOutLabels, listPositionsAround } from '@/domain/star-chart/label-layout';
import type { MansionChartLayout } from '@/domain/star-chart/mansion-chart';
import type { MansionInset } from '@/domain/star-chart/mansion-inset';
import type { Disc } from '@/domain/star-chart/shapes';
import { listPolylineSegments } from '@/domain/star-chart/shapes';
import { loadMansionText } from '@/i18n/load-heritage-texts';
import { getSkyObjectName } from '@/i18n/sky-object-name';

import { estimateTextSize } from '../graphics/estimate-text-size';
import { getPolarPoint } from '../graphics/svg-path';
import type { PositionedLabel, TextLabel } from '../graphics/text-label';
import { createTextLabel } from '../graphics/text-label';
import {
  createChartConstraints,
  createDiscLabel,
  getStarDisc,
  LABEL_STYLES,
  listBodyLabels,
  listConstellationLabels,
  listFieldStarLabels,
  listFigureLabels,
} from '../star-chart/chart-labels';

interface MansionScene {
  mansion: Mansion;
  layout: MansionChartLayout;
  bodies: readonly ChartBody[];
  inset: MansionInset | null;
}

const EDGE_GAP = 8;
const MAGNIFICATION_LABEL_OFFSET = 15;
/** The first space, or the hyphen of a name that has none. */
const LINE_BREAK_PATTERN = / |-(?=[^ ]*$)/;
const OUTLINE_STEP_DEG = 30;
const ECLIPTIC_SCALE_HEIGHT = 4;
/** Above the scale, then below it. */
const ECLIPTIC_LABEL_OFFSETS = [-17, 12];

/** Names the mansion beyond `edge`. A name that does not fit there wraps, or else crosses the edge. */
function createNeighborLabel(
  name: string,
  edge: readonly Point[],
  side: 'left' | 'right',
  bounds: Box,
): TextLabel {
  const edgePositions = edge.map(({ x, y }): LabelPosition =>
    side === 'left'
      ? { x: x - EDGE_GAP, y, anchor: 'right' }
      : { x: x + EDGE_GAP, y, anchor: 'left' },
  );
  const marginPositions = edge.map(({ y }) => ({ x: bounds[side], y, anchor: side }));
  const availableWidth = Math.abs(edgePositions[0]!.x - bounds[side]);
  const fitsOneLine = estimateTextSize(name, LABEL_STYLES.scale.variant).width < availableWidth;
  const text = fitsOneLine
    ? name
    : name.replace(LINE_BREAK_PATTERN, (separator) => `${separator.trim()}\n`);
  return createTextLabel(text, LABEL_STYLES.scale, () => [...edgePositions, ...marginPositions]);
}

function createEclipticLabel(text: string, eclipticY: number, bounds: Box): TextLabel {
  return createTextLabel(text, LABEL_STYLES.scale, () =>
    ECLIPTIC_LABEL_OFFSETS.flatMap((offset): LabelPosition[] => [
      { x: bounds.right - 4, y: eclipticY + offset, anchor: 'right' },
      { x: bounds.left + 4, y: eclipticY + offset, anchor: 'left' },
    ]),
  );
}

function getRingText(
  { clusterId, principalHip }: Mansion,
  language: Language,
  t: TFunction,
): string {
  if (clusterId) return t(`starChart.clusters.${clusterId}`);
  if (principalHip === null) return t('starChart.emptyField');
  return getSkyObjectName({ kind: 'star', hip: principalHip }, language);
}

function createMagnificationLabel(
  { x, y, radius, magnification }: MansionInset,
  t: TFunction,
): PositionedLabel {
  return {
    text: t('starChart.magnification', { magnification }),
    style: LABEL_STYLES.scale,
    position: { x, y: y + radius - MAGNIFICATION_LABEL_OFFSET, anchor: 'center' },
  };
}

function listOutlinePoints({ x, y, radius }: Disc): Point[] {
  return Array.from({ length: 360 / OUTLINE_STEP_DEG + 1 }, (_, index) => {
    const offset = getPolarPoint(radius, index * OUTLINE_STEP_DEG);
    return { x: x + offset.x, y: y + offset.y };
  });
}

/** Labels are in order of priority: a later one is dropped where an earlier one leaves no room. */
export function layOutMansionLabels(
  { mansion, layout, bodies, inset }: MansionScene,
  language: Language,
  t: TFunction,
): PositionedLabel[] {
  const { field, figure, contextFigure, ecliptic, sector, ring } = layout;
  const isEmptyField = mansion.markerType === 'emptyField';
  // The ring of the empty field is large enough to hold the Moon and its label.
  const discs = [...bodies, inset, isEmptyField ? null : ring].filter((disc) => disc !== null);
  const { bounds, obstacles, avoidedSegments } = createChartConstraints(field, figure, discs);
  const eclipticBox = { ...bounds, top: ecliptic.y - ECLIPTIC_SCALE_HEIGHT, bottom: ecliptic.y };
  const getNeighborName = (offset: number) =>
    loadMansionText(shiftMansionIndex(mansion.index, offset), language).name;
  const necklaceLabel = createTextLabel(t('starChart.necklace'), LABEL_STYLES.figure, (size) =>
    contextFigure.lines
      .flatMap((line) => listPositionsAround(getStarDisc(line.end), size))
      .reverse(),
  );

  // These may cross lines, so that they stay at the top of the chart.
  const neighborLabels = layOutLabels(
    [
      createNeighborLabel(getNeighborName(-1), sector.startEdge, 'right', bounds),
      createNeighborLabel(getNeighborName(1), sector.endEdge, 'left', bounds),
    ],
    { bounds, obstacles: [...obstacles, eclipticBox] },
  );
  const labels = layOutLabels(
    [
      ...(ring
        ? [createDiscLabel(getRingText(mansion, language, t), LABEL_STYLES.subject, ring)]
        : []),
      ...listBodyLabels(bodies, language),
      ...listFigureLabels(figure.stars, discs, language),
      createEclipticLabel(t('starChart.ecliptic'), ecliptic.y, bounds),
      ...(isEmptyField ? [necklaceLabel] : []),
      ...listFieldStarLabels(field, figure, discs, language),
      ...listConstellationLabels(field.constellationLabels, language),
    ],
    {
      bounds,
      obstacles: [
        ...obstacles,
        eclipticBox,
        ...neighborLabels.map(({ position, size }) => getLabelBox(position, size)),
      ],
      avoidedSegments: [
        ...avoidedSegments,
        ...contextFigure.lines,
        ...[sector.startEdge, sector.endEdge, ring ? listOutlinePoints(ring) : []].flatMap(
          listPolylineSegments,
        ),
        ...(ring && inset ? [{ start: ring, end: inset }] : []),
      ],
    },
  );
  return [...neighborLabels, ...labels, ...(inset ? [createMagnificationLabel(inset, t)] : [])];
}
