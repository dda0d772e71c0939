import { LANGUAGES } from '@/domain/language';
import { loadMansions } from '@/domain/mansions/load-mansions';
import { shiftMansionIndex } from '@/domain/mansions/sectors';
import { findMansionVisit } from '@/domain/mansions/visits';
import { listChartBodies } from '@/domain/star-chart/chart-bodies';
import { getLabelBox } from '@/domain/star-chart/label-layout';
import { layOutMansionChart } from '@/domain/star-chart/mansion-chart';
import { layOutMansionInset } from '@/domain/star-chart/mansion-inset';
import { containsBox, overlapsBox } from '@/domain/star-chart/shapes';
import { applyLocale, i18n } from '@/i18n/i18n';
import { loadMansionText, loadStarText } from '@/i18n/load-heritage-texts';

import { estimateTextSize } from '../graphics/estimate-text-size';
import { layOutMansionLabels } from './mansion-chart-labels';

const CASES = LANGUAGES.flatMap((language) => [320, 430].map((width) => [language, width]));

describe.each(CASES)('the labels of the 28 charts in %s at a width of %d', (language, width) => {
  const frame = { width, height: 383, headerBottom: 99 };
  let charts;

  beforeAll(() => {
    applyLocale({ language, numberingSystem: 'latin', uses24HourClock: true });
    charts = loadMansions().map((mansion) => {
      const { startMs, endMs } = findMansionVisit('moon', mansion.index, Date.UTC(2027, 0));
      const layout = layOutMansionChart(mansion, frame);
      const bodies = listChartBodies(layout.field, (startMs + endMs) / 2);
      const inset = layOutMansionInset(mansion, layout, bodies);
      const labels = layOutMansionLabels({ mansion, layout, bodies, inset }, language, i18n.t).map(
        ({ text, style, position }) => ({
          text,
          box: getLabelBox(position, estimateTextSize(text, style.variant)),
        }),
      );
      return { index: mansion.index, labels };
    });
  });

  it('do not overlap', () => {
    const overlappingLabels = charts.flatMap(({ labels }) =>
      labels.filter((label) =>
        labels.some((other) => other !== label && overlapsBox(label.box, other.box)),
      ),
    );
    expect(overlappingLabels).toEqual([]);
  });

  it('stay inside the chart and below the header', () => {
    const bounds = { left: 0, top: frame.headerBottom, right: width, bottom: frame.height };
    expect(
      charts.flatMap(({ labels }) => labels.filter(({ box }) => !containsBox(bounds, box))),
    ).toEqual([]);
  });

  it('omit Alniyat beside mansion 17, where it would be read as the name of Antares', () => {
    const { labels } = charts.find(({ index }) => index === 17);
    expect(labels.map(({ text }) => text)).not.toContain(loadStarText(80112, language).name);
  });

  it('name both neighbours', () => {
    const removeSpaces = (text) => text.replace(/\s/g, '');
    const missingNames = charts.flatMap(({ index, labels }) =>
      [-1, 1]
        .map((offset) => loadMansionText(shiftMansionIndex(index, offset), language).name)
        .filter((name) => !labels.some(({ text }) => removeSpaces(text) === removeSpaces(name)))
        .map((name) => `${name} beside mansion ${index}`),
    );
    expect(missingNames).toEqual([]);
  });
});
