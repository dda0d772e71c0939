import type { NativeStackNavigationProp } from 'expo-router';
import { useIsFocused, useNavigation, useRoute } from 'expo-router';
import { useEffect, useState } from 'react';

type StackNavigation = NativeStackNavigationProp<Record<string, undefined>>;

/** A tab navigator emits the same event as a stack, without `data`. */
function isOpening({ data }: { data?: { closing: boolean } }): boolean {
  return data?.closing === false;
}

/**
 * iOS's back swipe uncovers a screen at once, but focuses it only when the gesture has ended.
 * Returns true for one render, because the screen receives no event when the swipe is cancelled.
 */
function useIsAppearing(): boolean {
  const navigation = useNavigation<StackNavigation>();
  const routeKey = useRoute().key;
  const [isAppearing, setIsAppearing] = useState(false);

  useEffect(() => {
    function isCurrentRoute() {
      const { routes, index } = navigation.getState();
      return routes[index]?.key === routeKey;
    }

    const unsubscribe = navigation.addListener('transitionStart', (event) =>
      setIsAppearing(isOpening(event)),
    );
    // The parent reports the transitions of this screen's whole navigator, such as the tabs.
    const unsubscribeFromParent = navigation
      .getParent<StackNavigation | undefined>()
      ?.addListener('transitionStart', (event) =>
        setIsAppearing(isOpening(event) && isCurrentRoute()),
      );
    return () => {
      unsubscribe();
      unsubscribeFromParent?.();
    };
  }, [navigation, routeKey]);

  useEffect(() => {
    if (!isAppearing) return;
    const timer = setTimeout(() => setIsAppearing(false));
    return () => clearTimeout(timer);
  }, [isAppearing]);

  return isAppearing;
}

/** A screen is active while it is focused, and briefly when it starts to appear, to catch up. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppearing = useIsAppearing();
  return isFocused || isAppearing;
}
