import type { NativeStackNavigationProp } from 'expo-router';
import { useIsFocused, useNavigation, useRoute } from 'expo-router';
import { useEffect, useState } from 'react';

type StackNavigation = NativeStackNavigationProp<Record<string, undefined>>;

/** A tab navigator emits the same events as a stack, without `data`. */
function isOpening({ data }: { data?: { closing: boolean } }): boolean {
  return data?.closing === false;
}

/** iOS's back swipe uncovers a screen at once, but focuses it only when the gesture has ended. */
function useIsAppearing(): boolean {
  const navigation = useNavigation<StackNavigation>();
  const routeKey = useRoute().key;
  const [isAppearing, setIsAppearing] = useState(false);

  useEffect(() => {
    function isCurrentRoute() {
      const { routes, index } = navigation.getState();
      return routes[index]?.key === routeKey;
    }

    // The parent reports the transitions of this screen's whole navigator, such as the tabs.
    const parent = navigation.getParent<StackNavigation | undefined>();
    const unsubscribeCallbacks = [
      navigation.addListener('transitionStart', (event) => setIsAppearing(isOpening(event))),
      navigation.addListener('transitionEnd', () => setIsAppearing(false)),
      parent?.addListener('transitionStart', (event) =>
        setIsAppearing(isOpening(event) && isCurrentRoute()),
      ),
      parent?.addListener('transitionEnd', () => setIsAppearing(false)),
    ];
    return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe?.());
  }, [navigation, routeKey]);

  return isAppearing;
}

/** A screen is active while it is focused, or appearing from behind another. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppearing = useIsAppearing();
  return isFocused || isAppearing;
}
