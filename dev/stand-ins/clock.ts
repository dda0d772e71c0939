import { getUtcOffsetMinutes } from '@/domain/time/time-zone';

/** A clock that starts at `startMs` and runs at normal speed. */
export function createClockStandIn(startMs: number, deviceTimeZone: string) {
  let offsetMs = startMs - Date.now();

  return {
    getNowMs: () => Date.now() + offsetMs,
    getDeviceUtcOffsetMinutes: (instantMs: number) =>
      getUtcOffsetMinutes(instantMs, deviceTimeZone),
    setNow: (isoInstant: string) => {
      offsetMs = Date.parse(isoInstant) - Date.now();
    },
  };
}
