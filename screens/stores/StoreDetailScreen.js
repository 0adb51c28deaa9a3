import { StyleSheet, View } from 'react-native';

import OpenStatus from '../../components/stores/OpenStatus';
import WeeklyHoursCard from '../../components/stores/WeeklyHoursCard';
import {
  Badge,
  Button,
  HeroCard,
  IconTile,
  QueryState,
  Screen,
  SectionHeading,
  showToast,
  Skeleton,
  SkeletonRows,
  Text,
} from '../../components/ui';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useServerTime } from '../../hooks/useServerTime';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { radii, spacing } from '../../styles/theme';
import { calculateDistanceKm, formatDistance } from '../../utils/storeSearch';

export default function StoreDetailScreen({ navigation, route }) {
  const query = useStores();
  const { map } = useServices();
  const store = query.data?.find(({ id }) => id === route.params.storeId);

  async function openDirections() {
    try {
      await map.openDirections(store);
    } catch {
      showToast('We couldn’t open a map app on this phone.', { tone: 'error' });
    }
  }

  return (
    <Screen
      title="Store"
      footer={store && <Button icon="directions" label="Directions" onPress={openDirections} />}
    >
      <QueryState
        query={query}
        errorTitle="We couldn’t load this store"
        skeleton={
          <>
            <Skeleton height={170} radius={radii.hero} />
            <SkeletonRows />
          </>
        }
        isEmpty={() => !store}
        empty={{
          icon: 'store-off-outline',
          badge: '?',
          title: 'This store is no longer listed',
          message: 'It may have closed or stopped selling tickets.',
          action: { label: 'Find another store', onPress: () => navigation.popTo('Stores') },
        }}
      >
        {() => <StoreDetails store={store} />}
      </QueryState>
    </Screen>
  );
}

function StoreDetails({ store }) {
  const nowMs = useServerTime();
  const { origin } = useSearchOrigin();

  return (
    <>
      <HeroCard style={styles.hero}>
        <View style={styles.topRow}>
          <IconTile icon="storefront" color="info" />
          {origin && (
            <Badge
              icon="near-me"
              label={`${formatDistance(calculateDistanceKm(origin, store))} away`}
            />
          )}
        </View>
        <Text role="heading" variant="title">
          {store.name}
        </Text>
        <Text selectable color="muted">
          {`${store.street}, ${store.town}`}
        </Text>
        <OpenStatus store={store} nowMs={nowMs} variant="body" />
      </HeroCard>
      <SectionHeading variant="overline" title="Opening hours" style={styles.heading} />
      <WeeklyHoursCard store={store} nowMs={nowMs} />
      <Text variant="caption" color="dim" align="center">
        Hours can differ on public holidays.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2 },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
  heading: { marginTop: spacing.xs },
});
