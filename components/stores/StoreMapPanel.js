import { useCallback, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useServices } from '../../hooks/useServices';
import { colors, radii, spacing } from '../../styles/theme';
import { calculateDistanceKm } from '../../utils/storeSearch';
import { SECOND_MS } from '../../utils/time';
import { Notice, OfflineNotice, StateView } from '../ui';
import StoreCard from './StoreCard';

export const MAP_LOAD_TIMEOUT_MS = 10 * SECOND_MS;

/** The map SDK reports no tile failure, so a map that has not loaded in time counts as failed. */
function useMapLoadStatus() {
  const [status, setStatus] = useState('loading');
  const markLoaded = useCallback(() => setStatus('loaded'), []);

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setStatus('failed'), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return { hasFailed: status === 'failed', markLoaded };
}

export default function StoreMapPanel({ stores, region, origin, nowMs, notice, onShowList }) {
  const { StoreMap } = useServices().map;
  const bottomInset = useBottomInset();
  const [selectedStore, setSelectedStore] = useState(null);
  const [previousRegion, setPreviousRegion] = useState(region);
  const { hasFailed, markLoaded } = useMapLoadStatus();
  const listAction = { label: 'Show the list', onPress: onShowList };

  if (region !== previousRegion) {
    setPreviousRegion(region);
    setSelectedStore(null);
  }

  if (!StoreMap) {
    return (
      <ScrollView contentContainerStyle={styles.unavailable}>
        <StateView
          icon="map-marker-off-outline"
          badge="!"
          title="The map isn’t available"
          message="Every store is in the list, with its hours and directions."
          action={listAction}
        />
      </ScrollView>
    );
  }

  return (
    <View style={[styles.panel, { marginBottom: spacing.lg + bottomInset }]}>
      <OfflineNotice message="The map may not load, but the list works." />
      {notice}
      {hasFailed && <Notice tone="warning" title="The map isn’t loading" action={listAction} />}
      <View style={styles.map}>
        <StoreMap
          stores={stores}
          region={region}
          showsUserLocation={origin !== null}
          onSelectStore={setSelectedStore}
          onLoad={markLoaded}
        />
      </View>
      {selectedStore && (
        <View aria-live="polite">
          <StoreCard
            store={selectedStore}
            distanceKm={origin && calculateDistanceKm(origin, selectedStore)}
            nowMs={nowMs}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unavailable: { flexGrow: 1, padding: spacing.lg },
  panel: { flex: 1, gap: spacing.sm, marginHorizontal: spacing.lg, marginTop: spacing.xs },
  map: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
});
