import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import type { CatalogObject } from '@/domain/catalog/sky-object';
import { isBody } from '@/domain/catalog/sky-object';
import type { Language } from '@/domain/language';
import { toChartInstantMs } from '@/domain/star-chart/chart-bodies';
import { layOutLabels } from '@/domain/star-chart/label-layout';
import type { ObjectChartLayout } from '@/domain/star-chart/object-chart';
import { layOutObjectChart } from '@/domain/star-chart/object-chart';
import type { Disc } from '@/domain/star-chart/shapes';
import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { getSkyObjectName } from '@/i18n/sky-object-name';

import { useChartFrame } from '../detail/useDetailLayout';
import { createRadialLinesPath } from '../graphics/svg-path';
import {
  createChartConstraints,
  listBodyLabels,
  listConstellationLabels,
  listFieldStarLabels,
  listFigureLabels,
} from '../star-chart/chart-labels';
import { FigureStars } from '../star-chart/FigureStars';
import { getChartZoom } from '../star-chart/star-paths';
import { StarChart } from '../star-chart/StarChart';

const SKY_HEIGHTS = { star: 150, planet: 150, constellation: 284 };
const MAX_FIGURE_LABEL_COUNT = 5;

function layOutObjectLabels(
  object: CatalogObject,
  { field, figure, bodies, reticle }: ObjectChartLayout,
  language: Language,
) {
  const discs = reticle ? [...bodies, reticle] : bodies;
  const otherBodies = bodies.filter((body) => !isBody(object, body.id));
  const otherConstellations = field.constellationLabels.filter(
    ({ constellationId }) =>
      object.kind !== 'constellation' || constellationId !== object.constellationId,
  );
  return layOutLabels(
    [
      ...listBodyLabels(otherBodies, language),
      ...listFigureLabels(figure.stars.slice(0, MAX_FIGURE_LABEL_COUNT), discs, language),
      ...listFieldStarLabels(field, figure, discs, language),
      ...listConstellationLabels(otherConstellations, language),
    ],
    createChartConstraints(field, figure, discs),
  );
}

function Reticle({ x, y, radius }: Disc) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`} fill="none" stroke={colors.accent} strokeWidth={1.4}>
      <Circle r={radius} />
      <Path d={createRadialLinesPath([0, 90, 180, 270], radius, radius + 4)} />
    </G>
  );
}

export function ObjectChart({ object, instantMs }: { object: CatalogObject; instantMs: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const frame = useChartFrame(SKY_HEIGHTS[object.kind]);
  const chartInstantMs = toChartInstantMs(instantMs);
  const layout = useMemo(
    () => layOutObjectChart(object, chartInstantMs, frame),
    [object, chartInstantMs, frame],
  );
  const labels = useMemo(
    () => layOutObjectLabels(object, layout, language),
    [object, layout, language],
  );
  const { field, figure, bodies, reticle } = layout;

  return (
    <StarChart
      description={t('starChart.objectLabel', { name: getSkyObjectName(object, language) })}
      field={field}
      figureLines={figure.lines}
      bodies={bodies}
      labels={labels}
      topFade="behindHeader"
    >
      <FigureStars stars={figure.stars} zoom={getChartZoom(field.projection)} />
      {reticle && <Reticle {...reticle} />}
    </StarChart>
  );
}
