import {
  formatBankAccountNumber,
  formatCardExpiry,
  formatCardNumber,
  validateBankAccountNumber,
  validateCardExpiry,
  validateCardNumber,
  validateTopUpAmount,
  validateWithdrawalAmount,
} from '../../utils/paymentRules';

describe('validateTopUpAmount', () => {
  const limits = { minTopUpCents: 500, maxTopUpCents: 50000 };

  it.each(['20', '$20', '20.50', ' 5 ', '500.00'])('accepts %j', (text) => {
    expect(validateTopUpAmount(text, limits)).toBe(true);
  });

  it.each([
    ['', 'Enter an amount.'],
    ['4.99', 'The smallest top-up is $5.'],
    ['500.01', 'The largest top-up is $500.'],
    ['20,50', 'Enter dollars and cents, like 20 or 20.50.'],
    ['20.505', 'Enter dollars and cents, like 20 or 20.50.'],
    ['-20', 'Enter dollars and cents, like 20 or 20.50.'],
  ])('names the problem with %j', (text, expectedMessage) => {
    expect(validateTopUpAmount(text, limits)).toBe(expectedMessage);
  });
});

describe('validateWithdrawalAmount', () => {
  it.each([
    ['25', true],
    ['25.01', 'You can withdraw up to $25.00.'],
    ['9.99', 'The smallest withdrawal is $10.'],
  ])('judges %j against $25 available', (text, expectedResult) => {
    const limits = { minWithdrawalCents: 1000, availableCents: 2500 };

    expect(validateWithdrawalAmount(text, limits)).toBe(expectedResult);
  });
});

describe('card number', () => {
  it('regroups a pasted number', () => {
    expect(formatCardNumber('4111-1111-1111-1111 ')).toBe('4111 1111 1111 1111');
  });

  it.each(['4111 1111 1111 1111', '378282246310005'])('accepts %s', (text) => {
    expect(validateCardNumber(text)).toBe(true);
  });

  it('rejects a mistyped digit', () => {
    expect(validateCardNumber('4111 1111 1111 1112')).toMatch(/Check each digit/);
  });
});

describe('card expiry', () => {
  it.each([
    ['4', '04'],
    ['1', '1'],
    ['1/', '01'],
    ['0428', '04/28'],
    ['4/2028', '04/28'],
    ['12 / 29', '12/29'],
    ['04/', '04'],
    ['04/202', '04/2'],
  ])('formats %j as %j', (text, expectedText) => {
    expect(formatCardExpiry(text)).toBe(expectedText);
  });

  it('is valid through the last day of its month', () => {
    expect(validateCardExpiry('01/27', Date.parse('2027-01-31T10:59:00Z'))).toBe(true);
  });

  it('expires at midnight in New Zealand', () => {
    expect(validateCardExpiry('01/27', Date.parse('2027-01-31T11:00:00Z'))).toMatch(/expired/);
  });

  it('rejects a thirteenth month', () => {
    expect(validateCardExpiry('13/30', 0)).toMatch(/month and year/);
  });
});

describe('bank account number', () => {
  it.each(['010242010019400', '01 0242 0100194 00'])('formats %s', (text) => {
    expect(formatBankAccountNumber(text)).toBe('01-0242-0100194-00');
  });

  it('rejects a number without its suffix', () => {
    expect(validateBankAccountNumber('01-0242-0100194')).toMatch(/15 or 16 digits/);
  });
});
