import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { LineList } from '../games';
import { Button, Card, Text } from '../ui';

/** The price of one draw, with the lines on request so the player can check them against the paper. */
export default function CounterPriceCard({ favourite }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.price}>
          <Text variant="caption" color="dim">
            Pay at the counter
          </Text>
          <Text variant="small" color="muted">
            <Text variant="heading">{formatCents(favourite.costCents)}</Text> a draw
          </Text>
        </View>
        <Button
          variant="link"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? 'Hide lines' : 'See lines'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && <LineList game={favourite.game} lines={favourite.lines} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  price: { flex: 1 },
});
