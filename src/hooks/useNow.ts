import { useCallback, useState } from 'react';

import { MS_PER_MINUTE } from '@/domain/time/units';
import { useActiveEffect } from '@/stores/screen-activity';

import { useServices } from './useServices';

function floorToMinute(instantMs: number): number {
  return Math.floor(instantMs / MS_PER_MINUTE) * MS_PER_MINUTE;
}

/**
 * Returns the start of the current minute. It ticks only while the screen is active, and catches
 * up on activation and on return to the foreground, because phones suspend timers in the background.
 */
export function useNow(): number {
  const { appState, clock } = useServices();
  const [nowMs, setNowMs] = useState(() => floorToMinute(clock.getNowMs()));

  useActiveEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function updateNow() {
        const instantMs = clock.getNowMs();
        const minuteMs = floorToMinute(instantMs);
        setNowMs(minuteMs);
        clearTimeout(timer);
        timer = setTimeout(updateNow, minuteMs + MS_PER_MINUTE - instantMs);
      }

      updateNow();
      const unsubscribe = appState.subscribeToForeground(updateNow);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    }, [appState, clock]),
  );

  return nowMs;
}
