import { useCallback, useMemo, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import type { Observer } from '@/domain/astronomy/observer';
import type { CompassReading } from '@/domain/compass/compass-reading';
import { updateCompassReading } from '@/domain/compass/compass-reading';
import { calculateMagneticDeclinationDeg } from '@/domain/compass/declination';
import { useActiveEffect } from '@/stores/screen-activity';

import { useServices } from './useServices';

export interface CompassState {
  /** `waiting` while disabled, and from each start of the sensors until their first heading. */
  status: 'waiting' | 'active' | 'unavailable';
  isAccuracyLow: boolean;
  /** No declination is known, so the heading is from magnetic north. */
  isApproximate: boolean;
}

type HeadingListener = (headingDeg: number) => void;

export interface Heading extends CompassState {
  /** From true north, unwrapped (359° is followed by 361°). 0 when `unavailable`. */
  headingDeg: SharedValue<number>;
  /** Reports the heading a few times a second, for text. Returns the function that unsubscribes. */
  subscribeToHeading: (listener: HeadingListener) => () => void;
}

const FIRST_SAMPLE_TIMEOUT_MS = 2000;
const LISTENER_INTERVAL_MS = 150;

/** Critically damped: damping = 2 √(stiffness × mass). */
const SPRING = { mass: 1, stiffness: 225, damping: 30 };

const WAITING_STATE: CompassState = {
  status: 'waiting',
  isAccuracyLow: false,
  isApproximate: false,
};

/**
 * Returns the direction that the user faces. The sensors run while `isEnabled` and the screen is
 * active. A new `observer` object restarts them, so memoise it.
 */
export function useHeading(observer: Observer | null, isEnabled: boolean): Heading {
  const { clock, sensors } = useServices();
  const headingDeg = useSharedValue(0);
  const listenersRef = useRef(new Set<HeadingListener>());
  const [state, setState] = useState(WAITING_STATE);

  useActiveEffect(
    useCallback(() => {
      setState(WAITING_STATE);
      if (!isEnabled) return;

      const declinationDeg =
        observer && calculateMagneticDeclinationDeg(observer, clock.getNowMs());
      let reading: CompassReading | null = null;
      let publishedState = WAITING_STATE;
      let reportedAtMs = -Infinity;

      function publishState(nextState: CompassState) {
        if (!shallow(nextState, publishedState)) setState(nextState);
        publishedState = nextState;
      }

      function publishHeading(trueHeadingDeg: number, nowMs: number) {
        const isFirstHeading = publishedState.status !== 'active';
        headingDeg.set(isFirstHeading ? trueHeadingDeg : withSpring(trueHeadingDeg, SPRING));
        if (Math.abs(nowMs - reportedAtMs) < LISTENER_INTERVAL_MS) return;
        reportedAtMs = nowMs;
        listenersRef.current.forEach((listener) => listener(trueHeadingDeg));
      }

      const timeout = setTimeout(() => {
        headingDeg.set(0);
        publishState({ ...WAITING_STATE, status: 'unavailable' });
      }, FIRST_SAMPLE_TIMEOUT_MS);
      const unsubscribe = sensors.subscribeToCompass((sample) => {
        clearTimeout(timeout);
        reading = updateCompassReading(reading, sample, clock.getNowMs());
        const { instantMs, magneticHeadingDeg, isAccuracyLow } = reading;
        if (magneticHeadingDeg !== null) {
          publishHeading(magneticHeadingDeg + (declinationDeg ?? 0), instantMs);
        }
        publishState({
          status: magneticHeadingDeg === null ? 'waiting' : 'active',
          isAccuracyLow,
          isApproximate: declinationDeg === null,
        });
      });

      return () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    }, [clock, headingDeg, isEnabled, observer, sensors]),
  );

  const subscribeToHeading = useCallback((listener: HeadingListener) => {
    const listeners = listenersRef.current;
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, []);

  return useMemo(
    () => ({ ...state, headingDeg, subscribeToHeading }),
    [state, headingDeg, subscribeToHeading],
  );
}
