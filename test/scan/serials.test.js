import { classifyBarcode, formatSerial, isValidSerial } from '../../utils/serials';
import { buildSerial, SERIAL } from '../fixtures/scans';

describe('isValidSerial', () => {
  it.each([SERIAL, buildSerial(7)])('accepts %s', (serial) => {
    expect(isValidSerial(serial)).toBe(true);
  });

  it('rejects every change of one digit', () => {
    const typos = [...SERIAL].flatMap((_, index) =>
      [...'0123456789'].map((digit) => SERIAL.slice(0, index) + digit + SERIAL.slice(index + 1)),
    );

    expect(new Set(typos.filter(isValidSerial))).toEqual(new Set([SERIAL]));
  });

  it('rejects every swap of neighbouring digits', () => {
    const typos = [...SERIAL.slice(1)].map(
      (digit, index) => SERIAL.slice(0, index) + digit + SERIAL[index] + SERIAL.slice(index + 2),
    );

    expect(typos.filter((typo) => typo !== SERIAL && isValidSerial(typo))).toEqual([]);
  });

  it.each(['', '1', `0${SERIAL}`, undefined])('rejects the length of %p', (serial) => {
    expect(isValidSerial(serial)).toBe(false);
  });
});

describe('formatSerial', () => {
  it.each([
    ['4821-0937-5518-2604-7773', '4821 0937 5518 2604 7773'],
    [' 4821\u00a00937 55\n', '4821 0937 55'],
    ['４８２１０', '4821 0'],
    ['00000', '0000 0'],
    ['4821 ', '4821'],
  ])('groups %p as %p', (text, expectedText) => {
    expect(formatSerial(text)).toBe(expectedText);
  });
});

describe('classifyBarcode', () => {
  it.each([
    [SERIAL, 'ticket'],
    ['48210937551826047774', 'invalid_serial'],
    ['FANTAIL1', 'store_code'],
    ['9415007022664', 'foreign'],
    [`https://example.com/${SERIAL}`, 'foreign'],
  ])('classifies %s as %s', (data, expectedKind) => {
    expect(classifyBarcode(data)).toBe(expectedKind);
  });
});
