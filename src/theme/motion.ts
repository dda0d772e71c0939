import { Easing } from 'react-native-reanimated';

const easing = Easing.out(Easing.cubic);

/** Configurations for `withTiming`, which skips the animation when the system reduces motion. */
export const TIMINGS = {
  fade: { duration: 150, easing },
  panel: { duration: 240, easing },
  travel: { duration: 600, easing },
};
