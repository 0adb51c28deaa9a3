import OutlineStoreMap from './OutlineStoreMap';

// This localStorage key previews a failure: its value is a key of FAILED_MAPS.
const STATE_KEY = 'fantail.dev.map';
const FAILED_MAPS = { noKey: null, noTiles: () => null };

export function createBrowserMap() {
  const state = window.localStorage.getItem(STATE_KEY);
  return {
    StoreMap: state in FAILED_MAPS ? FAILED_MAPS[state] : OutlineStoreMap,
    openDirections: async ({ lat, lng }) => window.open(`geo:${lat},${lng}`),
  };
}
