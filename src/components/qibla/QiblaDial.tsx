import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import { useFormatter } from '@/hooks/useFormatter';
import type { CompassState } from '@/hooks/useHeading';
import { useTheme } from '@/hooks/useTheme';

import { Drawing } from '../graphics/Drawing';
import { HUB_STAR_PATH } from './dial-geometry';
import { DialBezel } from './DialBezel';
import { DialFace } from './DialFace';
import { DialLabels } from './DialLabels';
import { DialLayer } from './DialLayer';
import { TurnSector } from './TurnSector';

/** Until the first heading arrives, the dial's rotation is arbitrary. */
const WAITING_OPACITY = 0.35;

interface QiblaDialProps {
  size: number;
  bearingDeg: number;
  /** Null while the Sun is below the horizon. */
  sunAzimuthDeg: number | null;
  headingDeg: SharedValue<number>;
  status: CompassState['status'];
  isAligned: boolean;
}

export const QiblaDial = memo(function QiblaDial({
  size,
  bearingDeg,
  sunAzimuthDeg,
  headingDeg,
  status,
  isAligned,
}: QiblaDialProps) {
  const { t } = useTranslation();
  const { formatAzimuth, formatCompassPoint } = useFormatter();
  const { colors } = useTheme();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDeg.get()}deg` }],
  }));
  const layerProps = { size, bearingDeg, headingDeg };
  const opacity = status === 'waiting' ? WAITING_OPACITY : 1;
  const label = t('qibla.dialLabel', {
    bearing: formatAzimuth(bearingDeg),
    compassPoint: formatCompassPoint(bearingDeg, 'long'),
  });

  return (
    <Drawing width={size} height={size} label={label}>
      <DialBezel size={size} isAligned={isAligned} />
      {status === 'active' && !isAligned && (
        <>
          <TurnSector {...layerProps} direction="left" />
          <TurnSector {...layerProps} direction="right" />
        </>
      )}
      <Animated.View
        testID="qibla-dial-face"
        style={[StyleSheet.absoluteFill, { opacity }, rotationStyle]}
      >
        <DialFace
          size={size}
          bearingDeg={bearingDeg}
          sunAzimuthDeg={sunAzimuthDeg}
          isAligned={isAligned}
        />
        <DialLabels {...layerProps} />
      </Animated.View>
      <DialLayer size={size}>
        <Circle r={12} fill={colors.canvas} stroke={colors.heritage} strokeWidth={1.6} />
        <Path d={HUB_STAR_PATH} fill={colors.heritageBright} />
        {!isAligned && (
          <Path d="M0,-178L7,-164H-7ZM-1.25,-160H1.25V-135H-1.25Z" fill={colors.textPrimary} />
        )}
      </DialLayer>
    </Drawing>
  );
});
