// A draft is a line that is being edited: { numbers, bonus }, with `bonus` null until it is picked.
// It keeps its `bonus` while the add-on is off, so that switching the add-on back on restores it.

import { getLineLetter } from './games';
import { formatCount } from './text';

export function createDraft({ numbers = [], bonus = null } = {}) {
  return { numbers, bonus };
}

export function isDraftBlank(draft) {
  return draft.numbers.length === 0;
}

/** Returns the API's line shape. */
export function convertDraftToLine({ numbers, bonus }, withBonus) {
  return withBonus && bonus !== null ? { numbers, bonus } : { numbers };
}

/** Returns what `draft` lacks, such as "2 more numbers", or null when it is complete. */
export function describeMissingPicks(draft, rules, withBonus) {
  const missingCount = rules.minPickCount - draft.numbers.length;
  const noun = rules.allowsRepeats ? 'digit' : 'number';
  const missingPicks = [
    missingCount > 0 && formatCount(missingCount, isDraftBlank(draft) ? noun : `more ${noun}`),
    withBonus && draft.bonus === null && 'a Bonus Ball',
  ].filter(Boolean);
  return missingPicks.length > 0 ? missingPicks.join(' and ') : null;
}

export function isDraftComplete(draft, rules, withBonus) {
  return describeMissingPicks(draft, rules, withBonus) === null;
}

export function isDraftUnfinished(draft, rules, withBonus) {
  return !isDraftBlank(draft) && !isDraftComplete(draft, rules, withBonus);
}

export function findUnfinishedIndex(drafts, rules, withBonus) {
  return drafts.findIndex((draft) => isDraftUnfinished(draft, rules, withBonus));
}

/** Returns the message for the first problem in `drafts`, or null when they can be submitted. */
export function validateDrafts(drafts, rules, withBonus) {
  if (drafts.every(isDraftBlank)) return 'Pick your numbers, or use Quick pick.';
  const index = findUnfinishedIndex(drafts, rules, withBonus);
  if (index === -1) return null;
  return `Line ${getLineLetter(index)} needs ${describeMissingPicks(drafts[index], rules, withBonus)}.`;
}

/** Adds `number`, or removes it when it is already picked and `rules` allow no repeats. */
export function pickNumber(numbers, number, rules) {
  if (!rules.allowsRepeats && numbers.includes(number)) {
    return numbers.filter((picked) => picked !== number);
  }
  if (numbers.length >= rules.pickCount) return numbers;
  const nextNumbers = [...numbers, number];
  return rules.isOrdered ? nextNumbers : nextNumbers.sort((first, second) => first - second);
}
