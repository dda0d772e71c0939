import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MANSION_WIDTH_DEG } from '@/domain/mansions/sectors';
import type { MansionVisit } from '@/domain/mansions/visits';
import { countMinutesUntil } from '@/domain/mansions/visits';
import { useFormatter } from '@/hooks/useFormatter';
import { loadMansionText } from '@/i18n/load-heritage-texts';
import { TIMINGS } from '@/theme/motion';

import { Drawing } from '../graphics/Drawing';
import { WHEEL_SIZE } from './wheel-geometry';
import { WheelBodies } from './WheelBodies';
import { WheelHub } from './WheelHub';
import { WheelLabels } from './WheelLabels';
import { WheelPlate } from './WheelPlate';
import { WheelSectors } from './WheelSectors';
import { WheelTouchArea } from './WheelTouchArea';

/** The wheel starts as it stood three nights ago. */
const START_ANGLE_DEG = -3 * MANSION_WIDTH_DEG;

const ROTOR_STYLE = { flex: 1, alignItems: 'center', justifyContent: 'center' } as const;

/** Turns its children into position once, when it mounts. */
function WheelRotor({ children }: { children: ReactNode }) {
  const angleDeg = useSharedValue(START_ANGLE_DEG);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDeg.get()}deg` }],
  }));

  useEffect(() => {
    angleDeg.set(withTiming(0, TIMINGS.travel));
  }, [angleDeg]);

  return <Animated.View style={[ROTOR_STYLE, rotationStyle]}>{children}</Animated.View>;
}

interface MansionWheelProps {
  /** The Moon's visit that contains `nowMs`. */
  visit: MansionVisit;
  nowMs: number;
  /** Points per wheel unit. */
  scale: number;
}

/** The 28 mansions as an astrolabe, with the Moon's mansion at the top. */
export function MansionWheel({ visit, nowMs, scale }: MansionWheelProps) {
  const { t } = useTranslation();
  const { locale, formatDuration } = useFormatter();
  const { name } = loadMansionText(visit.index, locale.language);
  const duration = formatDuration(countMinutesUntil(visit.endMs, nowMs));
  const diameter = WHEEL_SIZE.width * scale;

  return (
    <Drawing
      width={diameter}
      height={WHEEL_SIZE.height * scale}
      label={t('mansions.wheelLabel', { name, duration })}
    >
      <WheelPlate scale={scale} />
      <View className="absolute inset-x-0 bottom-0" style={{ height: diameter }}>
        <WheelRotor>
          <WheelSectors currentIndex={visit.index} scale={scale} />
          <WheelLabels currentIndex={visit.index} scale={scale} />
          <WheelBodies visit={visit} nowMs={nowMs} scale={scale} />
        </WheelRotor>
        <WheelHub currentIndex={visit.index} duration={duration} scale={scale} />
        <WheelTouchArea currentIndex={visit.index} scale={scale} />
      </View>
    </Drawing>
  );
}
