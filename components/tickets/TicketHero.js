import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { formatCents } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { findPendingDraw, isPrizeAboveStake } from '../../utils/tickets';
import { formatDayAndTime } from '../../utils/time';
import { Button, Countdown } from '../ui';
import OutcomeHero from './OutcomeHero';

function describePayment({ prizeCents, paidCents, claimInPersonCents, draws }) {
  if (claimInPersonCents === prizeCents) return 'Claim your prize in person';
  if (claimInPersonCents > 0) return `${formatCents(claimInPersonCents)} to claim in person`;
  if (paidCents === 0) return 'The claim period has ended';
  if (paidCents < prizeCents) return `${formatCents(paidCents)} paid. The rest has expired`;
  return draws.some((draw) => draw.claimInPerson) ? 'Paid to you' : 'Paid into your wallet';
}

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

  return (
    <OutcomeHero
      icon="ticket-confirmation"
      iconColor="money"
      title={isFirstDraw ? "You're in the draw" : `${formatCount(remainingCount, 'draw')} to go`}
      message={`${isFirstDraw ? '' : 'No prize so far. Next is '}${formatDayAndTime(draw.drawAt)}`}
    >
      <Countdown until={draw.drawAt} endedLabel="Result coming soon" variant="title" />
    </OutcomeHero>
  );
}

/** The outcome of an online ticket over all its draws. */
export default function TicketHero({ ticket, concealedDraws, onWatch, onReveal }) {
  if (ticket.status === 'cancelled') {
    return (
      <OutcomeHero
        variant="neutral"
        icon="cancel"
        iconColor="muted"
        title="This ticket was cancelled"
        message="It isn't in any draw."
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
        message={describePayment(ticket)}
        hasConfetti={isPrizeAboveStake(
          ticket.paidCents + ticket.claimInPersonCents,
          ticket.costCents,
        )}
      />
    );
  }
  if (ticket.draws.some((draw) => draw.status === 'drawn')) {
    return (
      <OutcomeHero
        icon="calculator-variant"
        title="Prizes are being calculated"
        message="Your matches are below. Any prize will show here shortly."
      />
    );
  }
  const pendingDraw = findPendingDraw(ticket);
  if (pendingDraw) return <PendingHero ticket={ticket} draw={pendingDraw} />;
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

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
