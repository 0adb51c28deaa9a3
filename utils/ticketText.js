import { formatCents } from './money';

/** The props of OutcomeHero between a draw's result and its settlement. */
export const SETTLING_OUTCOME = {
  icon: 'calculator-variant',
  title: 'Prizes are being calculated',
  message: 'Your matches are below. Any prize will show here shortly.',
};

/** Returns what became of the prizes in an online ticket's `draws`, of which one or more won. */
export function describePayment(draws) {
  const sumPrizes = (prizeStatus) =>
    draws
      .filter((draw) => draw.prizeStatus === prizeStatus)
      .reduce((totalCents, draw) => totalCents + draw.prizeCents, 0);
  const paidCents = sumPrizes('paid');
  const inPersonCents = sumPrizes('claim_in_person');
  const expiredCents = sumPrizes('expired');

  if (inPersonCents > 0) {
    return paidCents + expiredCents === 0
      ? 'Claim your prize in person'
      : `${formatCents(inPersonCents)} to claim in person`;
  }
  if (expiredCents > 0) {
    return paidCents === 0
      ? 'The claim period has ended'
      : `${formatCents(paidCents)} paid. The rest has expired`;
  }
  return draws.some((draw) => draw.claimInPerson) ? 'Paid to you' : 'Paid into your wallet';
}
