import cases from '../../server/tests/favourites/print_name_cases.json';
import { checkPrintName } from '../../utils/printName';

const acceptedCases = cases.filter((testCase) => !testCase.expectedErrorCode);
const rejectedCases = cases.filter((testCase) => testCase.expectedErrorCode);

describe('checkPrintName', () => {
  it.each(acceptedCases)('$description', ({ input, expected }) => {
    expect(checkPrintName(input)).toMatchObject({ printName: expected, error: null });
  });

  it.each(rejectedCases)('$description', ({ input, expectedErrorCode, expectedCodePoint }) => {
    const { error } = checkPrintName(input);

    expect([error.code, error.codePoint]).toEqual([expectedErrorCode, expectedCodePoint]);
  });

  it('counts a letter and its combining macron as one character', () => {
    expect(checkPrintName('Wha\u0304nau').length).toBe(6);
  });

  it.each([
    ['a single emoji', '\u{1f340}'],
    ['a flag', '\u{1f1f3}\u{1f1ff}'],
    ['a joined emoji', '\u{1f469}\u{1f3fd}\u200d\u{1f33e}'],
    ['a keycap', '7\ufe0f\u20e3'],
  ])('shows the whole of %s in the message', (_description, emoji) => {
    expect(checkPrintName(`Lucky ${emoji} us`).error.message).toContain(`print ${emoji}.`);
  });

  it('says where a hidden character is', () => {
    expect(checkPrintName('Jo\u202eSam').error.message).toContain('(U+202E) after “Jo”');
  });

  it('says how many characters to remove from a long name', () => {
    expect(checkPrintName('a'.repeat(23)).error.message).toContain('take out 3');
  });
});
