import { Circle, G, Path } from 'react-native-svg';

import { createRosettePath, DIAL_RADII } from './dial-geometry';

export function DialRosette({ color, strokeWidth }: { color: string; strokeWidth: number }) {
  return (
    <G fill="none" stroke={color} strokeWidth={strokeWidth}>
      <Circle r={DIAL_RADII.rosette} />
      <Path d={createRosettePath()} />
    </G>
  );
}
