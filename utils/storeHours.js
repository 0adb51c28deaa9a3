import { getNzDateParts, MINUTE_MS } from './time';

/** @typedef {import('../services/api/schema').components['schemas']['Store']} Store */

const MINUTES_PER_DAY = 24 * 60;
const CLOSING_SOON_MINUTES = 30;
const CHATHAM_ISLANDS_OFFSET_MS = 45 * MINUTE_MS;
const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Returns the store's wall clock. `dayIndex` 0 is Monday. */
function getLocalTime(store, nowMs) {
  // The Chatham Islands are the only inhabited part of the country east of the antimeridian.
  const offsetMs = store.lng < 0 ? CHATHAM_ISLANDS_OFFSET_MS : 0;
  const { weekday, hour, minute } = getNzDateParts(nowMs + offsetMs);
  return { dayIndex: (weekday + 6) % 7, minuteOfDay: hour * 60 + minute };
}

function listDayPeriods(store, dayIndex) {
  return store.openingHours
    .filter((period) => period.days.includes(dayIndex + 1))
    .sort((first, second) => first.opensMinute - second.opensMinute);
}

/** Lists the open intervals from yesterday to next week, in minutes from today's midnight. */
function listOpenIntervals(store, todayIndex) {
  const intervals = [];
  for (let dayOffset = -1; dayOffset <= 7; dayOffset += 1) {
    for (const period of listDayPeriods(store, (todayIndex + dayOffset + 7) % 7)) {
      const start = dayOffset * MINUTES_PER_DAY + period.opensMinute;
      const end = dayOffset * MINUTES_PER_DAY + period.closesMinute;
      const previous = intervals[intervals.length - 1];
      if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
      else intervals.push({ start, end });
    }
  }
  return intervals;
}

function formatMinute(minuteCount) {
  const minuteOfDay = minuteCount % MINUTES_PER_DAY;
  if (minuteOfDay === 0) return 'midnight';
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  const minuteText = minute === 0 ? '' : `:${String(minute).padStart(2, '0')}`;
  return `${hour % 12 || 12}${minuteText} ${hour < 12 ? 'am' : 'pm'}`;
}

function formatOpeningTime(startMinute, todayIndex) {
  const dayOffset = Math.floor(startMinute / MINUTES_PER_DAY);
  const time = formatMinute(startMinute);
  if (dayOffset === 0) return time;
  if (dayOffset === 1) return `${time} tomorrow`;
  return `${time} ${DAY_NAMES[(todayIndex + dayOffset) % 7]}`;
}

/**
 * @param {Store} store
 * @returns {{ status: 'open' | 'closingSoon' | 'closed', detail: string }}
 */
export function getOpenStatus(store, nowMs) {
  const { dayIndex, minuteOfDay } = getLocalTime(store, nowMs);
  const { start, end } = listOpenIntervals(store, dayIndex).find(
    (interval) => interval.end > minuteOfDay,
  );
  if (start > minuteOfDay) {
    return { status: 'closed', detail: `opens ${formatOpeningTime(start, dayIndex)}` };
  }
  const remainingMinutes = end - minuteOfDay;
  if (remainingMinutes >= MINUTES_PER_DAY) return { status: 'open', detail: '24 hours' };
  return {
    status: remainingMinutes <= CLOSING_SOON_MINUTES ? 'closingSoon' : 'open',
    detail: `until ${formatMinute(end)}`,
  };
}

function formatPeriod({ opensMinute, closesMinute }) {
  if (opensMinute === 0 && closesMinute === MINUTES_PER_DAY) return 'Open 24 hours';
  return `${formatMinute(opensMinute)} – ${formatMinute(closesMinute)}`;
}

/** Lists Monday to Sunday. A closed day has no `periods`. */
export function listWeeklyHours(store, nowMs) {
  const todayIndex = getLocalTime(store, nowMs).dayIndex;
  return DAY_NAMES.map((dayName, dayIndex) => ({
    dayName,
    isToday: dayIndex === todayIndex,
    periods: listDayPeriods(store, dayIndex).map(formatPeriod),
  }));
}
