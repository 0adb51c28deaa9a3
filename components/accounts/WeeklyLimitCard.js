import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSetWeeklyLimit } from '../../hooks/useAccount';
import { useWallet } from '../../hooks/useWallet';
import { getErrorMessage } from '../../services/api/errorMessages';
import { spacing } from '../../styles/theme';
import { formatCentsCompact } from '../../utils/money';
import { formatDayAndTime } from '../../utils/time';
import { Button, HeroCard, Notice, showToast, Text } from '../ui';
import WeeklySpendCard from '../wallet/WeeklySpendCard';
import WeeklyLimitSheet from './WeeklyLimitSheet';

function PendingIncreaseNotice({ player: { weeklySpendLimit, pendingWeeklySpendLimit } }) {
  const { mutateAsync, isPending } = useSetWeeklyLimit();
  const { amountCents, effectiveAt } = pendingWeeklySpendLimit;

  function cancelIncrease() {
    mutateAsync(weeklySpendLimit).then(
      () => showToast('Increase cancelled'),
      (error) => showToast(getErrorMessage(error), { tone: 'error' }),
    );
  }

  return (
    <Notice
      icon="clock-outline"
      title={`Going up to ${formatCentsCompact(amountCents)}`}
      message={`Your new limit starts ${formatDayAndTime(effectiveAt)}.`}
      action={{ label: 'Cancel increase', busy: isPending, onPress: cancelIncrease }}
    />
  );
}

export default function WeeklyLimitCard({ player }) {
  const { data: wallet } = useWallet();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <HeroCard>
        <Text variant="overline" color="muted">
          Your weekly limit
        </Text>
        <Text variant="amount">{formatCentsCompact(player.weeklySpendLimit)}</Text>
        <Text variant="small" color="muted">
          The most you can spend in any 7 days on tickets, subscriptions and instant games.
        </Text>
        <Button
          variant="translucent"
          icon="tune-variant"
          label="Change limit"
          onPress={() => setIsEditing(true)}
          style={styles.button}
        />
      </HeroCard>
      {player.pendingWeeklySpendLimit && <PendingIncreaseNotice player={player} />}
      {wallet && (
        <WeeklySpendCard wallet={{ ...wallet, weeklyLimitCents: player.weeklySpendLimit }} />
      )}
      {isEditing && <WeeklyLimitSheet player={player} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.lg },
});
