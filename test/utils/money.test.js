import {
  formatCents,
  formatCentsCompact,
  formatJackpot,
  formatSignedCents,
  parseCents,
} from '../../utils/money';

it.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [123450, '$1,234.50'],
  [5_000_000_000, '$50,000,000.00'],
  [-600, '−$6.00'],
])('formats %i cents as %s', (cents, expectedText) => {
  expect(formatCents(cents)).toBe(expectedText);
});

it('omits the cents of a whole-dollar amount only', () => {
  expect([2000, 2050].map(formatCentsCompact)).toEqual(['$20', '$20.50']);
});

it('signs credits and debits', () => {
  expect([2000, -600].map(formatSignedCents)).toEqual(['+$20.00', '−$6.00']);
});

it.each([
  [99_999_999, '$999,999'],
  [100_000_000, '$1 million'],
  [1_250_000_000, '$12.5 million'],
  [199_999_999, '$1.99 million'],
])('rounds a jackpot of %i cents down to %s', (cents, expectedText) => {
  expect(formatJackpot(cents)).toBe(expectedText);
});

it.each([
  ['20', 2000],
  [' $20 ', 2000],
  ['20.5', 2050],
  ['19.99', 1999],
  ['.50', 50],
  ['NZ$1,000.50', 100050],
])('parses "%s" as %i cents', (text, expectedCents) => {
  expect(parseCents(text)).toBe(expectedCents);
});

it.each(['', '$', '.', '-5', '20.505', '20,50', '1e3', 'twenty'])('rejects "%s"', (text) => {
  expect(parseCents(text)).toBeNull();
});
