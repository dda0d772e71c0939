import { calculateAltitudeCurve } from '@/domain/catalog/altitude-curve';
import { calculateViewingOutlook } from '@/domain/catalog/viewing-outlook';
import { containsPoint } from '@/domain/sky-map/plane';
import { getLabelBox } from '@/domain/star-chart/label-layout';

import { RIYADH } from '../../../tests/reference-sky';
import { layOutAltitudeLabels } from './altitude-labels';
import { layOutAltitudePlot } from './altitude-plot';

const KOCHAB = { kind: 'star', hip: 72607 } as const;
const INSTANT_MS = Date.parse('2027-01-18T19:30+03:00');
const TEXTS = { marker: 'Maintenant 9°', horizon: '', afterDark: '', formatTick: () => '' };

describe('layOutAltitudeLabels', () => {
  it('keeps the label of a low marker at the left edge off the rising curve', () => {
    const { pass, present } = calculateViewingOutlook(KOCHAB, INSTANT_MS, RIYADH);
    const curve = calculateAltitudeCurve(KOCHAB, pass, INSTANT_MS, RIYADH);
    const plot = layOutAltitudePlot(curve, present, {
      width: 350,
      timeZone: 'UTC',
      tickStepHours: 4,
    });

    const label = layOutAltitudeLabels(plot, TEXTS).find(({ text }) => text === TEXTS.marker);

    const box = getLabelBox(label.position, label.size);
    expect(plot.points.filter((point) => containsPoint(box, point))).toEqual([]);
  });
});
