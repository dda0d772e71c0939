import { getMansion, loadMansions } from '@/domain/mansions/load-mansions';
import { findMansionVisit } from '@/domain/mansions/visits';
import { containsPoint, getDistance } from '@/domain/sky-map/plane';

import { listChartBodies } from './chart-bodies';
import { isCompactAsterism, layOutMansionChart } from './mansion-chart';
import { layOutMansionInset } from './mansion-inset';

const HIPS = { aldebaran: 21421, alcyone: 17702, castor: 36850, pollux: 37826 };
const COMPACT_INDICES = [1, 3, 5, 19];
/** They span the 18.6 years in which the Moon's path takes every inclination. */
const YEARS = [2024, 2027, 2030, 2033, 2036, 2039, 2042];

const createFrame = (width) => ({ width, height: 383, headerBottom: 99 });
const findStar = (layout, hip) => layout.field.stars.find((star) => star.hip === hip);
const findMoon = (bodies) => bodies.find((body) => body.id === 'moon');

function listVisitInstants(index) {
  return YEARS.flatMap((year) => {
    const { startMs, endMs } = findMansionVisit('moon', index, Date.UTC(year, 0));
    return [0.02, 0.5, 0.98].map((fraction) => startMs + fraction * (endMs - startMs));
  });
}

function getEdgeX(edge, y) {
  return edge.find((point) => point.y >= y).x;
}

describe.each([320, 430])('at a width of %d', (width) => {
  const frame = createFrame(width);
  const visibleBox = {
    left: 20,
    top: frame.headerBottom + 20,
    right: width - 20,
    bottom: frame.height - 30,
  };

  describe.each(loadMansions())('the chart of mansion $index', (mansion) => {
    const { field, figure, contextFigure, ecliptic, sector } = layOutMansionChart(mansion, frame);

    it('holds its stars and its part of the ecliptic', () => {
      const sectorEnds = [sector.startEdge, sector.endEdge].map((edge) => ({
        x: getEdgeX(edge, ecliptic.y),
        y: ecliptic.y,
      }));
      const contextLineEnds = contextFigure.lines.flatMap(({ start, end }) => [start, end]);
      const points = [...figure.stars, ...contextLineEnds, ...sectorEnds];

      expect(points.filter((point) => !containsPoint(visibleBox, point))).toEqual([]);
    });

    it('shows the Moon inside the sector throughout its visits', () => {
      for (const instantMs of listVisitInstants(mansion.index)) {
        const moon = findMoon(listChartBodies(field, instantMs));
        expect(moon.x).toBeGreaterThan(getEdgeX(sector.endEdge, moon.y));
        expect(moon.x).toBeLessThan(getEdgeX(sector.startEdge, moon.y));
      }
    });
  });

  describe.each(COMPACT_INDICES)('the inset of mansion %d', (index) => {
    const mansion = getMansion(index);
    const layout = layOutMansionChart(mansion, frame);

    it('holds every marker star', () => {
      const { figure } = layOutMansionInset(mansion, layout, []);
      expect(figure.stars.map((star) => star.hip)).toEqual(
        expect.arrayContaining(mansion.stars.map((star) => star.hip)),
      );
    });

    it('draws no star outside its rim', () => {
      const inset = layOutMansionInset(mansion, layout, []);
      expect(Math.max(...inset.figure.stars.map((star) => getDistance(star, inset)))).toBeLessThan(
        inset.radius,
      );
    });

    it('covers neither the stars that it magnifies nor the visiting Moon', () => {
      for (const instantMs of listVisitInstants(index)) {
        const bodies = listChartBodies(layout.field, instantMs);
        const inset = layOutMansionInset(mansion, layout, bodies);
        for (const disc of [layout.ring, findMoon(bodies)]) {
          expect(getDistance(disc, inset)).toBeGreaterThan(disc.radius + inset.radius);
        }
      }
    });
  });
});

describe('layOutMansionChart', () => {
  const layOutChart = (index) => layOutMansionChart(getMansion(index), createFrame(390));

  it('has east on the left: Aldebaran follows the Pleiades', () => {
    const layout = layOutChart(3);
    expect(findStar(layout, HIPS.aldebaran).x).toBeLessThan(findStar(layout, HIPS.alcyone).x);
  });

  it('passes the ecliptic below the Pleiades and above Aldebaran', () => {
    const layout = layOutChart(3);
    expect(layout.ecliptic.y).toBeGreaterThan(findStar(layout, HIPS.alcyone).y);
    expect(layout.ecliptic.y).toBeLessThan(findStar(layout, HIPS.aldebaran).y);
  });

  it('draws Castor and Pollux 4.5° apart', () => {
    const layout = layOutChart(7);
    const distance = getDistance(findStar(layout, HIPS.castor), findStar(layout, HIPS.pollux));
    expect(distance / layout.field.projection.pointsPerDegree).toBeCloseTo(4.5, 1);
  });

  it('rings an empty field that holds nothing brighter than magnitude 5.5', () => {
    const { field, ring } = layOutChart(21);
    expect(
      field.stars.filter((star) => star.magnitude < 5.5 && getDistance(star, ring) < ring.radius),
    ).toEqual([]);
  });

  it('lights a waxing Moon from the right', () => {
    const moon = findMoon(listChartBodies(layOutChart(3).field, Date.parse('2027-01-18T16:30Z')));
    expect(Math.abs(moon.brightLimbAngleDeg)).toBeLessThan(10);
  });
});

describe('isCompactAsterism', () => {
  it('holds for the four groups that span less than 2°', () => {
    expect(
      loadMansions()
        .filter(isCompactAsterism)
        .map((mansion) => mansion.index),
    ).toEqual(COMPACT_INDICES);
  });
});
