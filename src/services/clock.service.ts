export interface ClockService {
  getNowMs: () => number;
  /** Returns the offset of the phone's own clock, which follows the phone's time zone rules. */
  getDeviceUtcOffsetMinutes: (instantMs: number) => number;
}

export const deviceClock: ClockService = {
  getNowMs: () => Date.now(),
  getDeviceUtcOffsetMinutes: (instantMs) => 0 - new Date(instantMs).getTimezoneOffset(),
};
