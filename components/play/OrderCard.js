import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatCount } from '../../utils/text';
import { formatDayAndTime } from '../../utils/time';
import { GameLabel, LineList } from '../games';
import { KeyValueRow, Text, TicketCard } from '../ui';

/** The ticket as it will be bought: its lines, and the date of each of its `draws`. */
export default function OrderCard({ game, lines, withBonus, draws }) {
  return (
    <TicketCard
      footer={
        <View style={styles.draws}>
          {draws.map((draw) => (
            <KeyValueRow
              key={draw.id}
              label={`Draw ${draw.number}`}
              value={formatDayAndTime(draw.drawAt)}
            />
          ))}
          {draws.length === 0 && <Text color="muted">No draw is on sale right now.</Text>}
        </View>
      }
    >
      <View style={styles.header}>
        <GameLabel game={game} withBonus={withBonus} />
        <Text variant="caption" color="dim">
          {formatCount(lines.length, 'line')}
        </Text>
      </View>
      <LineList game={game} lines={lines} size={36} />
    </TicketCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  draws: { gap: spacing.xs },
});
