import { StyleSheet } from 'react-native';

import { GAMES } from '../../constants/games';
import { spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { Card, Divider, KeyValueRow } from '../ui';

/** `wallet` is undefined for a guest, and while the balance is unknown. */
export default function CostCard({
  rules,
  bonusRules,
  withBonus,
  lineCount,
  drawCount,
  costCents,
  wallet,
}) {
  const pricedGames = withBonus ? [rules, bonusRules] : [rules];
  const remainingCents = wallet && wallet.availableCents - costCents;

  return (
    <Card style={styles.card}>
      {pricedGames.map(({ code, linePriceCents }) => (
        <KeyValueRow
          key={code}
          label={GAMES[code].name}
          value={`${formatCount(lineCount, 'line')} × ${formatCents(linePriceCents)}`}
        />
      ))}
      {drawCount > 1 && <KeyValueRow label="Draws" value={`× ${drawCount}`} />}
      <KeyValueRow emphasis label="Total" value={formatCents(costCents)} />
      {wallet && (
        <>
          <Divider />
          <KeyValueRow label="Your balance" value={formatCents(wallet.availableCents)} />
          {remainingCents >= 0 ? (
            <KeyValueRow
              label="Balance afterwards"
              value={formatCents(remainingCents)}
              valueColor="money"
            />
          ) : (
            <KeyValueRow
              label="Still needed"
              value={formatCents(-remainingCents)}
              valueColor="warning"
            />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
