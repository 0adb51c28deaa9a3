import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../utils/time';
import { toPermission } from './permissions';

export const FIX_TIMEOUT_MS = 12 * SECOND_MS;
// Below the server's limit of 5 minutes, to leave time for the request.
const MAX_FIX_AGE_MS = 4 * MINUTE_MS;

/** @typedef {{ lat: number, lng: number, timestamp: number, mocked: boolean }} Fix */

/** `getCurrentPositionAsync` can hang or reject; both give null. */
async function getPositionWithTimeout() {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
  });
  const position = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
  try {
    return await Promise.race([position, timeout]);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

export const deviceLocation = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
  openSettings: () => Linking.openSettings(),

  /** @returns {Promise<Fix | null>} Null when no recent fix arrives within `FIX_TIMEOUT_MS`. */
  async getFix() {
    const position = await getPositionWithTimeout();
    if (position === null || Date.now() - position.timestamp > MAX_FIX_AGE_MS) return null;
    return {
      lat: position.coords.latitude,
      lng: position.coords.longitude,
      timestamp: position.timestamp,
      mocked: position.mocked ?? false,
    };
  },
};
