import { SCAN_STATUSES } from '../constants/scanStatuses';
import { formatGameName } from './games';
import { formatCents } from './money';
import {
  findClaimDeadline,
  findUnsettledDraw,
  getScanStatus,
  getUnclaimedCents,
  isResultDue,
} from './scanStatus';
import { formatSerial } from './serials';
import { formatCount } from './text';
import { countCalendarDays, formatDate, formatDay, formatLongDay, formatTime } from './time';

const NO_BREAK_SPACE = '\u00a0';
const OVERDUE_TITLE = 'Waiting for the result';
const DEADLINE_WARNING_DAY_COUNT = 30;

const joinSentences = (...sentences) => sentences.filter(Boolean).join(' ');
const formatDrawTime = ({ drawAt }) =>
  `${formatLongDay(drawAt)} at ${formatTime(drawAt).replace(' ', NO_BREAK_SPACE)}`;

function describeTicket({ serial, result }) {
  if (result === null) return formatSerial(serial);
  const { game, draws } = result;
  const drawText =
    draws.length === 1 ? formatDay(draws[0].drawAt) : formatCount(draws.length, 'draw');
  return `${formatGameName(game)} · ${drawText} · ends${NO_BREAK_SPACE}${serial.slice(-4)}`;
}

function formatStatus(scan) {
  const status = getScanStatus(scan);
  const isOverdue = status === 'not_drawn' && isResultDue(scan.result, scan.checkedAt);
  return isOverdue ? OVERDUE_TITLE : SCAN_STATUSES[status].label;
}

/** Returns the text of a list row. */
export function summariseScan(scan) {
  const unclaimedCents = getUnclaimedCents(scan);
  return {
    title: formatStatus(scan),
    subtitle: describeTicket(scan),
    value: unclaimedCents > 0 ? formatCents(unclaimedCents) : undefined,
  };
}

/** Returns the deadline of the first unclaimed prize, with the days left once there are few. */
export function describeDeadline(result, now) {
  const deadline = findClaimDeadline(result);
  const dayCount = countCalendarDays(now, deadline);
  const date = formatDate(deadline);
  if (now > Date.parse(deadline)) return { text: `Claims closed on ${date}`, isNear: true };
  if (dayCount === 0) return { text: `Claim by ${formatTime(deadline)} today`, isNear: true };
  if (dayCount > DEADLINE_WARNING_DAY_COUNT) return { text: `Claim by ${date}`, isNear: false };
  return { text: `Claim by ${date} · ${formatCount(dayCount, 'day')} left`, isNear: true };
}

function describeWin(result) {
  const deadline = formatDate(findClaimDeadline(result));
  const unclaimedCents = getUnclaimedCents({ result });
  return {
    title: unclaimedCents === result.prizeCents ? 'This ticket won' : 'Still to claim',
    amountCents: unclaimedCents,
    message:
      result.claimInPersonCents > 0
        ? `Claim in person\nby ${deadline}`
        : `Take it to any store\nby ${deadline}`,
  };
}

function describeLoss({ draws }) {
  return {
    title: 'Not a winner',
    message:
      draws.length === 1
        ? `Draw ${draws[0].number} is finished, and this ticket didn’t win a prize.`
        : `All ${draws.length} draws are finished, and this ticket didn’t win a prize.`,
  };
}

function describeFutureDraw(result, now) {
  const [firstDraw] = result.draws;
  if (isResultDue(result, now)) {
    return {
      title: OVERDUE_TITLE,
      message: `The draw was set for ${formatDrawTime(firstDraw)}. Keep your ticket safe until the official numbers are in.`,
    };
  }
  const subject = result.draws.length === 1 ? 'It’s' : 'The first draw is';
  return {
    title: 'Draw not yet held',
    message: `${subject} on ${formatDrawTime(firstDraw)}. Keep your ticket safe.`,
  };
}

function describeSettlement() {
  return {
    title: 'Prizes being calculated',
    message: 'The numbers are drawn. Keep your ticket safe while we work out what each line wins.',
  };
}

function describeProgress(result, now) {
  const draw = findUnsettledDraw(result);
  const message = isResultDue(result, now)
    ? `We’re waiting for the prizes of draw ${draw.number}. Keep your ticket safe.`
    : `Keep your ticket. Its next draw is on ${formatDrawTime(draw)}.`;
  if (result.prizeCents === 0) return { title: 'Still in play', message };
  return { title: 'Won so far', amountCents: result.prizeCents, message };
}

function describePayment({ paidCents }) {
  return {
    title: 'Already paid',
    message: `This ticket won ${formatCents(paidCents)}, and it has been paid in full.`,
  };
}

function describeExpiry({ draws, prizeCents, paidCents }) {
  const { claimBy } = draws.findLast((draw) => draw.prizeStatus === 'expired');
  return {
    title: 'Prize expired',
    message: joinSentences(
      `This ticket won ${formatCents(prizeCents)}.`,
      paidCents > 0 && `${formatCents(paidCents)} of that was paid.`,
      `The time to claim ended on ${formatDate(claimBy)}.`,
    ),
  };
}

function describeCancellation() {
  return {
    title: 'Ticket cancelled',
    message:
      'The store cancelled it before the draw, so it wasn’t entered. If that seems wrong, ask the store.',
  };
}

const OUTCOME_DESCRIBERS = {
  winner: describeWin,
  not_winner: describeLoss,
  not_drawn: describeFutureDraw,
  settling: describeSettlement,
  in_progress: describeProgress,
  claimed: describePayment,
  expired: describeExpiry,
  cancelled: describeCancellation,
};

/** @returns {{ title: string, message: string, amountCents?: number }} */
export function describeOutcome(result, now) {
  return OUTCOME_DESCRIBERS[result.outcome](result, now);
}

/** Returns what the player should do after a check that failed with `code`. */
export function describeFailure(code, isOnline) {
  if (!isOnline) {
    return 'Keep it safe. We’ve saved its number and will check it as soon as you’re back online.';
  }
  if (code === 'unusable_result') {
    return 'Keep it safe. Update Fantail and try again, or have it checked at any store.';
  }
  if (code === 'rate_limited') {
    return 'There have been too many tries in a row. Keep it safe, and we’ll try again in a minute.';
  }
  return 'Keep it safe. We’ve saved its number and will keep trying. Any store can check it too.';
}
