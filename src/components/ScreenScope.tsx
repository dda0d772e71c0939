import type { ReactNode } from 'react';
import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { ScreenActivityContext } from '@/stores/screen-activity';

import { AppearanceScope } from './AppearanceScope';
import { RedModeMask } from './RedModeMask';

/** Suspends a screen's subscriptions, timers and sensors while it is out of focus. */
export function ScreenScope({ children }: { children: ReactNode }) {
  const isActive = useIsScreenActive();
  const [activity] = useState(() => createStore(() => isActive));

  // A layout effect, so that the screen catches up before it is painted.
  useLayoutEffect(() => activity.setState(isActive), [activity, isActive]);

  return (
    <ScreenActivityContext value={activity}>
      <AppearanceScope className="flex-1" isPaused={!isActive}>
        {children}
        <RedModeMask />
      </AppearanceScope>
    </ScreenActivityContext>
  );
}
