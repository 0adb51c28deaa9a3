import { useEffect } from 'react';

import { announceMessage } from '../../utils/accessibility';
import { playHaptic } from '../../utils/haptics';
import { formatCents } from '../../utils/money';
import { shouldCelebratePrize } from '../../utils/tickets';
import { describePayment, SETTLING_OUTCOME } from '../../utils/ticketText';
import DrawClaimNotices from '../tickets/DrawClaimNotices';
import DrawResultCard from '../tickets/DrawResultCard';
import OutcomeHero from '../tickets/OutcomeHero';

function describeOutcome(ticket, draw) {
  if (draw.status !== 'settled') return SETTLING_OUTCOME;
  if (draw.prizeCents === 0) {
    return {
      variant: 'neutral',
      icon: 'minus-circle-outline',
      iconColor: 'muted',
      title: 'No prize in this draw',
      message: 'A prize needs 3 matches.',
    };
  }
  const stakeCents = ticket.costCents / ticket.draws.length;
  return {
    variant: 'win',
    icon: 'trophy',
    iconColor: 'jackpot',
    title: 'You won',
    amountCents: draw.prizeCents,
    message: describePayment([draw]),
    hasConfetti:
      draw.prizeStatus !== 'expired' && shouldCelebratePrize(draw.prizeCents, stakeCents),
  };
}

/** The end of a virtual draw: the prize in `draw`, and the lines that won it. */
export default function ReplayOutcome({ ticket, draw }) {
  const outcome = describeOutcome(ticket, draw);
  const { title, amountCents, hasConfetti } = outcome;

  useEffect(() => {
    announceMessage(amountCents ? `${title} ${formatCents(amountCents)}` : title);
    if (hasConfetti) playHaptic('success');
  }, [title, amountCents, hasConfetti]);

  return (
    <>
      <OutcomeHero {...outcome} />
      <DrawClaimNotices serial={ticket.serial} draws={[draw]} />
      <DrawResultCard ticket={ticket} draw={draw} />
    </>
  );
}
