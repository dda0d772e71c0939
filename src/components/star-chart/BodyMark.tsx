import { G } from 'react-native-svg';

import type { ChartBody } from '@/domain/star-chart/chart-bodies';

import { MoonMark } from '../graphics/MoonMark';
import { PlanetGlobe } from '../graphics/PlanetGlobe';
import { SunMark } from '../graphics/SunMark';

export function BodyMark({ body }: { body: ChartBody }) {
  const { x, y, radius } = body;
  if (body.id === 'moon') return <MoonMark {...body} />;
  if (body.id === 'sun') return <SunMark x={x} y={y} radius={radius} />;
  return (
    <G transform={`translate(${x} ${y})`}>
      <PlanetGlobe planet={body.id} radius={radius} />
    </G>
  );
}
