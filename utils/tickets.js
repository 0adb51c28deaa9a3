import { formatInteger } from './money';
import { formatDay, formatDayAndTime } from './time';

/** `ticket` is an online ticket, which has a `status`, or a scan result, which has an `outcome`. */
export function isCancelled(ticket) {
  return (ticket.outcome ?? ticket.status) === 'cancelled';
}

/** The only condition under which the app calls a ticket "Not a winner". */
export function isSettledWithoutPrize({ prizeCents, draws }) {
  return (
    prizeCents === 0 && draws.every((draw) => draw.status === 'settled' && draw.prizeCents === 0)
  );
}

export function isSettling(draw) {
  return draw.result !== null && draw.status !== 'settled';
}

export function hasUnclaimedPrize(draw) {
  return ['claimable', 'claim_in_person'].includes(draw.prizeStatus);
}

/** Returns true when `draw` has no result although it is closed or, in a cached copy, overdue. */
export function isAwaitingResult(draw, now) {
  return draw.result === null && (draw.status === 'closed' || Date.parse(draw.drawAt) <= now);
}

/** A cancelled ticket has no line results, even in a draw that has a result. */
export function hasLineResults(draw) {
  return draw.lines.length > 0;
}

export function hasVirtualDraw(ticket, draw) {
  return ticket.game === 'main' && hasLineResults(draw);
}

/** Returns the ticket's first draw that has no result, or undefined. */
export function findPendingDraw(ticket) {
  return ticket.draws.find((draw) => draw.result === null);
}

/** Returns the draw to show first: the oldest with an unpaid prize, else the latest drawn. */
export function findInitialDraw({ draws }) {
  return draws.find(hasUnclaimedPrize) ?? draws.findLast(hasLineResults) ?? draws[0];
}

/** Returns true when the prize is at least the stake, so that no loss is celebrated. */
export function shouldCelebratePrize(prizeCents, stakeCents) {
  return prizeCents > 0 && prizeCents >= stakeCents;
}

/** Returns the route params that open Buy, a favourite or a subscription with the ticket's lines. */
export function getSelection({ game, lines, withBonus }) {
  return { game, lines, withBonus };
}

/** Keno is drawn several times a day, so its date includes the time. */
export function formatDrawDate(game, draw) {
  return game === 'keno' ? formatDayAndTime(draw.drawAt) : formatDay(draw.drawAt);
}

/** Converts the server's result for `line` to the `match` prop of LineRow. */
export function getLineMatch(game, line, lineResult, draw) {
  // A Target line wins by its distance, so matching digits mean nothing.
  if (game === 'target') return undefined;
  return {
    indexes: lineResult.matchedIndexes,
    extraIndex: lineResult.extraMatched ? line.numbers.indexOf(draw.extraBall) : undefined,
    bonus: lineResult.bonusMatched,
  };
}

/** Returns "Division 5 + Bonus Ball", "7 of 10 matched", or null when the balls say it all. */
export function describeLineResult(game, line, lineResult) {
  const { division, distance, matchedIndexes, bonusMatched } = lineResult;
  if (game === 'target') {
    const distanceText = distance === 0 ? 'Exact match' : `${formatInteger(distance)} away`;
    return division === null ? distanceText : `Division ${division} · ${distanceText}`;
  }
  if (division === null) return null;
  if (game === 'keno') return `${matchedIndexes.length} of ${line.numbers.length} matched`;
  return bonusMatched ? `Division ${division} + Bonus Ball` : `Division ${division}`;
}
