import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, IconButton, Text, Touchable } from '../../components/ui';
import { mapColors } from '../../styles/map';
import { applyOpacity, colors, radii, sizes, spacing } from '../../styles/theme';
import { fitRegion, unwrapLongitude } from '../../utils/mapRegion';
import coastline from './coastline.json';

const PIN_SIZE = sizes.touchTarget;
const ZOOM_FACTOR = 3;
// The outline has no streets, so a closer first view would show nothing to orient by.
const MIN_INITIAL_SPAN_DEGREES = 0.35;

/** Returns an equirectangular projection of `region` onto a view of `width` by `height`. */
function createProjection(region, { width, height }) {
  const aspectRatio = Math.cos((region.latitude * Math.PI) / 180);
  const scale = Math.min(
    width / (region.longitudeDelta * aspectRatio),
    height / region.latitudeDelta,
  );
  const centreLongitude = unwrapLongitude(region.longitude);
  return ({ lat, lng }) => ({
    x: width / 2 + (unwrapLongitude(lng) - centreLongitude) * aspectRatio * scale,
    y: height / 2 - (lat - region.latitude) * scale,
  });
}

function buildCoastlinePath(project) {
  return coastline.geometry.coordinates
    .map(([ring]) => ring.map(([lng, lat]) => project({ lat, lng })))
    .map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`)
    .join('');
}

function clusterStores(stores, project, { width, height }) {
  const clusters = [];
  for (const store of stores) {
    const { x, y } = project(store);
    if (x < 0 || x > width || y < 0 || y > height) continue;
    const cluster = clusters.find((other) => Math.hypot(other.x - x, other.y - y) < PIN_SIZE);
    if (cluster) cluster.members.push(store);
    else clusters.push({ x, y, members: [store] });
  }
  return clusters;
}

function scaleRegion(region, factor) {
  return {
    ...region,
    latitudeDelta: region.latitudeDelta * factor,
    longitudeDelta: region.longitudeDelta * factor,
  };
}

function widenRegion(region) {
  const span = Math.max(region.latitudeDelta, region.longitudeDelta);
  return scaleRegion(region, Math.max(1, MIN_INITIAL_SPAN_DEGREES / span));
}

function Pin({ x, y, members, onPress }) {
  const isCluster = members.length > 1;
  return (
    <Touchable
      aria-label={isCluster ? `Zoom in on ${members.length} stores` : members[0].name}
      onPress={onPress}
      style={[styles.pin, { left: x - PIN_SIZE / 2, top: y - PIN_SIZE / 2 }]}
    >
      {isCluster ? (
        <View style={styles.cluster}>
          <Text variant="caption" weight="bold">
            {members.length}
          </Text>
        </View>
      ) : (
        <Icon name="map-marker" size={34} color="jackpot" />
      )}
    </Touchable>
  );
}

/** Plots the stores on the country's outline. It takes the props of ClusteredStoreMap. */
export default function OutlineStoreMap({ stores, region, onSelectStore, onLoad }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(null);
  const visibleRegion = zoom?.baseRegion === region ? zoom.region : widenRegion(region);
  const project = createProjection(visibleRegion, size);
  const zoomTo = (nextRegion) => setZoom({ baseRegion: region, region: nextRegion });

  useEffect(() => {
    onLoad?.();
  }, [onLoad]);

  function handlePinPress({ members }) {
    if (members.length === 1) onSelectStore?.(members[0]);
    else if (visibleRegion.latitudeDelta > 0.05) zoomTo(fitRegion(members));
    else zoomTo(scaleRegion({ ...visibleRegion, ...getCentre(members) }, 1 / ZOOM_FACTOR));
  }

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Svg aria-hidden width={size.width} height={size.height}>
        <Path d={buildCoastlinePath(project)} fill={mapColors.land} stroke={mapColors.road} />
      </Svg>
      {clusterStores(stores, project, size).map((cluster) => (
        <Pin key={cluster.members[0].id} {...cluster} onPress={() => handlePinPress(cluster)} />
      ))}
      <IconButton
        filled
        icon="minus"
        label="Zoom out"
        onPress={() => zoomTo(scaleRegion(visibleRegion, ZOOM_FACTOR))}
        style={styles.zoomOut}
      />
    </View>
  );
}

function getCentre(stores) {
  const { latitude, longitude } = fitRegion(stores);
  return { latitude, longitude };
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.water },
  pin: {
    position: 'absolute',
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cluster: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: applyOpacity(colors.link, 0.6),
    backgroundColor: colors.primary,
  },
  zoomOut: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    backgroundColor: colors.card,
  },
});
