import { G, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { GROUND_HEIGHT, HORIZON_Y } from './horizon-layout';

/** Low hills above y = 0, drawn for a screen of `RIDGE_WIDTH`. */
const RIDGE_WIDTH = 390;
const RIDGE_PATH = 'M0,-7C30,-13 52,-6 84,-3S150,-1 200,-1S280,-2 312,-7S362,-4 390,-9';

/** The ground below `HORIZON_Y`, inside an `Svg`. Under red mode's black sky it has an outline. */
export function Ground({ width }: { width: number }) {
  const { colors, isRedMode } = useTheme();

  return (
    <G transform={`translate(0 ${HORIZON_Y}) scale(${width / RIDGE_WIDTH} 1)`}>
      <Path d={`${RIDGE_PATH}V${GROUND_HEIGHT}H0Z`} fill={colors.surface} />
      {isRedMode && <Path d={RIDGE_PATH} fill="none" stroke={colors.borderStrong} />}
    </G>
  );
}
