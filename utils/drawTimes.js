import {
  countCalendarDays,
  formatDay,
  formatTime,
  formatWeekday,
  HOUR_MS,
  MINUTE_MS,
} from './time';

/** "today 6:00 pm", "tomorrow 10:00 am", "Wed 7:30 pm" or, a week or more ahead, "Wed 20 Jan 7:30 pm" */
function formatUpcomingTime(time, now) {
  const dayCount = countCalendarDays(now, time);
  const nearDay = ['today', 'tomorrow'][dayCount];
  const day = nearDay ?? (dayCount < 7 ? formatWeekday(time).slice(0, 3) : formatDay(time));
  return `${day} ${formatTime(time)}`;
}

/** "Closes in 42 min", "Closes today 6:00 pm" or "Sales closed" */
export function formatCloseTime(closesAt, now) {
  const remainingMs = Date.parse(closesAt) - now;
  if (remainingMs <= 0) return 'Sales closed';
  if (remainingMs < MINUTE_MS) return 'Closes in under a minute';
  if (remainingMs < HOUR_MS) return `Closes in ${Math.floor(remainingMs / MINUTE_MS)} min`;
  return `Closes ${formatUpcomingTime(closesAt, now)}`;
}
