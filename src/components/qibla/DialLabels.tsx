import type { ReactNode } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { calculateTurn } from '@/domain/qibla/alignment';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from '../AppText';
import { getPolarPoint } from '../graphics/svg-path';
import { DIAL_RADII, getDialScale, listAzimuthsDeg } from './dial-geometry';
import { KaabaMarker } from './KaabaMarker';

const CARDINALS = ['n', 'e', 's', 'w'] as const;
const NUMERAL_STEP_DEG = 30;
const KAABA_MARKER_SIZE = 38;
const LABEL_BOX_SIZE = 44;

/** The needle crosses a label that is nearer to the bearing than this. */
const NEEDLE_CLEARANCE_DEG = 8;

/** Below this scale, three digits no longer fit between the ticks and the face. */
const MIN_NUMERAL_SCALE = 0.78;

interface UprightLabelProps {
  size: number;
  azimuthDeg: number;
  radius: number;
  headingDeg: SharedValue<number>;
  children: ReactNode;
}

/** Cancels the dial's rotation about its own centre, so that its content stays upright. */
function UprightLabel({ size, azimuthDeg, radius, headingDeg, children }: UprightLabelProps) {
  const { x, y } = getPolarPoint(radius * getDialScale(size), azimuthDeg);
  const uprightStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${headingDeg.get()}deg` }],
  }));
  const boxStyle = {
    position: 'absolute',
    left: (size - LABEL_BOX_SIZE) / 2 + x,
    top: (size - LABEL_BOX_SIZE) / 2 + y,
    width: LABEL_BOX_SIZE,
    height: LABEL_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;

  return <Animated.View style={[boxStyle, uprightStyle]}>{children}</Animated.View>;
}

interface DialLabelsProps {
  size: number;
  bearingDeg: number;
  headingDeg: SharedValue<number>;
}

/** The cardinal letters, the numerals and the Kaaba marker. */
export const DialLabels = memo(function DialLabels({
  size,
  bearingDeg,
  headingDeg,
}: DialLabelsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const hasNumerals = getDialScale(size) >= MIN_NUMERAL_SCALE;
  const labelProps = { size, headingDeg, radius: DIAL_RADII.labels };
  const isOnNeedle = (azimuthDeg: number) =>
    calculateTurn(azimuthDeg, bearingDeg).angleDeg < NEEDLE_CLEARANCE_DEG;
  const numeralsDeg = listAzimuthsDeg(NUMERAL_STEP_DEG).filter(
    (azimuthDeg) => hasNumerals && azimuthDeg % 90 !== 0 && !isOnNeedle(azimuthDeg),
  );

  return (
    <>
      {numeralsDeg.map((azimuthDeg) => (
        <UprightLabel key={azimuthDeg} {...labelProps} azimuthDeg={azimuthDeg}>
          <AppText variant="caption" color="textSecondary" allowFontScaling={false}>
            {formatNumber(azimuthDeg)}
          </AppText>
        </UprightLabel>
      ))}
      {CARDINALS.map((cardinal, index) => (
        <UprightLabel key={cardinal} {...labelProps} azimuthDeg={index * 90}>
          {isOnNeedle(index * 90) && (
            <View className="absolute size-[22px] rounded-full bg-surface-raised" />
          )}
          <AppText
            variant={hasNumerals ? 'heading' : 'subhead'}
            weight="semibold"
            allowFontScaling={false}
          >
            {t(`cardinals.${cardinal}`)}
          </AppText>
        </UprightLabel>
      ))}
      <UprightLabel {...labelProps} azimuthDeg={bearingDeg} radius={DIAL_RADII.marker}>
        <KaabaMarker size={KAABA_MARKER_SIZE * getDialScale(size)} />
      </UprightLabel>
    </>
  );
});
