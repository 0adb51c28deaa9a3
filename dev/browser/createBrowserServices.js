import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApiClient } from '../../services/api/client';
import { createLiveEvents } from '../../services/liveEvents';
import { buildApiUrl } from '../apiUrl';
import { createBrowserCamera } from './camera';
import { browserConnectivity } from './connectivity';
import { browserDisplay } from './display';
import { applyStoredFontScale } from './fontScale';
import { browserImageSharing } from './imageSharing';
import { browserDatePicker } from './datePicker';
import { browserLocation } from './location';
import { createBrowserMap } from './map';
import { browserPhotoPicker } from './photoPicker';
import { createRecordingPushService } from './push';
import { browserTokenStorage } from './tokenStorage';

/** Returns the stand-ins that the browser preview runs with. */
export function createBrowserServices() {
  applyStoredFontScale();
  const apiUrl = buildApiUrl(window.location.hostname);
  const api = createApiClient({ baseUrl: apiUrl });
  return {
    api,
    camera: createBrowserCamera(),
    connectivity: browserConnectivity,
    datePicker: browserDatePicker,
    liveEvents: createLiveEvents(apiUrl),
    display: browserDisplay,
    imageSharing: browserImageSharing,
    location: browserLocation,
    map: createBrowserMap(),
    photoPicker: browserPhotoPicker,
    push: createRecordingPushService(api),
    storage: AsyncStorage,
    tokenStorage: browserTokenStorage,
  };
}
