import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Box } from '@/domain/sky-map/plane';

/** Returns a view's box in its parent, and the `onLayout` handler that measures it. */
export function useLayoutBox(): [Box | null, (event: LayoutChangeEvent) => void] {
  const [box, setBox] = useState<Box | null>(null);

  function measureBox({ nativeEvent }: LayoutChangeEvent) {
    const { x, y, width, height } = nativeEvent.layout;
    setBox(height > 0 ? { left: x, top: y, right: x + width, bottom: y + height } : null);
  }

  return [box, measureBox];
}
