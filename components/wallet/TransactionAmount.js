import { StyleSheet } from 'react-native';

import { formatCents, formatSignedCents } from '../../utils/money';
import { Text } from '../ui';

/** A failed transaction moved no money, so its amount is unsigned and struck through. */
export default function TransactionAmount({ transaction, color, ...textProps }) {
  const { status, amountCents } = transaction;
  const hasFailed = status === 'failed';

  return (
    <Text
      weight="bold"
      color={hasFailed ? 'dim' : color}
      style={hasFailed && styles.failed}
      {...textProps}
    >
      {hasFailed ? formatCents(Math.abs(amountCents)) : formatSignedCents(amountCents)}
    </Text>
  );
}

const styles = StyleSheet.create({
  failed: { textDecorationLine: 'line-through' },
});
