import { formatDay, formatDayAndTime } from './time';

export const WEEKDAY_NAMES = {
  Mon: 'Monday',
  Tue: 'Tuesday',
  Wed: 'Wednesday',
  Thu: 'Thursday',
  Fri: 'Friday',
  Sat: 'Saturday',
  Sun: 'Sunday',
};

const STATUS_BADGES = {
  active: { label: 'Active', tone: 'success', icon: 'autorenew' },
  paused: { label: 'Paused', tone: 'neutral', icon: 'pause' },
  insufficientFunds: { label: 'Not enough funds', tone: 'warning', icon: 'alert' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const ON_HOLD_BADGE = { label: 'On hold', tone: 'warning', icon: 'alert' };
const LIMIT_BADGE = { ...ON_HOLD_BADGE, label: 'Over your limit' };

const hasSeveralDailyDraws = (game) => game === 'keno';

/** Returns "1 pm" for "13:00" and "7:30 pm" for "19:30", with a no-break space. */
export function formatClockTime(closeTime) {
  const [hour, minute] = closeTime.split(':');
  return `${hour % 12 || 12}${minute === '00' ? '' : `:${minute}`}\u00a0${hour < 12 ? 'am' : 'pm'}`;
}

/** "Every draw", "Every Saturday" or "Every Friday, 6 pm" */
export function formatFrequency({ game, frequency, weekday, closeTime }) {
  if (frequency === 'everyDraw') return 'Every draw';
  const day = `Every ${WEEKDAY_NAMES[weekday]}`;
  return hasSeveralDailyDraws(game) ? `${day}, ${formatClockTime(closeTime)}` : day;
}

export function formatDrawDay(game, { closesAt }) {
  return hasSeveralDailyDraws(game) ? formatDayAndTime(closesAt) : formatDay(closesAt);
}

export function isRunning({ status }) {
  return status === 'active' || status === 'insufficientFunds';
}

/** Returns the props of a Badge. */
export function describeStatus({ status, refusal }) {
  if (status !== 'active' || refusal === null) return STATUS_BADGES[status];
  return refusal === 'weekly_limit_exceeded' ? LIMIT_BADGE : ON_HOLD_BADGE;
}

/** Returns the first of `draws` that `schedule` enters. A missing weekday or time matches any. */
export function findFirstDraw(draws, { frequency, weekday, closeTime }) {
  if (frequency === 'everyDraw') return draws[0];
  return draws.find(
    (draw) =>
      draw.weekday === (weekday ?? draw.weekday) &&
      draw.closeTime === (closeTime ?? draw.closeTime),
  );
}
