import { StyleSheet, View } from 'react-native';

import { GAMES } from '../../constants/games';
import { spacing } from '../../styles/theme';
import { formatCentsCompact } from '../../utils/money';
import { describeDivision, formatOdds } from '../../utils/prizeTables';
import { ListCard, Text } from '../ui';

export default function PrizeTable({ game, divisions }) {
  return (
    <ListCard>
      <View aria-hidden style={styles.row}>
        <Text variant="overline" color="dim" style={styles.match}>
          Match and odds
        </Text>
        <Text variant="overline" color="dim">
          Prize
        </Text>
      </View>
      {divisions.map((division) => (
        <View key={division.division} accessible style={styles.row}>
          <View style={styles.match}>
            <Text variant="label">{describeDivision(game, division)}</Text>
            <Text variant="caption" color="dim">
              {formatOdds(division.odds)}
            </Text>
          </View>
          <Text
            variant="label"
            weight="bold"
            color={division.prizeCents === null ? GAMES[game].color : 'text'}
          >
            {division.prizeCents === null ? 'Jackpot' : formatCentsCompact(division.prizeCents)}
          </Text>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  match: { flex: 1 },
});
