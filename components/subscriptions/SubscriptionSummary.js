import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import {
  describeStatus,
  formatDrawDay,
  formatFrequency,
  isRunning,
} from '../../utils/subscriptions';
import { formatCount } from '../../utils/text';
import { formatDate, formatDayAndTime } from '../../utils/time';
import { GameLabel, LineList } from '../games';
import { Badge, Card, HeroCard, KeyValueRow, Perforation, Text } from '../ui';
import RefusalNotice from './RefusalNotice';

export default function SubscriptionSummary({ subscription }) {
  const { game, withBonus, lines, costCents, weeklyCostCents, nextDraw, createdAt } = subscription;
  const weeklyCost =
    weeklyCostCents === costCents ? '' : ` · ${formatCents(weeklyCostCents)} a week`;

  return (
    <>
      <HeroCard variant={isRunning(subscription) ? 'hero' : 'neutral'}>
        <View style={styles.heroHeader}>
          <GameLabel game={game} withBonus={withBonus} />
          <Badge {...describeStatus(subscription)} style={styles.badge} />
        </View>
        <Text variant="title" role="heading">
          {formatFrequency(subscription)}
        </Text>
        <Text color="muted">{`${formatCents(costCents)} a draw${weeklyCost}`}</Text>
      </HeroCard>
      <RefusalNotice subscription={subscription} />
      <Card>
        {nextDraw && <KeyValueRow label="Next ticket" value={formatDrawDay(game, nextDraw)} />}
        {Boolean(nextDraw?.opensAt) && (
          <KeyValueRow label="Next payment" value={formatDayAndTime(nextDraw.opensAt)} />
        )}
        <KeyValueRow label="Started" value={formatDate(createdAt)} />
        <Perforation />
        <Text variant="overline" color="dim">
          {formatCount(lines.length, 'line')}
        </Text>
        <LineList game={game} lines={lines} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heroHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  badge: { backgroundColor: colors.bar },
});
