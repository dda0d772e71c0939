import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { CenteredSvg } from '../graphics/CenteredSvg';
import { Drawing } from '../graphics/Drawing';
import { createTicksPath, DIAL_RADII, HUB_STAR_PATH } from './dial-geometry';
import { DialRosette } from './DialRosette';

const WINDOW_HEIGHT_FRACTION = 0.21;
const STROKE_WIDTH = 1.6;

/** The dial in grey, for the states that have no bearing. `children` cover its centre. */
export function DialOutline({ children }: { children?: ReactNode }) {
  const { colors } = useTheme();
  const size = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);

  return (
    <Drawing width={size} height={size} label={null}>
      <CenteredSvg size={size} radius={DIAL_RADII.bezel + STROKE_WIDTH}>
        <Circle
          r={DIAL_RADII.bezel}
          fill="none"
          stroke={colors.border}
          strokeWidth={STROKE_WIDTH}
        />
        <Path d={createTicksPath(5, 8)} stroke={colors.borderStrong} strokeWidth={STROKE_WIDTH} />
        <Path d={createTicksPath(30, 14)} stroke={colors.textTertiary} strokeWidth={STROKE_WIDTH} />
        <DialRosette color={colors.border} strokeWidth={STROKE_WIDTH} />
        <Path d={HUB_STAR_PATH} transform="scale(2.6)" fill={colors.textTertiary} />
      </CenteredSvg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </Drawing>
  );
}
