import type { ReactNode } from 'react';
import { View } from 'react-native';

interface DrawingProps {
  width: number;
  height: number;
  /** The text equivalent for screen readers; null for a drawing that repeats the text beside it. */
  label: string | null;
  children: ReactNode;
}

/** The frame of an `Svg` and its `DrawingLabel`s. It never mirrors: the sky has no language. */
export function Drawing({ width, height, label, children }: DrawingProps) {
  const accessibilityProps =
    label === null
      ? { 'aria-hidden': true }
      : ({ accessible: true, role: 'img', 'aria-label': label } as const);

  return (
    <View style={{ width, height, direction: 'ltr' }} {...accessibilityProps}>
      {children}
    </View>
  );
}
