import { memo } from 'react';
import { Defs, Line, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import type { TimeUnit } from '@/domain/sky-map/map-time';
import type { RulerTick } from '@/domain/sky-map/time-ruler';
import { listRulerTicks } from '@/domain/sky-map/time-ruler';
import { toCivilDate } from '@/domain/time/time-zone';
import { useFormatter } from '@/hooks/useFormatter';
import { useDirection } from '@/hooks/useLanguage';
import { useSvgId } from '@/hooks/useSvgId';
import { useTheme } from '@/hooks/useTheme';

import { Drawing } from '../graphics/Drawing';
import { DrawingLabel } from '../graphics/DrawingLabel';

const HEIGHT = 44;
const BASELINE_Y = 24;
const LABEL_Y = 36;
const LABEL_HALF_WIDTH = 24;
const TICK_HEIGHTS = { major: 18, medium: 12, minor: 6 };

/** The ticks fade towards both ends. */
const FADE_OPACITIES = [0.2, 0.7, 1, 0.7, 0.2];

const FadeGradient = memo(function FadeGradient({ id, width }: { id: string; width: number }) {
  const { colors } = useTheme();
  return (
    <Defs>
      <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={width} y1={0} y2={0}>
        {FADE_OPACITIES.map((opacity, index) => (
          <Stop
            key={index}
            offset={index / (FADE_OPACITIES.length - 1)}
            stopColor={colors.textSecondary}
            stopOpacity={opacity}
          />
        ))}
      </LinearGradient>
    </Defs>
  );
});

interface RulerScaleProps {
  instantMs: number;
  timeZone: string;
  unit: TimeUnit;
  width: number;
}

/** The ruler's ticks, labels and needle. Time runs in the direction of reading. */
export function RulerScale({ instantMs, timeZone, unit, width }: RulerScaleProps) {
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatter();
  const fadeId = useSvgId();
  const directionSign = useDirection() === 'rtl' ? -1 : 1;
  const ticks = listRulerTicks(instantMs, unit, timeZone, width);
  const centerX = width / 2;
  const getX = (tick: RulerTick) => centerX + directionSign * tick.offset;
  const formatLabel = (labelInstantMs: number) =>
    unit === 'day'
      ? formatDate(toCivilDate(labelInstantMs, timeZone), { width: 'short' })
      : formatTime(labelInstantMs, timeZone);

  return (
    <Drawing width={width} height={HEIGHT} label={null}>
      <Svg width={width} height={HEIGHT}>
        <FadeGradient id={fadeId} width={width} />
        <Path
          d={ticks
            .map((tick) => `M${getX(tick)},${BASELINE_Y}v-${TICK_HEIGHTS[tick.rank]}`)
            .join('')}
          stroke={`url(#${fadeId})`}
        />
        <Line
          x1={centerX}
          x2={centerX}
          y1={2}
          y2={BASELINE_Y + 2}
          stroke={colors.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
      {ticks.map(
        (tick) =>
          tick.labelInstantMs !== null &&
          Math.abs(tick.offset) <= centerX - LABEL_HALF_WIDTH && (
            <DrawingLabel
              key={tick.labelInstantMs}
              x={getX(tick)}
              y={LABEL_Y}
              variant="mapLabel"
              color="textTertiary"
            >
              {formatLabel(tick.labelInstantMs)}
            </DrawingLabel>
          ),
      )}
    </Drawing>
  );
}
