import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDirection } from '@/hooks/useLanguage';
import { TIMINGS } from '@/theme/motion';

const THUMB_TRAVEL = 20;

/**
 * The picture of a switch; its row is the control. The system's switch cannot be drawn wholly in
 * red.
 */
export function Switch({ isOn }: { isOn: boolean }) {
  const travel = useDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, TIMINGS.fade) }],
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
