import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import { Marker } from 'react-native-maps';
import { googleMapStyle } from '../../styles/map';
import { colors } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';

const CLUSTER_RADIUS = 48;
const MAX_CLUSTER_ZOOM = 15;

/**
 * Shows `stores`, and moves to `region` whenever it changes. `stores` and `onSelectStore` must be
 * stable between renders, because new markers make the library rebuild its cluster index.
 */
export default function ClusteredStoreMap({
  provider,
  stores,
  region,
  showsUserLocation,
  onSelectStore,
  onLoad,
}) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const markers = useMemo(
    () =>
      stores.map((store) => (
        <Marker
          key={store.id}
          // Marker is a native component, to which React Native does not map `aria-label`.
          accessibilityLabel={store.name}
          coordinate={{ latitude: store.lat, longitude: store.lng }}
          pinColor={colors.jackpot}
          stopPropagation
          onPress={() => onSelectStore?.(store)}
        />
      )),
    [stores, onSelectStore],
  );

  // Android drops a camera move that arrives before the map is ready.
  useEffect(() => {
    if (isReady) mapRef.current.animateToRegion(region);
  }, [isReady, region]);

  function handleMapReady() {
    setIsReady(true);
    // Only the Google provider reports that its tiles have loaded.
    if (!provider) onLoad();
  }

  return (
    <ClusteredMapView
      ref={mapRef}
      provider={provider}
      initialRegion={region}
      radius={CLUSTER_RADIUS}
      maxZoom={MAX_CLUSTER_ZOOM}
      // The library's LayoutAnimation runs on every zoom on iOS and can crash on a fast one.
      animationEnabled={false}
      spiralEnabled={false}
      clusterColor={colors.primary}
      clusterTextColor={colors.text}
      clusterFontFamily={fontFamilies.bold}
      customMapStyle={googleMapStyle}
      userInterfaceStyle="dark"
      showsUserLocation={showsUserLocation}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapLoaded={onLoad}
      onMapReady={handleMapReady}
      style={StyleSheet.absoluteFill}
    >
      {markers}
    </ClusteredMapView>
  );
}
