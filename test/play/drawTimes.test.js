import { formatCloseTime } from '../../utils/drawTimes';

// Monday 11 January, 5:18 pm in New Zealand.
const NOW = Date.parse('2027-01-11T04:18:00Z');

it.each([
  ['2027-01-11T04:18:00Z', 'Sales closed'],
  ['2027-01-11T04:18:30Z', 'Closes in under a minute'],
  ['2027-01-11T05:00:00Z', 'Closes in 42 min'],
  ['2027-01-11T06:30:00Z', 'Closes today 7:30 pm'],
  ['2027-01-11T21:00:00Z', 'Closes tomorrow 10:00 am'],
  ['2027-01-13T06:30:00Z', 'Closes Wed 7:30 pm'],
  ['2027-01-20T06:30:00Z', 'Closes Wed 20 Jan 7:30 pm'],
])('describes a close at %s as "%s"', (closesAt, expectedText) => {
  expect(formatCloseTime(closesAt, NOW)).toBe(expectedText);
});
