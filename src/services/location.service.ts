import * as Location from 'expo-location';

import { MS_PER_MINUTE } from '@/domain/time/units';

export interface LocationFix {
  lat: number;
  lon: number;
  elevationM: number | null;
}

/** `timeout` covers every way in which a permitted request yields no position. */
export const LOCATION_FAILURES = ['denied', 'disabled', 'timeout'] as const;
export type LocationFailure = (typeof LOCATION_FAILURES)[number];

export type LocationResult = { status: 'located'; fix: LocationFix } | { status: LocationFailure };

export interface LocationService {
  /** Asks for permission if necessary. Never rejects. */
  getCurrentFix: () => Promise<LocationResult>;
}

const FIX_TIMEOUT_MS = 20_000;
/** An older position may be that of the airport of departure. */
const MAX_LAST_KNOWN_AGE_MS = 10 * MS_PER_MINUTE;

const POSITION_OPTIONS: Location.LocationOptions = {
  // The default accuracy may skip GPS, which is the only source without a network.
  accuracy: Location.Accuracy.High,
  // Android's dialog asks to enable Google's network location, and declining it rejects the request.
  mayShowUserSettingsDialog: false,
};

/** getCurrentPositionAsync has no timeout of its own, and can stay pending forever. */
async function requestCurrentPosition(): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const position = await Promise.race([
    Location.getCurrentPositionAsync(POSITION_OPTIONS).catch(() => null),
    new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    }),
  ]);
  clearTimeout(timer);
  return position;
}

function toFix({ coords }: Location.LocationObject): LocationFix {
  // For an unknown altitude Android reports exactly 0, and iOS a negative accuracy.
  const hasAltitude = coords.altitude !== 0 && (coords.altitudeAccuracy ?? 0) >= 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    elevationM: hasAltitude ? coords.altitude : null,
  };
}

async function requestFix(): Promise<LocationResult> {
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'disabled' };
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return { status: 'denied' };

  const position =
    (await requestCurrentPosition()) ??
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_AGE_MS }));
  return position ? { status: 'located', fix: toFix(position) } : { status: 'timeout' };
}

export const deviceLocation: LocationService = {
  // Android's provider rejects on a phone without Google Play services.
  getCurrentFix: () => requestFix().catch(() => ({ status: 'timeout' })),
};
