import Constants from 'expo-constants';
import { createDeviceServices } from '../services/createDeviceServices';
import { buildApiUrl } from './apiUrl';

/** Returns the real device adapters, pointed at the dev API. */
export function createPhoneServices() {
  const [hostname] = Constants.expoConfig.hostUri.split(':');
  return createDeviceServices({ apiUrl: buildApiUrl(hostname) });
}
