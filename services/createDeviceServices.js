import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApiClient } from './api/client';
import { deviceCamera } from './camera';
import { createConnectivity } from './connectivity';
import { createDisplay } from './display';
import { deviceImageSharing } from './imageSharing';
import { deviceDatePicker } from './datePicker';
import { createLiveEvents } from './liveEvents';
import { deviceLocation } from './location';
import { secureTokenStorage } from './tokenStorage';

/** Returns the adapters that a phone runs with. */
export function createDeviceServices({ apiUrl }) {
  return {
    api: createApiClient({ baseUrl: apiUrl }),
    camera: deviceCamera,
    connectivity: createConnectivity(apiUrl),
    datePicker: deviceDatePicker,
    liveEvents: createLiveEvents(apiUrl),
    display: createDisplay(),
    imageSharing: deviceImageSharing,
    location: deviceLocation,
    storage: AsyncStorage,
    tokenStorage: secureTokenStorage,
  };
}
