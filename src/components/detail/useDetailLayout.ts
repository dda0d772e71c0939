import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ChartFrame } from '@/domain/star-chart/projection';

export const HEADER_HEIGHT = 52;
export const GUTTER = 20;

/** Returns the frame of a chart that starts at the top edge and ends `skyHeight` below the header. */
export function useChartFrame(skyHeight: number): ChartFrame {
  const { width } = useWindowDimensions();
  const headerBottom = useSafeAreaInsets().top + HEADER_HEIGHT;
  return useMemo(
    () => ({ width, height: headerBottom + skyHeight, headerBottom }),
    [width, headerBottom, skyHeight],
  );
}

export function useContentWidth(): number {
  return useWindowDimensions().width - 2 * GUTTER;
}
