import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatGameName } from '../../utils/games';
import { formatCents } from '../../utils/money';
import { describeStatus, formatDrawDay, formatFrequency } from '../../utils/subscriptions';
import { formatCount } from '../../utils/text';
import { GameLabel, LineList } from '../games';
import { Badge, Card, Icon, Perforation, Text } from '../ui';

const PREVIEW_LINE_COUNT = 2;

function describeNextDraw({ game, status, refusal, nextDraw }) {
  if (status === 'cancelled') return 'No more tickets';
  if (nextDraw === null) return 'No tickets until you resume';
  const day = formatDrawDay(game, nextDraw);
  return refusal === null ? `Next ticket: ${day}` : `Not bought for ${day}`;
}

export default function SubscriptionCard({ subscription, onPress }) {
  const { game, withBonus, lines, costCents, ticketCount } = subscription;
  const status = describeStatus(subscription);
  const frequency = formatFrequency(subscription);
  const price = `${formatCount(lines.length, 'line')} · ${formatCents(costCents)} a draw`;
  const nextDraw = describeNextDraw(subscription);
  const label = [formatGameName(game, withBonus), frequency, status.label, price, nextDraw];

  return (
    <Card aria-label={label.join('. ')} onPress={onPress}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <GameLabel game={game} withBonus={withBonus} />
          <Text variant="heading">{frequency}</Text>
        </View>
        <Badge {...status} />
      </View>
      <View aria-hidden style={styles.lines}>
        <LineList game={game} lines={lines} maxLines={PREVIEW_LINE_COUNT} />
        <Text variant="caption" color="dim">
          {ticketCount > 0 ? `${price} · ${formatCount(ticketCount, 'ticket')} bought` : price}
        </Text>
      </View>
      <Perforation />
      <View style={styles.footer}>
        <Text
          variant="small"
          weight="medium"
          color={status.tone === 'warning' ? 'warning' : 'muted'}
          style={styles.nextDraw}
        >
          {nextDraw}
        </Text>
        <Icon name="chevron-right" size={20} color="dim" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: { flexShrink: 1 },
  lines: { gap: spacing.sm },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nextDraw: { flex: 1 },
});
