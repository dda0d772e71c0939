import { Circle } from 'react-native-svg';

import { computeMoonPhase } from '@/domain/astronomy/moon-phase';
import { getConstellation } from '@/domain/catalog/load-constellations';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { getStarByHip } from '@/domain/catalog/stars';
import { getMansion } from '@/domain/mansions/load-mansions';
import { useNow } from '@/hooks/useNow';
import { useTheme } from '@/hooks/useTheme';
import { mixColors } from '@/theme/color-math';

import type { Asterism } from './graphics/asterism';
import { createConstellationAsterism, createMansionAsterism } from './graphics/asterism';
import { layOutAsterism } from './graphics/asterism-layout';
import { AsterismMarks } from './graphics/AsterismMarks';
import { CenteredSvg } from './graphics/CenteredSvg';
import { Drawing } from './graphics/Drawing';
import { MoonMark } from './graphics/MoonMark';
import { PlanetGlobe } from './graphics/PlanetGlobe';
import { StarDotMark } from './graphics/StarDot';
import { SunMark } from './graphics/SunMark';

const BADGE_RADIUS = 22;
const BODY_RADIUS = 11;
const FIGURE_FRAME = { radiusX: 14, radiusY: 14 };

function StarFigure({ asterism }: { asterism: Asterism }) {
  const { colors } = useTheme();
  return (
    <AsterismMarks
      layouts={[layOutAsterism(asterism, FIGURE_FRAME)]}
      starColor={colors.heritageBright}
    />
  );
}

function MoonFigure({ instantMs }: { instantMs?: number }) {
  const nowMs = useNow();
  return <MoonMark x={0} y={0} radius={BODY_RADIUS} phase={computeMoonPhase(instantMs ?? nowMs)} />;
}

interface ObjectFigureProps {
  object: SkyObject;
  /** The instant of the Moon's phase. Defaults to the present. */
  instantMs?: number;
}

function ObjectFigure({ object, instantMs }: ObjectFigureProps) {
  switch (object.kind) {
    case 'star':
      return <StarDotMark star={getStarByHip(object.hip)} />;
    case 'constellation':
      return (
        <StarFigure
          asterism={createConstellationAsterism(getConstellation(object.constellationId))}
        />
      );
    case 'mansion':
      return <StarFigure asterism={createMansionAsterism(getMansion(object.index))} />;
    case 'planet':
      if (object.body === 'moon') return <MoonFigure instantMs={instantMs} />;
      if (object.body === 'sun') return <SunMark x={0} y={0} radius={BODY_RADIUS} />;
      return <PlanetGlobe planet={object.body} radius={BODY_RADIUS} />;
  }
}

interface SkyObjectBadgeProps extends ObjectFigureProps {
  size: number;
  isHighlighted?: boolean;
}

/** The round, decorative picture of a sky object. */
export function SkyObjectBadge({
  size,
  isHighlighted = false,
  ...figureProps
}: SkyObjectBadgeProps) {
  const { colors } = useTheme();

  return (
    <Drawing width={size} height={size} label={null}>
      <CenteredSvg size={size} radius={BADGE_RADIUS}>
        <Circle
          r={BADGE_RADIUS - 0.7}
          fill={mixColors(colors.mapZenith, colors.mapHorizon, 0.3)}
          stroke={isHighlighted ? colors.heritage : colors.heritageLine}
          strokeWidth={isHighlighted ? 1.2 : 0.6}
        />
        <ObjectFigure {...figureProps} />
      </CenteredSvg>
    </Drawing>
  );
}
