import { TICKET_GAME_CODES } from '../constants/games';
import { hasUnclaimedPrize, isSettledWithoutPrize } from './tickets';
import { MINUTE_MS } from './time';

/** @typedef {import('../state/scanHistory').Scan} Scan */
/** @typedef {import('../state/scanHistory').ScanResult} ScanResult */

/**
 * The server's outcomes, `claim_in_person`, and the three states that have no result.
 *
 * @typedef {ScanResult['outcome'] | 'claim_in_person' | 'checking' | 'unchecked' | 'not_recognised'} ScanStatus
 */

const UNDECIDED_OUTCOMES = ['not_drawn', 'settling', 'in_progress'];
const FINAL_OUTCOMES = ['not_winner', 'claimed', 'expired', 'cancelled'];
const OUTCOMES = ['winner', ...UNDECIDED_OUTCOMES, ...FINAL_OUTCOMES];
// The time that publishing and settling a draw are expected to take.
const REMINDER_DELAY_MS = 30 * MINUTE_MS;

/**
 * Returns true when `result` is an answer for `serial` that this version of the app can show.
 * `not_winner` is accepted only when every draw in it is settled without a prize.
 */
export function isUsableResult(result, serial) {
  const isWellFormed =
    result?.serial === serial &&
    OUTCOMES.includes(result.outcome) &&
    TICKET_GAME_CODES.includes(result.game) &&
    result.lines?.length > 0 &&
    result.draws?.length > 0;
  return isWellFormed && (result.outcome !== 'not_winner' || isSettledWithoutPrize(result));
}

/** Returns the ticket's first draw that is not settled. */
export function findUnsettledDraw(result) {
  if (!UNDECIDED_OUTCOMES.includes(result.outcome)) return undefined;
  return result.draws.find((draw) => draw.status !== 'settled');
}

/** Returns true when a draw's time has passed at `now` and `result` does not have its prizes. */
export function isResultDue(result, now) {
  const draw = findUnsettledDraw(result);
  return draw !== undefined && (draw.status === 'drawn' || Date.parse(draw.drawAt) <= now);
}

/**
 * @param {Scan} scan
 * @returns {ScanStatus}
 */
export function getScanStatus({ result, failure }) {
  if (result === null) {
    if (failure === null) return 'checking';
    return failure.code === 'ticket_not_recognised' ? 'not_recognised' : 'unchecked';
  }
  // "Draw not yet held" from an earlier check is no longer true once the draw's time has passed.
  if (failure !== null && result.outcome === 'not_drawn' && isResultDue(result, failure.at)) {
    return 'unchecked';
  }
  if (result.outcome === 'winner' && result.claimInPersonCents > 0) return 'claim_in_person';
  return result.outcome;
}

export function isChecked(scan) {
  return !['checking', 'unchecked'].includes(getScanStatus(scan));
}

/** Returns true when no later check can change the status of `scan`. */
export function isFinal(scan) {
  return ['not_recognised', ...FINAL_OUTCOMES].includes(getScanStatus(scan));
}

export function getUnclaimedCents({ result }) {
  return result === null ? 0 : result.claimableCents + result.claimInPersonCents;
}

export function sumUnclaimedCents(scans) {
  return scans.reduce((totalCents, scan) => totalCents + getUnclaimedCents(scan), 0);
}

/** Returns the earliest `claimBy` of the prizes that are still to be claimed. */
export function findClaimDeadline(result) {
  return result.draws.find(hasUnclaimedPrize)?.claimBy;
}

/** Returns the time for a reminder about the next draw after `now`, or null without such a draw. */
export function findReminderTime(result, now) {
  if (!UNDECIDED_OUTCOMES.includes(result.outcome)) return null;
  const draw = result.draws.find(
    ({ result: numbers, drawAt }) => !numbers && Date.parse(drawAt) + REMINDER_DELAY_MS > now,
  );
  return draw ? Date.parse(draw.drawAt) + REMINDER_DELAY_MS : null;
}

/** Splits `scans` into the history's sections. The prize that expires first leads `unclaimed`. */
export function groupScans(scans) {
  const getDeadline = (scan) => Date.parse(findClaimDeadline(scan.result));
  return {
    unclaimed: scans
      .filter((scan) => getUnclaimedCents(scan) > 0)
      .sort((first, second) => getDeadline(first) - getDeadline(second)),
    undecided: scans.filter((scan) => getUnclaimedCents(scan) === 0 && !isFinal(scan)),
    unrecognised: scans.filter((scan) => getScanStatus(scan) === 'not_recognised'),
    final: scans.filter((scan) => FINAL_OUTCOMES.includes(getScanStatus(scan))),
  };
}
