import { usePlayer } from '../../hooks/usePlayer';
import { useWallet } from '../../hooks/useWallet';
import { formatCents, formatCentsCompact } from '../../utils/money';
import { formatDrawDay } from '../../utils/subscriptions';
import { formatDayAndTime } from '../../utils/time';
import { Card, Divider, KeyValueRow, Notice, Text } from '../ui';

/** When a new subscription starts, what it costs, and what could stop its first ticket. */
export default function PlanSummary({ game, firstDraw, costCents, weeklyCostCents }) {
  const { data: wallet } = useWallet();
  const { data: player } = usePlayer();

  return (
    <>
      <Card>
        <KeyValueRow label="First ticket" value={formatDrawDay(game, firstDraw)} />
        <KeyValueRow label="First payment" value={formatDayAndTime(firstDraw.opensAt)} />
        <KeyValueRow label="Each draw" value={formatCents(costCents)} />
        <Divider />
        <KeyValueRow emphasis label="Each week" value={formatCents(weeklyCostCents)} />
        <Text variant="caption" color="dim">
          Nothing is charged now. Each ticket is paid from your wallet when its draw goes on sale,
          so the draw on sale now isn’t included.
        </Text>
      </Card>
      {weeklyCostCents > player?.weeklySpendLimit && (
        <Notice
          tone="warning"
          title="This is more than your weekly limit"
          message={`Your limit is ${formatCentsCompact(player.weeklySpendLimit)}. We won’t buy a ticket that takes you over it.`}
        />
      )}
      {costCents > wallet?.availableCents && (
        <Notice
          icon="wallet-outline"
          message={`You have ${formatCents(wallet.availableCents)} available. If that’s still too little when the draw opens, we’ll let you know.`}
        />
      )}
    </>
  );
}
