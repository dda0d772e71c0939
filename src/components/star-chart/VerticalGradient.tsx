import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Size } from '@/domain/sky-map/plane';
import { useSvgId } from '@/hooks/useSvgId';

interface VerticalGradientProps {
  size: Size;
  /** From top to bottom. Colours are those of the current theme. */
  stops: { y: number; color: string; opacity: number }[];
}

/** Fills an `Svg` of `size`. */
export function VerticalGradient({ size: { width, height }, stops }: VerticalGradientProps) {
  const gradientId = useSvgId();

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {stops.map(({ y, color, opacity }, index) => (
            <Stop key={index} offset={y / height} stopColor={color} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </>
  );
}
