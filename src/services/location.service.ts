import * as Location from 'expo-location';

export interface LocationFix {
  lat: number;
  lon: number;
  elevationM: number | null;
}

export type LocationFailure = 'denied' | 'disabled' | 'timeout';

export type LocationResult = { status: 'located'; fix: LocationFix } | { status: LocationFailure };

export interface LocationService {
  getCurrentFix: () => Promise<LocationResult>;
}

export const deviceLocation: LocationService = {
  getCurrentFix: async () => {
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'disabled' };
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return { status: 'denied' };
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return {
      status: 'located',
      fix: { lat: coords.latitude, lon: coords.longitude, elevationM: coords.altitude },
    };
  },
};
