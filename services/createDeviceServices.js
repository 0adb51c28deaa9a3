import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApiClient } from './api/client';
import { deviceCamera } from './camera';
import { createConnectivity } from './connectivity';
import { createDisplay } from './display';
import { deviceImageSharing } from './imageSharing';
import { deviceDatePicker } from './datePicker';
import { createLiveEvents } from './liveEvents';
import { deviceLocation } from './location';
import { createDeviceMap } from './map';
import { devicePhotoPicker } from './photoPicker';
import { createPushService } from './push';
import { secureTokenStorage } from './tokenStorage';

/** Returns the adapters that a phone runs with. */
export function createDeviceServices({ apiUrl }) {
  const api = createApiClient({ baseUrl: apiUrl });
  return {
    api,
    camera: deviceCamera,
    connectivity: createConnectivity(apiUrl),
    datePicker: deviceDatePicker,
    liveEvents: createLiveEvents(apiUrl),
    display: createDisplay(),
    imageSharing: deviceImageSharing,
    location: deviceLocation,
    map: createDeviceMap(),
    photoPicker: devicePhotoPicker,
    push: createPushService(api),
    storage: AsyncStorage,
    tokenStorage: secureTokenStorage,
  };
}
