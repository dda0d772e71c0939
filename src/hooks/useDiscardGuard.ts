import { useNavigation } from 'expo-router';
import type { NavigationAction } from 'expo-router/react-navigation';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

/** Blocks the back button and gesture while `hasChanges`, until the user confirms or cancels. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabled = useRef(false);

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
    /** Takes effect at once, so that a handler can save and leave before the next render. */
    disableGuard: () => {
      isDisabled.current = true;
    },
  };
}
