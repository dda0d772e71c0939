import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mansion } from '@/domain/mansions/load-mansions';
import { shiftMansionIndex } from '@/domain/mansions/sectors';
import { listChartBodies, toChartInstantMs } from '@/domain/star-chart/chart-bodies';
import { layOutMansionChart } from '@/domain/star-chart/mansion-chart';
import { layOutMansionInset } from '@/domain/star-chart/mansion-inset';
import { useLanguage } from '@/hooks/useLanguage';
import { loadMansionText } from '@/i18n/load-heritage-texts';

import { useChartFrame } from '../detail/useDetailLayout';
import { StarChart } from '../star-chart/StarChart';
import { InsetLayer } from './InsetLayer';
import { layOutMansionLabels } from './mansion-chart-labels';
import { MarkerLayer } from './MarkerLayer';
import { SectorLayer } from './SectorLayer';

const SKY_HEIGHT = 284;

export function MansionChart({ mansion, nowMs }: { mansion: Mansion; nowMs: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const frame = useChartFrame(SKY_HEIGHT);
  const instantMs = toChartInstantMs(nowMs);
  const getName = (offset: number) =>
    loadMansionText(shiftMansionIndex(mansion.index, offset), language).name;

  const layout = useMemo(() => layOutMansionChart(mansion, frame), [mansion, frame]);
  const bodies = useMemo(() => listChartBodies(layout.field, instantMs), [layout, instantMs]);
  const inset = useMemo(
    () => layOutMansionInset(mansion, layout, bodies),
    [mansion, layout, bodies],
  );
  const labels = useMemo(
    () => layOutMansionLabels({ mansion, layout, bodies, inset }, language, t),
    [mansion, layout, bodies, inset, language, t],
  );

  return (
    <StarChart
      description={t('starChart.mansionLabel', {
        name: getName(0),
        previous: getName(-1),
        next: getName(1),
      })}
      field={layout.field}
      figureLines={inset ? [] : layout.figure.lines}
      bodies={bodies}
      labels={labels}
      topFade="belowHeader"
      underlay={<SectorLayer layout={layout} />}
    >
      <MarkerLayer mansion={mansion} layout={layout} />
      {inset && layout.ring && <InsetLayer inset={inset} ring={layout.ring} />}
    </StarChart>
  );
}
