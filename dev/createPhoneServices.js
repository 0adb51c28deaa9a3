import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '../services/createDeviceServices';
import ClusteredStoreMap from '../services/map/ClusteredStoreMap';
import { buildApiUrl } from './apiUrl';
import { replacePushToken } from './expoGoPush';

/** Returns the real device adapters, pointed at the dev API. */
export function createPhoneServices() {
  const [hostname] = Constants.expoConfig.hostUri.split(':');
  const services = createDeviceServices({ apiUrl: buildApiUrl(hostname) });
  if (!isRunningInExpoGo()) return services;
  return {
    ...services,
    // Expo Go's default map provider needs no key of ours.
    map: { ...services.map, StoreMap: ClusteredStoreMap },
    push: replacePushToken(services.push, Platform.OS),
  };
}
