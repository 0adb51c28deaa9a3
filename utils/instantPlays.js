import { SYMBOL_NAMES } from '../constants/instantGames';
import { formatCentsCompact, formatInteger } from './money';

/** A step is one cell of a card or one spin of a wheel. */
export function listStepIndexes({ outcome }) {
  return [...outcome.cells, ...outcome.stops].map((_, index) => index);
}

/** 3.2 gives "1 in 3.2". Odds above 100 are rounded up, so that a chance is never overstated. */
export function formatInstantOdds(odds) {
  return `1 in ${odds < 100 ? odds : formatInteger(Math.ceil(odds))}`;
}

export function describeCell({ symbol, amountCents }) {
  if (amountCents === null) return SYMBOL_NAMES[symbol];
  const amount = formatCentsCompact(amountCents);
  return symbol === 'coin' ? `Gold coin, ${amount}` : amount;
}

/** A prize that only repays the stake is not called a win. */
export function describeResult({ prizeCents, stakeCents }) {
  const prize = formatCentsCompact(prizeCents);
  if (prizeCents === 0) return { overline: 'Your result', title: 'No prize this time' };
  if (prizeCents <= stakeCents) return { overline: 'Your result', title: `You got ${prize} back` };
  return { overline: 'Winner', title: `You won ${prize}`, isWin: true };
}

/** An unrevealed prize is credited and can be spent, so the remainder is clamped. */
export function concealUnrevealedPrizes(wallet) {
  const concealedCents = Math.min(wallet.unrevealedPrizeCents, wallet.availableCents);
  return {
    ...wallet,
    balanceCents: wallet.balanceCents - concealedCents,
    availableCents: wallet.availableCents - concealedCents,
  };
}

/** Does the same for the `details` of an `insufficient_funds` refusal. */
export function concealPrizesInShortfall(details, wallet) {
  const concealedCents = Math.min(wallet?.unrevealedPrizeCents ?? 0, details.availableCents);
  return {
    ...details,
    availableCents: details.availableCents - concealedCents,
    shortfallCents: details.shortfallCents + concealedCents,
  };
}
