import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { PROVIDER_GOOGLE } from 'react-native-maps';
import ClusteredStoreMap from './ClusteredStoreMap';

/** Returns the link that opens the device's own map app at `store`. */
function buildDirectionsUrl({ lat, lng, name }) {
  if (Platform.OS === 'ios') return `maps://?daddr=${lat},${lng}`;
  // A geo: link delimits its label with parentheses, which encodeURIComponent leaves intact.
  return `geo:0,0?q=${lat},${lng}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;
}

function GoogleStoreMap(props) {
  return <ClusteredStoreMap provider={PROVIDER_GOOGLE} {...props} />;
}

/** `StoreMap` is null in a build without a Google Maps key, where mounting a map would crash. */
export function createDeviceMap() {
  const hasApiKey = Constants.expoConfig?.extra?.hasGoogleMapsKey ?? false;
  return {
    StoreMap: hasApiKey ? GoogleStoreMap : null,
    openDirections: (store) => Linking.openURL(buildDirectionsUrl(store)),
  };
}
