import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/theme';
import { formatDistance } from '../../utils/storeSearch';
import { Card, IconTile, Text } from '../ui';
import OpenStatus from './OpenStatus';

export default function StoreCard({ store, distanceKm, nowMs }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <Card
      onPress={() => navigation.navigate('StoreDetail', { storeId: store.id })}
      style={styles.card}
    >
      {!isLargeText && <IconTile icon="storefront" color="info" />}
      <View style={styles.text}>
        <View style={!isLargeText && styles.titleRow}>
          <Text variant="subheading" style={!isLargeText && styles.name}>
            {store.name}
          </Text>
          {distanceKm !== null && (
            <Text variant="small" weight="semibold" color="link">
              {formatDistance(distanceKm)}
            </Text>
          )}
        </View>
        <Text variant="caption" color="dim">
          {`${store.street}, ${store.town}`}
        </Text>
        <OpenStatus store={store} nowMs={nowMs} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
});
