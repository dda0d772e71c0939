import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { createMoonPhasePath } from '@/theme/body-style';

import { Drawing } from '../graphics/Drawing';

const SIZE = { width: 220, height: 140 };

/** The horizon diagram in grey, for the state without a place. */
export function HorizonOutline() {
  const { colors } = useTheme();

  return (
    <Drawing {...SIZE} label={null}>
      <Svg {...SIZE} fill="none">
        <Path
          d="M78,6L93,32M127,88L144,118"
          stroke={colors.textTertiary}
          strokeWidth={1.4}
          strokeDasharray="0.1 6"
          strokeLinecap="round"
        />
        <Circle cx={110} cy={60} r={26} stroke={colors.border} />
        <Path
          d={createMoonPhasePath(0.13, 60)}
          transform="translate(110 60) scale(26)"
          fill={colors.textTertiary}
        />
        <Path
          d="M0,117C24,111 44,121 76,122S150,123 176,117S206,119 220,115"
          stroke={colors.borderStrong}
        />
        <Path
          d="M5.5,134H220"
          stroke={colors.borderStrong}
          strokeWidth={5}
          strokeDasharray="1 12"
        />
      </Svg>
    </Drawing>
  );
}
