import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

import { Drawing } from '../graphics/Drawing';
import { DrawingLabel } from '../graphics/DrawingLabel';
import { SunMark } from '../graphics/SunMark';

const WIDTH = 280;
const HEIGHT = 176;
const GROUND_Y = 144;
const GNOMON_X = 100;
const GNOMON_HEIGHT = 68;
const NOON_SHADOW_LENGTH = 24;
const SUN_DISTANCE = 68;
const SUN_RADIUS = 17;

/** An upright stick and its shadow at Asr: the noon shadow plus `shadowFactor` times its height. */
export function AsrShadowDiagram({ shadowFactor }: { shadowFactor: number }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const topY = GROUND_Y - GNOMON_HEIGHT;
  const noonX = GNOMON_X + NOON_SHADOW_LENGTH;
  const tipX = noonX + shadowFactor * GNOMON_HEIGHT;
  const tickXs = Array.from(
    { length: shadowFactor + 1 },
    (_, index) => noonX + index * GNOMON_HEIGHT,
  );
  const altitudeRad = Math.atan2(GNOMON_HEIGHT, tipX - GNOMON_X);
  const sunX = GNOMON_X - SUN_DISTANCE * Math.cos(altitudeRad);
  const sunY = topY - SUN_DISTANCE * Math.sin(altitudeRad);

  return (
    <View className="mx-3 items-center rounded-card bg-surface-raised py-1">
      <Drawing width={WIDTH} height={HEIGHT} label={null}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path d={`M0,${GROUND_Y}H${WIDTH}`} stroke={colors.borderStrong} />
          <Path
            d={`M${sunX},${sunY}L${tipX},${GROUND_Y}`}
            stroke={colors.heritageLine}
            strokeDasharray="2 4"
          />
          <Path
            d={`M${GNOMON_X},${GROUND_Y}H${noonX}`}
            stroke={colors.borderStrong}
            strokeWidth={4}
          />
          <Path d={`M${noonX},${GROUND_Y}H${tipX}`} stroke={colors.accent} strokeWidth={4} />
          <Path
            d={tickXs.map((x) => `M${x},${GROUND_Y - 6}v12`).join('')}
            stroke={colors.accent}
            strokeWidth={1.5}
          />
          <Path
            d={`M${GNOMON_X},${GROUND_Y}V${topY}`}
            stroke={colors.heritage}
            strokeWidth={4}
            strokeLinecap="round"
          />
          <SunMark x={sunX} y={sunY} radius={SUN_RADIUS} />
        </Svg>
        <DrawingLabel
          x={GNOMON_X - 14}
          y={GROUND_Y - GNOMON_HEIGHT / 2}
          color="heritage"
          weight="medium"
        >
          {formatNumber(1)}
        </DrawingLabel>
        {tickXs.slice(1).map((x, index) => (
          <DrawingLabel
            key={x}
            x={x - GNOMON_HEIGHT / 2}
            y={GROUND_Y + 16}
            color="accent"
            weight="medium"
          >
            {formatNumber(index + 1)}
          </DrawingLabel>
        ))}
      </Drawing>
    </View>
  );
}
