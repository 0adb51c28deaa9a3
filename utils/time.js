// Hermes formats time zones differently on Android and iOS, so this module does not use Intl.
// Every `time` parameter is an ISO 8601 string, epoch milliseconds or a Date.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const STANDARD_OFFSET_MS = 12 * HOUR_MS;
const APRIL = 3;
const SEPTEMBER = 8;
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const toMilliseconds = (time) => new Date(time).getTime();
const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Returns the instant of 2 am standard time on the first Sunday on or after `earliestDay`. */
function findClockChange(year, monthIndex, earliestDay) {
  const earliestDate = new Date(Date.UTC(year, monthIndex, earliestDay, 2));
  const daysUntilSunday = (7 - earliestDate.getUTCDay()) % 7;
  return earliestDate.getTime() + daysUntilSunday * DAY_MS - STANDARD_OFFSET_MS;
}

/** Daylight saving runs from the last Sunday in September to the first Sunday in April. */
function getUtcOffsetMs(milliseconds) {
  const year = new Date(milliseconds).getUTCFullYear();
  const isDaylightSaving =
    milliseconds < findClockChange(year, APRIL, 1) ||
    milliseconds >= findClockChange(year, SEPTEMBER, 24);
  return isDaylightSaving ? STANDARD_OFFSET_MS + HOUR_MS : STANDARD_OFFSET_MS;
}

/** Returns the New Zealand calendar fields of `time`. `month` is 1–12 and `weekday` 0 is Sunday. */
export function getNzDateParts(time) {
  const milliseconds = toMilliseconds(time);
  const shifted = new Date(milliseconds + getUtcOffsetMs(milliseconds));
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/** "2027-01-16" */
export function formatIsoDate(time) {
  const { year, month, day } = getNzDateParts(time);
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

/** "7:30 pm" */
export function formatTime(time) {
  const { hour, minute } = getNzDateParts(time);
  return `${hour % 12 || 12}:${padTwoDigits(minute)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "Saturday" */
export function formatWeekday(time) {
  return WEEKDAYS[getNzDateParts(time).weekday];
}

/** "Sat 16 Jan" */
export function formatDay(time) {
  const { day, month } = getNzDateParts(time);
  return `${formatWeekday(time).slice(0, 3)} ${day} ${MONTHS[month - 1].slice(0, 3)}`;
}

/** "Saturday 16 January" */
export function formatLongDay(time) {
  const { day, month } = getNzDateParts(time);
  return `${formatWeekday(time)} ${day} ${MONTHS[month - 1]}`;
}

/** "Sat 16 Jan 2027" */
export function formatDayWithYear(time) {
  return `${formatDay(time)} ${getNzDateParts(time).year}`;
}

/** "16 Jan 2027" */
export function formatDate(time) {
  const { day, month, year } = getNzDateParts(time);
  return `${day} ${MONTHS[month - 1].slice(0, 3)} ${year}`;
}

/** "Sat 16 Jan, 7:30 pm" */
export function formatDayAndTime(time) {
  return `${formatDay(time)}, ${formatTime(time)}`;
}

/** Returns the number of New Zealand calendar days from `startTime` to `endTime`. */
export function countCalendarDays(startTime, endTime) {
  return (Date.parse(formatIsoDate(endTime)) - Date.parse(formatIsoDate(startTime))) / DAY_MS;
}

/** "Today", "Yesterday", "Tomorrow" or "Sat 16 Jan", with the year when it differs from `now`'s. */
export function formatRelativeDay(time, now) {
  const dayCount = countCalendarDays(now, time);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  const isSameYear = getNzDateParts(time).year === getNzDateParts(now).year;
  return isSameYear ? formatDay(time) : formatDayWithYear(time);
}

/** Splits `durationMs` into countdown fields. A negative duration gives zeros. */
export function splitDuration(durationMs) {
  const remainingMs = Math.max(0, durationMs);
  return {
    days: Math.floor(remainingMs / DAY_MS),
    hours: Math.floor((remainingMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((remainingMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((remainingMs % MINUTE_MS) / SECOND_MS),
  };
}

/** "2d 4h", "4h 12m" or "12m 30s" */
export function formatDuration(durationMs) {
  const { days, hours, minutes, seconds } = splitDuration(durationMs);
  if (days > 0) return `${days}d ${hours}h`;
  if (hours > 0) return `${hours}h ${minutes}m`;
  return `${minutes}m ${seconds}s`;
}
