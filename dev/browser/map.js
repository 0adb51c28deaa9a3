import OutlineStoreMap from './OutlineStoreMap';

// Setting this localStorage key to "missing" previews a build that has no Google Maps key.
const API_KEY_STATE_KEY = 'fantail.dev.mapKey';

export function createBrowserMap() {
  return {
    StoreMap: window.localStorage.getItem(API_KEY_STATE_KEY) === 'missing' ? null : OutlineStoreMap,
    openDirections: async ({ lat, lng }) => window.open(`geo:${lat},${lng}`),
  };
}
