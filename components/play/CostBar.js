import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { Button, FieldError, Text } from '../ui';

export default function CostBar({ lineCount, drawCount, costCents, error, onReview }) {
  return (
    <>
      <FieldError message={error} />
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.cost}>
          <Text variant="caption" color="dim" maxFontSizeMultiplier={1.4}>
            {formatCount(lineCount, 'line')} · {formatCount(drawCount, 'draw')}
          </Text>
          <Text variant="title">{formatCents(costCents)}</Text>
        </View>
        <Button variant="money" label="Review ticket" onPress={onReview} style={styles.review} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cost: { flex: 1 },
  review: { flexBasis: '53%' },
});
