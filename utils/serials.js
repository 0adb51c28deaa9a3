import { STORE_CODE_PREFIX } from '../constants/storeCode';

export const SERIAL_LENGTH = 20;

const SERIAL_PATTERN = /^[0-9]{20}$/;

/** Returns the digits of typed or pasted `text`, full-width digits included. */
export function extractDigits(text) {
  return text.normalize('NFKC').replace(/[^0-9]/g, '');
}

/** "48210937551826047773" gives "4821 0937 5518 2604 7773". */
export function formatSerial(text) {
  return extractDigits(text).replace(/(\d{4})(?=\d)/g, '$1 ');
}

/** ISO 7064 mod 97-10, one digit at a time because 20 digits exceed a safe integer. */
export function isValidSerial(serial) {
  if (!SERIAL_PATTERN.test(serial)) return false;
  return [...serial].reduce((remainder, digit) => (remainder * 10 + Number(digit)) % 97, 0) === 1;
}

/** @returns {'ticket' | 'invalid_serial' | 'store_code' | 'foreign'} */
export function classifyBarcode(data) {
  if (SERIAL_PATTERN.test(data)) return isValidSerial(data) ? 'ticket' : 'invalid_serial';
  return data.startsWith(STORE_CODE_PREFIX) ? 'store_code' : 'foreign';
}
