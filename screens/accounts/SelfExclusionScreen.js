import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import HelplineCard from '../../components/accounts/HelplineCard';
import IconList from '../../components/accounts/IconList';
import PlayerContent from '../../components/accounts/PlayerContent';
import {
  Button,
  Card,
  ChipGroup,
  ConfirmDialog,
  Divider,
  Notice,
  Screen,
  SectionHeading,
  Text,
} from '../../components/ui';
import { SELF_EXCLUSION_PERIODS } from '../../constants/saferPlay';
import { useStartSelfExclusion } from '../../hooks/useAccount';
import { getErrorMessage } from '../../services/api/errorMessages';
import { getServerTime } from '../../state/serverClock';
import { calculateExclusionEndDate } from '../../utils/selfExclusion';
import { formatDate, formatIsoDate } from '../../utils/time';

const BLOCKED_FEATURES = [
  { icon: 'close', text: 'Buying tickets and instant games' },
  { icon: 'close', text: 'Topping up your wallet' },
  { icon: 'close', text: 'Subscriptions and jackpot reminders' },
];
const OPEN_FEATURES = [
  { icon: 'check', text: 'Checking results and scanning tickets' },
  { icon: 'check', text: 'Receiving prizes and withdrawing' },
];

export default function SelfExclusionScreen() {
  return (
    <Screen title="Self-exclusion">
      <PlayerContent
        icon="hand-back-right-outline"
        title="Take a break"
        message="Sign in to exclude yourself from playing."
      >
        {(player) => <ExclusionForm player={player} />}
      </PlayerContent>
      <HelplineCard />
    </Screen>
  );
}

function ExclusionForm({ player }) {
  const navigation = useNavigation();
  const [monthCount, setMonthCount] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error } = useStartSelfExclusion();

  const now = getServerTime();
  const isExcluded = player.status === 'selfExcluded';
  const currentEndDate = formatIsoDate(isExcluded ? player.selfExcludedUntil : now);
  const periods = SELF_EXCLUSION_PERIODS.filter(
    ({ value }) => calculateExclusionEndDate(now, value) > currentEndDate,
  );
  const endDate = monthCount && formatDate(calculateExclusionEndDate(now, monthCount));

  function confirmExclusion() {
    mutate(monthCount, {
      onSuccess: () => navigation.popTo('SaferPlay'),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      {isExcluded ? (
        <Notice
          icon="hand-back-right-outline"
          title={`Self-excluded until ${formatDate(currentEndDate)}`}
          message="It can be extended to 5 years from today, but not shortened."
        />
      ) : (
        <Text color="muted">
          Self-exclusion starts straight away. Nobody can shorten or cancel it, including us.
        </Text>
      )}
      <Card>
        <SectionHeading variant="overline" title="What stops" />
        <IconList items={BLOCKED_FEATURES} color="error" />
        <Divider />
        <SectionHeading variant="overline" title="What still works" />
        <IconList items={OPEN_FEATURES} color="money" />
      </Card>
      {periods.length > 0 && (
        <Card>
          <SectionHeading title="How long from today?" />
          <ChipGroup
            label="How long from today?"
            options={periods}
            value={monthCount}
            onChange={setMonthCount}
            chipStyle={styles.period}
          />
          {error && (
            <Notice tone="error" title="That wasn’t saved" message={getErrorMessage(error)} />
          )}
          <Button
            label={endDate ? `Exclude me until ${endDate}` : 'Exclude me'}
            disabled={!endDate}
            onPress={() => setIsConfirming(true)}
          />
        </Card>
      )}
      <ConfirmDialog
        visible={isConfirming}
        icon="hand-back-right-outline"
        title={`Stop playing until ${endDate}?`}
        message="You won’t be able to play or top up before then. This can’t be undone."
        confirmLabel="Yes, exclude me"
        cancelLabel="Go back"
        busy={isPending}
        onConfirm={confirmExclusion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  period: { minWidth: '45%' },
});
