import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from '../services/createDeviceServices';
import { buildApiUrl } from './apiUrl';
import { replacePushToken } from './expoGoPush';

/** Returns the real device adapters, pointed at the dev API. */
export function createPhoneServices() {
  const [hostname] = Constants.expoConfig.hostUri.split(':');
  const services = createDeviceServices({ apiUrl: buildApiUrl(hostname) });
  if (!isRunningInExpoGo()) return services;
  return { ...services, push: replacePushToken(services.push, Platform.OS) };
}
