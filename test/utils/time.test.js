import {
  formatDayAndTime,
  formatDuration,
  formatRelativeDay,
  formatTime,
  getNzDateParts,
  HOUR_MS,
} from '../../utils/time';

it('agrees with the time zone database for every hour of seven years', () => {
  const formatter = new Intl.DateTimeFormat('en-NZ', {
    timeZone: 'Pacific/Auckland',
    hour: 'numeric',
    hourCycle: 'h23',
  });
  const mismatchedTimes = [];

  for (let time = Date.UTC(2026, 0); time < Date.UTC(2033, 0); time += HOUR_MS) {
    if (getNzDateParts(time).hour !== Number(formatter.format(time))) mismatchedTimes.push(time);
  }

  expect(mismatchedTimes).toEqual([]);
});

it('formats a UTC time in New Zealand time', () => {
  expect(formatDayAndTime('2027-01-16T06:30:00Z')).toBe('Sat 16 Jan, 7:30 pm');
});

it('formats midnight and noon as 12', () => {
  const times = ['2027-01-15T11:00:00Z', '2027-01-15T23:00:00Z'];

  expect(times.map(formatTime)).toEqual(['12:00 am', '12:00 pm']);
});

it.each([
  ['2027-01-15T11:00:00Z', 'Today'],
  ['2027-01-15T10:59:00Z', 'Yesterday'],
  ['2027-01-16T11:00:00Z', 'Tomorrow'],
  ['2027-01-09T06:30:00Z', 'Sat 9 Jan'],
  ['2026-12-26T06:30:00Z', 'Sat 26 Dec 2026'],
])('names the New Zealand day of %s "%s"', (time, expectedText) => {
  expect(formatRelativeDay(time, '2027-01-16T06:30:00Z')).toBe(expectedText);
});

it.each([
  [52 * HOUR_MS, '2d 4h'],
  [4.5 * HOUR_MS, '4h 30m'],
  [90_000, '1m 30s'],
  [-1, '0m 0s'],
])('formats a duration of %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
