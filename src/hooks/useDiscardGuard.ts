import { useFocusEffect, useNavigation } from 'expo-router';
import type { NavigationAction } from 'expo-router/react-navigation';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef, useState } from 'react';

/** Blocks the back button and gesture while `hasChanges`, until the user confirms or cancels. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabled = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isDisabled.current = false;
    }, []),
  );

  usePreventRemove(hasChanges, ({ data }) => {
    if (isDisabled.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    confirmDiscard: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null),
    /** Lets a handler save and leave before the next render. It lasts until the next focus. */
    disableGuard: () => {
      isDisabled.current = true;
    },
  };
}
