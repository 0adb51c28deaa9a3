import { usePlayer } from '../../hooks/usePlayer';
import { formatCents, formatCentsCompact } from '../../utils/money';
import { isRunning } from '../../utils/subscriptions';
import { HeroCard, Text } from '../ui';

/** What the running ones among `subscriptions` cost in a week. It renders nothing if none runs. */
export default function WeeklyTotalCard({ subscriptions }) {
  const { data: player } = usePlayer();
  const running = subscriptions.filter(isRunning);
  if (running.length === 0) return null;

  const totalCents = running.reduce((total, { weeklyCostCents }) => total + weeklyCostCents, 0);
  const count = `${running.length} running`;
  const limit = player && `${formatCentsCompact(player.weeklySpendLimit)} weekly limit`;

  return (
    <HeroCard accessible>
      <Text variant="overline" color="muted">
        Each week
      </Text>
      <Text variant="amount">{formatCents(totalCents)}</Text>
      <Text variant="small" color="muted">
        {limit ? `${count} · ${limit}` : count}
      </Text>
    </HeroCard>
  );
}
