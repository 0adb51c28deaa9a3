import AsyncStorage from '@react-native-async-storage/async-storage';
import { secureTokenStorage } from './tokenStorage';

/** Returns the adapters that a phone runs with. */
export function createDeviceServices({ apiUrl }) {
  return {
    apiUrl,
    storage: AsyncStorage,
    tokenStorage: secureTokenStorage,
  };
}
