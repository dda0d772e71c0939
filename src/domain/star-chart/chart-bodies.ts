import { DEGREES_PER_RADIAN } from '@/domain/astronomy/angles';
import type { BodyId } from '@/domain/astronomy/bodies';
import { computeMoonPhase, type MoonPhase } from '@/domain/astronomy/moon-phase';
import { addVectors, normalizeVector, scaleVector } from '@/domain/astronomy/vector';
import { calculateDirectionJ2000 } from '@/domain/catalog/sky-object-position';
import { MS_PER_MINUTE } from '@/domain/time/units';

import { type ChartProjection, projectDirection } from './projection';
import { containsBox, type Disc, getDiscBox } from './shapes';
import type { StarField } from './star-field';

interface ChartMoon extends Disc {
  id: 'moon';
  phase: MoonPhase;
  /** The direction of the Sun on the chart, clockwise from the right. */
  brightLimbAngleDeg: number;
}

/** `radius` is that of the body's symbol, which is not to scale. */
export type ChartBody = ChartMoon | (Disc & { id: Exclude<BodyId, 'moon'> });

/** In drawing order: the Moon passes in front of all others. */
const NAKED_EYE_BODY_IDS = [
  'saturn',
  'jupiter',
  'mars',
  'mercury',
  'venus',
  'sun',
  'moon',
] as const;

const SYMBOL_RADII = {
  background: { luminary: 14, planet: 5 },
  subject: { luminary: 32, planet: 13 },
};

const SUNWARD_STEP_RAD = 0.01;

/** In this time the Moon, the fastest body, moves less than a point across a chart. */
const UPDATE_INTERVAL_MS = 5 * MS_PER_MINUTE;

/** Rounds `instantMs`, so that a live chart is not laid out again every minute. */
export function toChartInstantMs(instantMs: number): number {
  return Math.round(instantMs / UPDATE_INTERVAL_MS) * UPDATE_INTERVAL_MS;
}

export function projectBody(
  projection: ChartProjection,
  id: BodyId,
  instantMs: number,
  role: keyof typeof SYMBOL_RADII,
): ChartBody {
  const direction = calculateDirectionJ2000(id, instantMs);
  const radius = SYMBOL_RADII[role][id === 'sun' || id === 'moon' ? 'luminary' : 'planet'];
  const disc = { ...projectDirection(projection, direction), radius };
  if (id !== 'moon') return { id, ...disc };

  const sunwardStep = scaleVector(calculateDirectionJ2000('sun', instantMs), SUNWARD_STEP_RAD);
  const sunwardPoint = projectDirection(
    projection,
    normalizeVector(addVectors(direction, sunwardStep)),
  );
  return {
    id,
    ...disc,
    phase: computeMoonPhase(instantMs),
    brightLimbAngleDeg:
      Math.atan2(sunwardPoint.y - disc.y, sunwardPoint.x - disc.x) * DEGREES_PER_RADIAN,
  };
}

/** Returns the naked-eye bodies whose symbols lie inside the frame of `field`, below its header. */
export function listChartBodies({ projection, frame }: StarField, instantMs: number): ChartBody[] {
  const box = { left: 0, top: frame.headerBottom, right: frame.width, bottom: frame.height };
  return NAKED_EYE_BODY_IDS.map((id) =>
    projectBody(projection, id, instantMs, 'background'),
  ).filter((body) => containsBox(box, getDiscBox(body)));
}
