import { getConstellation, loadConstellations } from '@/domain/catalog/load-constellations';
import { getMansion, loadMansions } from '@/domain/mansions/load-mansions';
import { getDistance } from '@/domain/sky-map/plane';

import { createConstellationAsterism, createMansionAsterism } from './asterism';
import { layOutAsterism } from './asterism-layout';

const FRAME = { radiusX: 12, radiusY: 15 };
const HIPS = { castor: 36850, pollux: 37826, betelgeuse: 27989, rigel: 24436 };

const layOutMansion = (index) => layOutAsterism(createMansionAsterism(getMansion(index)), FRAME);
const findStar = ({ stars }, hip) => stars.find((star) => star.hip === hip);

describe('layOutAsterism', () => {
  it('keeps the stars of every mansion and constellation inside the frame', () => {
    const asterisms = [
      ...loadMansions().map(createMansionAsterism),
      ...loadConstellations().map(createConstellationAsterism),
    ];

    for (const { x, y } of asterisms.flatMap((asterism) => layOutAsterism(asterism, FRAME).stars)) {
      expect(Math.hypot(x / FRAME.radiusX, y / FRAME.radiusY)).toBeLessThan(1.001);
    }
  });

  it('draws Pollux, which lies southeast of Castor, below it and to its left', () => {
    const layout = layOutMansion(7);

    expect(findStar(layout, HIPS.pollux).x).toBeLessThan(findStar(layout, HIPS.castor).x);
    expect(findStar(layout, HIPS.pollux).y).toBeGreaterThan(findStar(layout, HIPS.castor).y);
  });

  it('draws Betelgeuse above Rigel and to its left', () => {
    const layout = layOutAsterism(createConstellationAsterism(getConstellation('Ori')), FRAME);

    expect(findStar(layout, HIPS.betelgeuse).x).toBeLessThan(findStar(layout, HIPS.rigel).x);
    expect(findStar(layout, HIPS.betelgeuse).y).toBeLessThan(findStar(layout, HIPS.rigel).y);
  });

  it('centres a mansion that is a single star', () => {
    expect(layOutMansion(14).stars).toMatchObject([{ x: 0, y: 0, emphasis: 'prominent' }]);
  });

  it('draws the cluster of al-Nathrah west of its two stars', () => {
    const { field, stars } = layOutMansion(8);

    expect(field.type).toBe('cluster');
    expect(field.x).toBeGreaterThan(Math.max(stars[0].x, stars[1].x));
  });

  it('leaves the ring of al-Baldah empty', () => {
    const { field, stars } = layOutMansion(21);

    expect(field.type).toBe('empty');
    expect(Math.min(...stars.map((star) => getDistance(star, field)))).toBeGreaterThan(
      field.radius,
    );
  });
});
