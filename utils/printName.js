/**
 * The rules for the name that a store prints on a paper ticket. The server applies the same rules
 * in `fantail/favourites/print_names.py`, and both run against one file of cases.
 */

export const MAX_PRINT_NAME_LENGTH = 20;

const PLAIN_REPLACEMENTS = [
  [/[\u2018-\u201b\u2032]/g, "'"],
  [/[\u201c-\u201f\u2033]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/\p{Zs}+/gu, ' '],
];

// A mark is printable only on a letter. Persian and Sinhala spell words with the two joiners, so
// those are printable inside a word, after an Arabic letter or a mark.
const PRINTABLE_PREFIX =
  /^(?:(?=\p{Script=Arabic})\p{L}\u200c(?=\p{L})|\p{L}(?:[\p{Mn}\p{Mc}]+(?:[\u200c\u200d](?=\p{L}))?)?|[\p{Nd}\p{P}\x20-\x7e])*/u;

// Unicode classes some emoji and some invisible characters as letters, marks or punctuation.
const EMOJI_OR_INVISIBLE =
  /(?![\u200c\u200d])[\p{Extended_Pictographic}\p{Default_Ignorable_Code_Point}]/u;

const INVISIBLE = /^[\p{C}\p{Z}\p{M}\p{Default_Ignorable_Code_Point}]/u;
const KEYCAP_EMOJI = /[\d#*]\ufe0f?\u20e3/;

// One symbol as a reader sees it: a flag, or a character with its modifiers and joined parts.
const FIRST_SYMBOL = /^(?:\p{Regional_Indicator}{2}|.(?:\ufe0f|\p{Emoji_Modifier}|\u200d.)*)/u;

/**
 * @typedef {object} PrintNameCheck
 * @property {string | null} printName The name as it will print; null if the text is blank.
 * @property {number} length The number of code points in `printName`.
 * @property {{ code: string, message: string, codePoint?: string } | null} error `message` is in
 *   the player's words.
 */

/**
 * @param {string} text
 * @returns {PrintNameCheck}
 */
export function checkPrintName(text) {
  const printName = normalisePrintName(text);
  const { length } = Array.from(printName);
  const error = findUnprintableError(printName) ?? findLengthError(length);
  return { printName: printName || null, length, error };
}

function normalisePrintName(text) {
  let printName = text.normalize('NFC');
  for (const [pattern, replacement] of PLAIN_REPLACEMENTS) {
    printName = printName.replace(pattern, replacement);
  }
  // String.trim() would also drop tabs and line breaks, which must be reported.
  return printName.replace(/^ | $/g, '');
}

function findUnprintableError(printName) {
  const prefixLength = printName.match(PRINTABLE_PREFIX)[0].length;
  const index = Math.min(prefixLength, printName.match(EMOJI_OR_INVISIBLE)?.index ?? Infinity);
  if (index === printName.length) {
    return null;
  }
  const hexadecimal = printName.codePointAt(index).toString(16).toUpperCase();
  const codePoint = `U+${hexadecimal.padStart(4, '0')}`;
  const message = describeUnprintableCharacter(printName, index, codePoint);
  return { code: 'print_name_unprintable', codePoint, message };
}

function describeUnprintableCharacter(printName, index, codePoint) {
  const remainder = printName.slice(index);
  const keycap = printName.match(KEYCAP_EMOJI);
  if (keycap?.index === index - 1) {
    return `Tickets can’t print ${keycap[0]}. Please take it out.`;
  }
  if (!INVISIBLE.test(remainder)) {
    return `Tickets can’t print ${remainder.match(FIRST_SYMBOL)[0]}. Please take it out.`;
  }
  const position = index === 0 ? 'at the start' : `after “${printName.slice(0, index)}”`;
  return `There’s a hidden character (${codePoint}) ${position} that tickets can’t print. Please take it out.`;
}

function findLengthError(length) {
  if (length <= MAX_PRINT_NAME_LENGTH) {
    return null;
  }
  const excessLength = length - MAX_PRINT_NAME_LENGTH;
  return {
    code: 'print_name_too_long',
    message: `A ticket has room for ${MAX_PRINT_NAME_LENGTH} characters. Please take out ${excessLength}.`,
  };
}
