import * as Location from 'expo-location';

import { deviceLocation } from './location.service';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const mockedLocation = jest.mocked(Location);

const createPosition = (overrides = {}) => ({
  coords: { latitude: 24.7, longitude: 46.7, altitude: 612, altitudeAccuracy: 8, ...overrides },
});
const LOCATED = { status: 'located', fix: { lat: 24.7, lon: 46.7, elevationM: 612 } };

function mockLastKnownPosition(ageMs: number) {
  mockedLocation.getLastKnownPositionAsync.mockImplementation(async ({ maxAge = Infinity } = {}) =>
    ageMs <= maxAge ? createPosition() : null,
  );
}

async function getFixWhilePositionIsPending() {
  mockedLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const result = deviceLocation.getCurrentFix();
  await jest.advanceTimersByTimeAsync(20_000);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  mockedLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  mockedLocation.getCurrentPositionAsync.mockResolvedValue(createPosition());
  mockedLocation.getLastKnownPositionAsync.mockResolvedValue(null);
});

describe('deviceLocation', () => {
  it('returns the current position', async () => {
    expect(await deviceLocation.getCurrentFix()).toEqual(LOCATED);
  });

  it('requests the accuracy that uses GPS without a network', async () => {
    await deviceLocation.getCurrentFix();

    expect(mockedLocation.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ accuracy: 4 }),
    );
  });

  it('returns a GPS position to an Android user who declines network location', async () => {
    mockedLocation.getCurrentPositionAsync.mockImplementation(
      async ({ mayShowUserSettingsDialog = true }) => {
        if (mayShowUserSettingsDialog) throw new Error('Unsatisfied device settings');
        return createPosition();
      },
    );

    expect(await deviceLocation.getCurrentFix()).toEqual(LOCATED);
  });

  it('reports that location services are off', async () => {
    mockedLocation.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await deviceLocation.getCurrentFix()).toEqual({ status: 'disabled' });
  });

  it('reports a denied permission', async () => {
    mockedLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await deviceLocation.getCurrentFix()).toEqual({ status: 'denied' });
  });

  it('falls back to a recent position when the request never settles', async () => {
    mockLastKnownPosition(60_000);

    expect(await getFixWhilePositionIsPending()).toEqual(LOCATED);
  });

  it('times out rather than use a position that is an hour old', async () => {
    mockLastKnownPosition(3_600_000);

    expect(await getFixWhilePositionIsPending()).toEqual({ status: 'timeout' });
  });

  it('falls back to a recent position when the request rejects', async () => {
    mockedLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Location unavailable'));
    mockLastKnownPosition(60_000);

    expect(await deviceLocation.getCurrentFix()).toEqual(LOCATED);
  });

  it('resolves on a phone whose provider rejects every call', async () => {
    mockedLocation.getCurrentPositionAsync.mockRejectedValue(new Error('SERVICE_INVALID'));
    mockedLocation.getLastKnownPositionAsync.mockRejectedValue(new Error('SERVICE_INVALID'));

    expect(await deviceLocation.getCurrentFix()).toEqual({ status: 'timeout' });
  });

  it.each([
    ['Android', { altitude: 0, altitudeAccuracy: 0 }],
    ['iOS', { altitude: 12, altitudeAccuracy: -1 }],
  ])('reads the unknown altitude of %s as null', async (_platform, coordinates) => {
    mockedLocation.getCurrentPositionAsync.mockResolvedValue(createPosition(coordinates));

    expect(await deviceLocation.getCurrentFix()).toMatchObject({ fix: { elevationM: null } });
  });
});
