import { Circle, Path, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { Drawing } from '../graphics/Drawing';
import { createCirclePath, createRadialLinesPath } from '../graphics/svg-path';

const SIZE = { width: 260, height: 150 };
const CURVE_PATH = 'M10,146L50,106C80,76 100,42 130,42S180,76 210,106L250,146';
const MARKS = [
  { x: 27, y: 129 },
  { x: 50, y: 106 },
  { x: 178, y: 70.5 },
  { x: 210, y: 106 },
  { x: 233, y: 129 },
];
const RAY_ANGLES_DEG = [-60, -30, 0, 30, 60];

/** The Sun's path in grey, for the state without a place. */
export function SunPathOutline() {
  const { colors } = useTheme();
  const markProps = { fill: colors.surface, stroke: colors.textTertiary, strokeWidth: 1.2 };

  return (
    <Drawing {...SIZE} label={null}>
      <Svg {...SIZE}>
        <Path d="M0,106H260" stroke={colors.border} />
        <Path d={CURVE_PATH} fill="none" stroke={colors.borderStrong} />
        <Path d={MARKS.map((mark) => createCirclePath(mark, 3.2)).join('')} {...markProps} />
        <Circle cx={130} cy={42} r={11} {...markProps} />
        <Path
          d={createRadialLinesPath(RAY_ANGLES_DEG, 17, 24)}
          transform="translate(130 42)"
          strokeLinecap="round"
          {...markProps}
        />
      </Svg>
    </Drawing>
  );
}
