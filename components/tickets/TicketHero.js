import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatCount } from '../../utils/text';
import {
  findPendingDraw,
  isCancelled,
  isSettledWithoutPrize,
  isSettling,
  shouldCelebratePrize,
} from '../../utils/tickets';
import { describePayment, SETTLING_OUTCOME } from '../../utils/ticketText';
import { formatDayAndTime } from '../../utils/time';
import { Button, Countdown } from '../ui';
import OutcomeHero from './OutcomeHero';

function ConcealedHero({ drawCount, onWatch, onReveal }) {
  return (
    <OutcomeHero
      icon="television-play"
      title={drawCount === 1 ? 'Your draw is in' : `${drawCount} draws are in`}
      message="Watch the balls come out, or go straight to your result."
    >
      <View style={styles.actions}>
        <Button variant="jackpot" icon="play" label="Watch virtual draw" onPress={onWatch} />
        <Button
          variant="translucent"
          compact
          label={drawCount === 1 ? 'Skip to my result' : 'Skip to my results'}
          onPress={onReveal}
        />
      </View>
    </OutcomeHero>
  );
}

function PendingHero({ ticket, draw }) {
  const remainingCount = ticket.draws.length - ticket.draws.indexOf(draw);
  const isFirstDraw = remainingCount === ticket.draws.length;
  const time = formatDayAndTime(draw.drawAt);
  // Names the draw, because a cached ticket may have won a later one.
  const progress = `No prize up to draw ${draw.number - 1}.\nNext draw: ${time}`;

  return (
    <OutcomeHero
      icon="ticket-confirmation"
      iconColor="money"
      title={isFirstDraw ? 'You’re in the draw' : `${formatCount(remainingCount, 'draw')} to go`}
      message={isFirstDraw ? time : progress}
    >
      <Countdown until={draw.drawAt} endedLabel="Result coming soon" variant="title" />
    </OutcomeHero>
  );
}

/** The outcome of an online ticket over all its draws. */
export default function TicketHero({ ticket, concealedDraws, onWatch, onReveal }) {
  if (isCancelled(ticket)) {
    return (
      <OutcomeHero
        variant="neutral"
        icon="cancel"
        iconColor="muted"
        title="This ticket was cancelled"
        message="It isn’t in any draw."
      />
    );
  }
  if (concealedDraws.length > 0) {
    return (
      <ConcealedHero drawCount={concealedDraws.length} onWatch={onWatch} onReveal={onReveal} />
    );
  }
  if (ticket.prizeCents > 0) {
    return (
      <OutcomeHero
        variant="win"
        icon="trophy"
        iconColor="jackpot"
        title={ticket.status === 'settled' ? 'This ticket won' : 'Won so far'}
        amountCents={ticket.prizeCents}
        message={describePayment(ticket.draws)}
        hasConfetti={shouldCelebratePrize(
          ticket.paidCents + ticket.claimInPersonCents,
          ticket.costCents,
        )}
      />
    );
  }
  if (isSettledWithoutPrize(ticket)) {
    return (
      <OutcomeHero
        variant="neutral"
        icon="minus-circle-outline"
        iconColor="muted"
        title="Not a winner"
        message="None of these lines won a prize."
      />
    );
  }
  const pendingDraw = findPendingDraw(ticket);
  if (!pendingDraw || ticket.draws.some(isSettling)) return <OutcomeHero {...SETTLING_OUTCOME} />;
  return <PendingHero ticket={ticket} draw={pendingDraw} />;
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
