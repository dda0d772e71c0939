import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Turn } from '@/domain/qibla/alignment';
import { calculateTurn } from '@/domain/qibla/alignment';
import { useSvgId } from '@/hooks/useSvgId';
import { useTheme } from '@/hooks/useTheme';

import { DIAL_RADII } from './dial-geometry';
import { DialLayer } from './DialLayer';

const RADIUS = DIAL_RADII.bezel;
const LEFT_SEMICIRCLE_PATH = `M0,${-RADIUS}A${RADIUS},${RADIUS} 0 0 0 0,${RADIUS}`;

interface TurnSectorProps {
  size: number;
  /** The sector shows only while the shorter turn is in this direction. */
  direction: Turn['direction'];
  bearingDeg: number;
  headingDeg: SharedValue<number>;
}

/**
 * The sector from the top of the dial to the needle. It is a half disc that rotates into a clipped
 * half of the dial, because a transform needs no redrawing, whereas an animated path does.
 */
export function TurnSector({ size, direction, bearingDeg, headingDeg }: TurnSectorProps) {
  const { colors } = useTheme();
  const gradientId = useSvgId();
  const halfDiscStyle = useAnimatedStyle(() => {
    const turn = calculateTurn(headingDeg.get(), bearingDeg);
    return {
      opacity: turn.direction === direction ? 1 : 0,
      transform: [{ rotate: `${turn.angleDeg}deg` }],
    };
  });
  const isRight = direction === 'right';

  return (
    <View
      className="absolute top-0 overflow-hidden"
      style={{
        left: isRight ? size / 2 : 0,
        width: size / 2,
        height: size,
        transform: [{ scaleX: isRight ? 1 : -1 }],
      }}
    >
      <Animated.View style={[{ left: -size / 2, width: size, height: size }, halfDiscStyle]}>
        <DialLayer size={size}>
          <Defs>
            <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={0} cy={0} r={RADIUS}>
              <Stop offset={0.1} stopColor={colors.accent} stopOpacity={0} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0.17} />
            </RadialGradient>
          </Defs>
          <Path
            d={LEFT_SEMICIRCLE_PATH}
            fill={`url(#${gradientId})`}
            stroke={colors.accent}
            strokeWidth={3}
          />
        </DialLayer>
      </Animated.View>
    </View>
  );
}
