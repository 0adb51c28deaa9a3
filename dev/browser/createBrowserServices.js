import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildApiUrl } from '../apiUrl';
import { browserTokenStorage } from './tokenStorage';

/** Returns the stand-ins that the browser preview runs with. */
export function createBrowserServices() {
  return {
    apiUrl: buildApiUrl(window.location.hostname),
    storage: AsyncStorage,
    tokenStorage: browserTokenStorage,
  };
}
