import * as Location from 'expo-location';

import { PERMISSION_RESPONSES } from '../testing/permissionResponses';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const FIX = { coords: { latitude: 46.77, longitude: 23.59 } } as Location.LocationObject;
const LOCATED = { status: 'located', position: { lat: 46.77, lng: 23.59 } };

beforeEach(() => {
  library.requestForegroundPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.granted);
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.getLastKnownPositionAsync.mockResolvedValue(null);
  library.getCurrentPositionAsync.mockResolvedValue(FIX);
});

test('returns the current position', async () => {
  expect(await location.getPosition()).toEqual(LOCATED);
});

test('uses a recent position without waiting for a new one', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(FIX);
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  expect(await location.getPosition()).toEqual(LOCATED);
});

test.each(['denied', 'blocked'] as const)('reports a %s permission', async (status) => {
  library.requestForegroundPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[status]);

  expect(await location.getPosition()).toEqual({ status });
});

test('reports disabled location services as unavailable', async () => {
  library.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await location.getPosition()).toEqual({ status: 'unavailable' });
});

test('reports a provider error as unavailable', async () => {
  library.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  expect(await location.getPosition()).toEqual({ status: 'unavailable' });
});

test('times out after 5 s without a position', async () => {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.getPosition();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(await result).toEqual({ status: 'timeout' });
});

test('excludes the permission dialog from the timeout', async () => {
  library.requestForegroundPermissionsAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 20_000, PERMISSION_RESPONSES.granted)),
  );

  const result = location.getPosition();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toEqual(LOCATED);
});
