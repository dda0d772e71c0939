import { useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Pressable, StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { MANSION_WIDTH_DEG } from '@/domain/mansions/sectors';
import { useOpenSkyObject } from '@/hooks/useOpenSkyObject';
import { useTheme } from '@/hooks/useTheme';

import { CenteredSvg } from '../graphics/CenteredSvg';
import { createRingSectorPath } from '../graphics/svg-path';
import { findMansionIndexAt, getSectorAngleDeg, WHEEL_RADII, WHEEL_SIZE } from './wheel-geometry';

/** Lights the sector under a finger and opens it. Screen readers use the list under the wheel. */
export function WheelTouchArea({ currentIndex, scale }: { currentIndex: number; scale: number }) {
  const { colors } = useTheme();
  const openSkyObject = useOpenSkyObject();
  const [highlightedIndex, setHighlightedIndex] = useState<number | null>(null);
  // `onPressOut` can clear the highlight before `onPress` runs, so the index is also kept here.
  const pressedIndexRef = useRef<number | null>(null);

  function highlightSector({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const point = {
      x: locationX / scale - WHEEL_RADII.frame,
      y: locationY / scale - WHEEL_RADII.frame,
    };
    pressedIndexRef.current = findMansionIndexAt(point, currentIndex);
    setHighlightedIndex(pressedIndexRef.current);
  }

  function openSector() {
    const index = pressedIndexRef.current;
    if (index !== null) openSkyObject({ kind: 'mansion', index });
  }

  return (
    <>
      {highlightedIndex !== null && (
        <CenteredSvg size={WHEEL_SIZE.width * scale} radius={WHEEL_RADII.frame}>
          <Path
            d={createRingSectorPath(MANSION_WIDTH_DEG, WHEEL_RADII.phases, WHEEL_RADII.names)}
            transform={`rotate(${getSectorAngleDeg(highlightedIndex, currentIndex)})`}
            fill={colors.mapLine}
            fillOpacity={0.3}
          />
        </CenteredSvg>
      )}
      {/* A touch's location is relative to the deepest view under it, so this one has no children. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="wheel-touch-area"
        style={StyleSheet.absoluteFill}
        onPressIn={highlightSector}
        onPressOut={() => setHighlightedIndex(null)}
        onPress={openSector}
      />
    </>
  );
}
