const CENTS_PER_DOLLAR = 100;
const CENTS_PER_MILLION = 1_000_000 * CENTS_PER_DOLLAR;
const MINUS_SIGN = '\u2212';
const AMOUNT_PATTERN = /^(?:NZ)?\$?\s*(\d{1,3}(?:,\d{3}){1,2}|\d{0,9})(?:\.(\d{0,2}))?$/i;

/** Formats an integer with thousands separators: 12500 gives "12,500". */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** 123450 gives "$1,234.50". */
export function formatCents(cents) {
  const sign = cents < 0 ? MINUS_SIGN : '';
  const magnitude = Math.abs(cents);
  const dollars = formatInteger(Math.floor(magnitude / CENTS_PER_DOLLAR));
  const fraction = String(magnitude % CENTS_PER_DOLLAR).padStart(2, '0');
  return `${sign}$${dollars}.${fraction}`;
}

/** Omits the cents of a whole-dollar amount: 2000 gives "$20" and 2050 gives "$20.50". */
export function formatCentsCompact(cents) {
  return formatCents(cents).replace(/\.00$/, '');
}

/** 2000 gives "+$20.00" and -600 gives "−$6.00". */
export function formatSignedCents(cents) {
  return cents > 0 ? `+${formatCents(cents)}` : formatCents(cents);
}

/** 1250000000 gives "$12.5 million". Rounds down, so that a jackpot is never overstated. */
export function formatJackpot(cents) {
  if (cents < CENTS_PER_MILLION) {
    return formatCentsCompact(cents - (cents % CENTS_PER_DOLLAR));
  }
  const millions = Math.floor(cents / (CENTS_PER_MILLION / 100)) / 100;
  return `$${millions} million`;
}

/**
 * Parses a typed amount such as "20", "$20", "20.5" or "1,000.50".
 *
 * @returns {number | null} Cents, or null when `text` is not an amount.
 */
export function parseCents(text) {
  const match = AMOUNT_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, dollars, fraction = ''] = match;
  if (dollars === '' && fraction === '') return null;
  return Number(dollars.replace(/,/g, '')) * CENTS_PER_DOLLAR + Number(fraction.padEnd(2, '0'));
}
