import { getNzDateParts } from './time';

/** Returns the New Zealand date, such as "2027-02-28", on which an exclusion from `now` ends. */
export function calculateExclusionEndDate(now, monthCount) {
  const { year, month, day } = getNzDateParts(now);
  const lastDayOfMonth = new Date(Date.UTC(year, month + monthCount, 0)).getUTCDate();
  const endDate = new Date(Date.UTC(year, month - 1 + monthCount, Math.min(day, lastDayOfMonth)));
  return endDate.toISOString().slice(0, 10);
}
