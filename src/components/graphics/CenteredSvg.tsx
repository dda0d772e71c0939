import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

interface CenteredSvgProps {
  /** The width and height in points. */
  size: number;
  /** The distance from the origin to each edge, in the units of `children`. */
  radius: number;
  children: ReactNode;
}

/** A square `Svg` layer with its origin at the centre. */
export function CenteredSvg({ size, radius, children }: CenteredSvgProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-radius} ${-radius} ${2 * radius} ${2 * radius}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
