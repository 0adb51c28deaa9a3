import { formatInteger, formatJackpot } from './money';
import { formatCount } from './text';

/** Returns the largest fixed prize in `rules`, for keno lines of `spots` numbers when it is given. */
export function findTopPrizeCents(rules, spots) {
  const divisions = rules.prizeTable.filter((division) => !spots || division.spots === spots);
  return Math.max(...divisions.map((division) => division.prizeCents ?? 0));
}

/** Returns the next draw's jackpot or keno's top prize, or null for an unannounced jackpot. */
export function formatTopPrize(rules) {
  const hasJackpot = rules.prizeTable.some((division) => division.prizeCents === null);
  const cents = hasJackpot ? rules.nextDraw?.jackpotCents : findTopPrizeCents(rules);
  return cents ? formatJackpot(cents) : null;
}

/** Returns what a line of `game` must match to win `division`. */
export function describeDivision(game, { matchCount, withExtra, spots, minDistance, maxDistance }) {
  if (game === 'target') {
    return maxDistance === 0
      ? 'Exact number'
      : `${formatInteger(minDistance)} to ${formatInteger(maxDistance)} away`;
  }
  if (game === 'order') return `${matchCount} in position`;
  if (game === 'keno') return `${matchCount} of ${spots}`;
  return withExtra ? `${matchCount} + Extra` : formatCount(matchCount, 'number');
}

/** "1 in 35.2" or "1 in 3,838,380" */
export function formatOdds(odds) {
  return `1 in ${odds < 100 ? odds : formatInteger(Math.round(odds))}`;
}
