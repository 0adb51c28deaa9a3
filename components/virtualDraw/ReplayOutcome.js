import { useEffect } from 'react';

import { announceMessage } from '../../utils/accessibility';
import { playHaptic } from '../../utils/haptics';
import { formatCents } from '../../utils/money';
import { isPrizeAboveStake } from '../../utils/tickets';
import ClaimNotice from '../tickets/ClaimNotice';
import DrawResultCard from '../tickets/DrawResultCard';
import OutcomeHero from '../tickets/OutcomeHero';

function describePayment({ prizeStatus, claimInPerson }) {
  if (prizeStatus === 'claim_in_person') return 'Claim your prize in person';
  if (prizeStatus === 'expired') return 'The claim period has ended';
  return claimInPerson ? 'Paid to you' : 'Paid into your wallet';
}

function describeOutcome(ticket, draw) {
  if (draw.prizeCents === null) {
    return {
      icon: 'calculator-variant',
      title: 'Prizes are being calculated',
      message: 'Your matches are below. Any prize will show here shortly.',
    };
  }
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
    message: describePayment(draw),
    hasConfetti: draw.prizeStatus !== 'expired' && isPrizeAboveStake(draw.prizeCents, stakeCents),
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
      <ClaimNotice draw={draw} />
      <DrawResultCard ticket={ticket} draw={draw} />
    </>
  );
}
