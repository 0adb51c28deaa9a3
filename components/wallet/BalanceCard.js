import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { HeroCard, Text } from '../ui';

export default function BalanceCard({ label, wallet, children }) {
  const { availableCents, balanceCents, pendingWithdrawCents } = wallet;

  return (
    <HeroCard>
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
        {formatCents(availableCents)}
      </Text>
      {pendingWithdrawCents > 0 && (
        <Text variant="small" color="muted" style={styles.breakdown}>
          {`${formatCents(balanceCents)} balance, less ${formatCents(pendingWithdrawCents)} being withdrawn`}
        </Text>
      )}
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  breakdown: { marginBottom: spacing.xs },
});
