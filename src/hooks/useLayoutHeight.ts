import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height, which is null until it is measured, and the view's `onLayout`. */
export function useLayoutHeight(): [number | null, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState<number | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen reports 0, which would make its content jump when it returns.
    if (layout.height > 0) setHeight(Math.round(layout.height));
  }

  return [height, handleLayout];
}
