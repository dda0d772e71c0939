import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { shallow } from 'zustand/shallow';

import type { Box } from '@/domain/sky-map/plane';

/** Returns a view's box in its parent, and the `onLayout` handler that measures it. */
export function useLayoutBox(): [Box | null, (event: LayoutChangeEvent) => void] {
  const [box, setBox] = useState<Box | null>(null);

  function measureBox({ nativeEvent }: LayoutChangeEvent) {
    const { x, y, width, height } = nativeEvent.layout;
    // In a hidden screen, `y` is 0 as well as `height`. It returns with the layout that it had.
    if (y === 0 && height === 0) return;
    const nextBox = height > 0 ? { left: x, top: y, right: x + width, bottom: y + height } : null;
    setBox((previousBox) => (shallow(nextBox, previousBox) ? previousBox : nextBox));
  }

  return [box, measureBox];
}
