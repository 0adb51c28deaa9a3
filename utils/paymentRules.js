import { formatCents, formatCentsCompact, parseCents } from './money';
import { removeNonDigits } from './text';
import { getNzDateParts } from './time';

// Each validator follows react-hook-form: it returns true, or the message for the field.

const EXPIRY_PATTERN = /^(\d{1,2})\s*\/\s*(?:20)?(\d{2})$/;
const MAX_CARD_NUMBER_LENGTH = 19;
export const MAX_HOLDER_NAME_LENGTH = 100;

function validateAmountFormat(text) {
  if (text.trim() === '') return 'Enter an amount.';
  return parseCents(text) !== null || 'Enter dollars and cents, like 20 or 20.50.';
}

export function validateTopUpAmount(text, { minTopUpCents, maxTopUpCents }) {
  const cents = parseCents(text);
  if (cents === null) return validateAmountFormat(text);
  if (cents < minTopUpCents) return `The smallest top-up is ${formatCentsCompact(minTopUpCents)}.`;
  return cents <= maxTopUpCents || `The largest top-up is ${formatCentsCompact(maxTopUpCents)}.`;
}

export function validateWithdrawalAmount(text, { minWithdrawalCents, availableCents }) {
  const cents = parseCents(text);
  if (cents === null) return validateAmountFormat(text);
  if (cents > availableCents) return `You can withdraw up to ${formatCents(availableCents)}.`;
  return (
    cents >= minWithdrawalCents ||
    `The smallest withdrawal is ${formatCentsCompact(minWithdrawalCents)}.`
  );
}

/** A remainder is a balance that is too small for the player to withdraw. */
export function hasRemainder({ availableCents, minWithdrawalCents }) {
  return availableCents > 0 && availableCents < minWithdrawalCents;
}

/** Groups the digits in fours, as a card prints them. */
export function formatCardNumber(text) {
  return removeNonDigits(text)
    .slice(0, MAX_CARD_NUMBER_LENGTH)
    .replace(/(\d{4})(?=\d)/g, '$1 ');
}

function hasValidLuhnChecksum(digits) {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

export function validateCardNumber(text) {
  const digits = removeNonDigits(text);
  if (digits === '') return 'Enter your card number.';
  if (digits.length < 13) return 'That card number is too short.';
  return hasValidLuhnChecksum(digits) || 'That card number isn’t right. Check each digit.';
}

/** Formats typed, pasted or autofilled text as MM/YY: "428" and "4/2028" give "04/28". */
export function formatCardExpiry(text) {
  const digits = removeNonDigits(text.replace(/^([2-9]|1(?=\s*\/))/, '0$1'));
  const month = digits.slice(0, 2);
  const year = digits.slice(2).replace(/^20(?=\d)/, '');
  return year === '' ? month : `${month}/${year.slice(0, 2)}`;
}

/** @returns {{ expiryMonth: number, expiryYear: number } | null} */
function parseCardExpiry(text) {
  const match = EXPIRY_PATTERN.exec(text.trim());
  if (!match) return null;
  const expiryMonth = Number(match[1]);
  if (expiryMonth < 1 || expiryMonth > 12) return null;
  return { expiryMonth, expiryYear: 2000 + Number(match[2]) };
}

export function validateCardExpiry(text, nowMs) {
  const expiry = parseCardExpiry(text);
  if (!expiry) return 'Enter the month and year, like 04/29.';
  const { year, month } = getNzDateParts(nowMs);
  const isCurrent = expiry.expiryYear * 12 + expiry.expiryMonth >= year * 12 + month;
  return isCurrent || 'This card has expired.';
}

export function validateSecurityCode(text) {
  return /^\d{3,4}$/.test(text.trim()) || 'Enter the 3 or 4 digits.';
}

/** Groups the digits as bank, branch, account and suffix: "01-0242-0100194-00". */
export function formatBankAccountNumber(text) {
  const digits = removeNonDigits(text);
  return [digits.slice(0, 2), digits.slice(2, 6), digits.slice(6, 13), digits.slice(13, 16)]
    .filter(Boolean)
    .join('-');
}

/** Checks the length only: the server has the check-digit rules and the branch list. */
export function validateBankAccountNumber(text) {
  const digitCount = removeNonDigits(text).length;
  if (digitCount === 0) return 'Enter your account number.';
  return digitCount >= 15 || 'A New Zealand account number has 15 or 16 digits.';
}

/** Converts the payment sheet's valid fields to the API's `card`. */
export function buildCard({ number, expiry, securityCode, holderName }) {
  return {
    number: removeNonDigits(number),
    ...parseCardExpiry(expiry),
    securityCode,
    holderName: holderName.trim(),
  };
}

/** Returns the text that an amount field shows for `cents`: "20" or "20.50". */
export function formatAmountInput(cents) {
  return formatCentsCompact(cents).replace(/[$,]/g, '');
}
