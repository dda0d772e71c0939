import { layOutAltitudePlot } from './altitude-plot';

const HOUR_MS = 3_600_000;
const startMs = Date.parse('2027-01-18T06:10:30Z');
const curve = {
  interval: { startMs, endMs: startMs + 24 * HOUR_MS },
  samples: [-80, 0, 60, 0, -80].map((altitudeDeg, index) => ({
    instantMs: startMs + 6 * index * HOUR_MS,
    altitudeDeg,
  })),
  darkIntervals: [{ startMs: startMs + 9 * HOUR_MS, endMs: startMs + 21 * HOUR_MS }],
};

function layOutPlot(timeZone = 'UTC') {
  return layOutAltitudePlot(curve, curve.samples[1], { width: 240, timeZone, tickStepHours: 6 });
}

describe('layOutAltitudePlot', () => {
  it('puts the marker of a rising object on the horizon', () => {
    const { marker, horizonY } = layOutPlot();
    expect(marker).toEqual({ x: 60, y: horizonY });
  });

  it('keeps the whole curve inside the plot, at any negative altitude', () => {
    const { points, height } = layOutPlot();
    expect(points.filter(({ y }) => y < 0 || y > height)).toEqual([]);
  });

  it('scales the dark hours to the width', () => {
    expect(layOutPlot().darkRanges).toEqual([{ left: 90, right: 210 }]);
  });

  it('puts ticks on whole local hours in a zone with a half-hour offset', () => {
    const expectedInstantsMs = ['18T12', '18T18', '19T00', '19T06'].map((dayAndHour) =>
      Date.parse(`2027-01-${dayAndHour}:00+03:30`),
    );
    expect(layOutPlot('Asia/Tehran').ticks.map((tick) => tick.instantMs)).toEqual(
      expectedInstantsMs,
    );
  });
});
