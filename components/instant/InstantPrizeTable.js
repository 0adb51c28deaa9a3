import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatInstantOdds } from '../../utils/instantPlays';
import { formatCentsCompact } from '../../utils/money';
import { ListCard, Text } from '../ui';

export default function InstantPrizeTable({ game }) {
  return (
    <ListCard>
      <View aria-hidden style={styles.row}>
        <Text variant="overline" color="dim">
          Prize
        </Text>
        <Text variant="overline" color="dim">
          Odds
        </Text>
      </View>
      {game.prizeTable.map(({ prizeCents, odds }) => (
        <View key={prizeCents} accessible style={styles.row}>
          <Text
            variant="label"
            weight="bold"
            color={prizeCents === game.topPrizeCents ? 'jackpot' : 'text'}
          >
            {formatCentsCompact(prizeCents)}
            {prizeCents === game.priceCents && (
              <Text variant="caption" color="dim">
                {'  your money back'}
              </Text>
            )}
          </Text>
          <Text variant="small" color="muted">
            {formatInstantOdds(odds)}
          </Text>
        </View>
      ))}
      <View accessible style={styles.row}>
        <Text variant="label">Any prize</Text>
        <Text variant="label">{formatInstantOdds(game.odds)}</Text>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: 6,
  },
});
