import * as Location from 'expo-location';

import type { Geolocation, PositionResult } from '../types';
import { toPermissionStatus, toRefusalStatus } from './permissions';

const POSITION_TIMEOUT_MS = 5_000;
const MAX_POSITION_AGE_MS = 2 * 60_000;

async function readPosition(): Promise<PositionResult> {
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'unavailable' };
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { status: 'located', position: { lat: coords.latitude, lng: coords.longitude } };
}

/** expo-location has no timeout option. The timeout excludes the permission dialog. */
async function getPosition(): Promise<PositionResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: toRefusalStatus(permission) };
    const timeout = new Promise<PositionResult>((resolve) => {
      timer = setTimeout(() => resolve({ status: 'timeout' }), POSITION_TIMEOUT_MS);
    });
    return await Promise.race([readPosition(), timeout]);
  } catch {
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}

export const location: Geolocation = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  getPosition,
};
