import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDirection } from '@/hooks/useLanguage';
import { TIMINGS } from '@/theme/motion';

const THUMB_OFFSET = 20;

/**
 * Draws a switch's state; `SwitchRow` handles the press. The system's switch cannot be drawn
 * wholly in red.
 */
export function Switch({ isOn }: { isOn: boolean }) {
  const offsetX = useDirection() === 'rtl' ? -THUMB_OFFSET : THUMB_OFFSET;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? offsetX : 0, TIMINGS.fade) }],
  }));

  return (
    <View
      className={`h-7 w-12 flex-row items-center rounded-full border px-0.5 ${isOn ? 'border-accent-fill bg-accent-fill' : 'border-border-strong bg-border'}`}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={`size-[22px] rounded-full ${isOn ? 'bg-on-accent' : 'bg-text-secondary'}`}
        />
      </Animated.View>
    </View>
  );
}
