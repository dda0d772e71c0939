import { loadConstellations } from '@/domain/catalog/load-constellations';
import { parseSkyObjectId } from '@/domain/catalog/sky-object';
import { containsPoint, getDistance } from '@/domain/sky-map/plane';

import { layOutObjectChart } from './object-chart';

const FRAME = { width: 320, height: 356, headerBottom: 72 };

function layOutChart(id, isoInstant = '2027-01-18T16:30Z') {
  return layOutObjectChart(parseSkyObjectId(id), Date.parse(isoInstant), FRAME);
}

describe('layOutObjectChart', () => {
  it('fits the figure of every constellation below the header', () => {
    const box = {
      left: 20,
      top: FRAME.headerBottom,
      right: FRAME.width - 20,
      bottom: FRAME.height - 30,
    };
    const clippedIds = loadConstellations()
      .map(({ id }) => id)
      .filter(
        (id) =>
          !layOutChart(`constellation-${id}`).figure.stars.every((star) =>
            containsPoint(box, star),
          ),
      );

    expect(clippedIds).toEqual([]);
  });

  it('has north up and east on the left: Betelgeuse is above and left of Rigel', () => {
    const [rigel, betelgeuse] = layOutChart('constellation-Ori').figure.stars;
    expect(betelgeuse.y).toBeLessThan(rigel.y);
    expect(betelgeuse.x).toBeLessThan(rigel.x);
  });

  it('puts the reticle on Polaris, beside the pole', () => {
    const { figure, reticle } = layOutChart('star-11767');
    expect(getDistance(figure.stars[0], reticle)).toBeCloseTo(0);
  });

  it('puts the reticle on Neptune, which other charts leave out', () => {
    const { bodies, reticle } = layOutChart('planet-neptune');
    expect(
      getDistance(
        bodies.find((body) => body.id === 'neptune'),
        reticle,
      ),
    ).toBeCloseTo(0);
  });

  it('shows Saturn 0.1° from Jupiter at their conjunction of December 2020', () => {
    const { bodies, reticle, field } = layOutChart('planet-jupiter', '2020-12-21T18:00Z');
    const distance = getDistance(
      bodies.find((body) => body.id === 'saturn'),
      reticle,
    );
    expect(distance / field.projection.pointsPerDegree).toBeCloseTo(0.1, 2);
  });
});
