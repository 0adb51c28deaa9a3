import { formatCents } from './money';
import { formatCount } from './text';
import { formatDate } from './time';

const PRINT_NAME_GAMES = ['main', 'order'];

export function canPrintName(game) {
  return PRINT_NAME_GAMES.includes(game);
}

/** Returns the print name, or something else that tells the favourite from its neighbours. */
export function formatFavouriteTitle({ game, lines, printName, createdAt }) {
  if (printName) return printName;
  const spotCount = lines[0].numbers.length;
  if (game === 'keno' && lines.every(({ numbers }) => numbers.length === spotCount)) {
    return formatCount(spotCount, 'spot');
  }
  return `Saved ${formatDate(createdAt)}`;
}

/** "1 line · $1.00 a draw", or "2 more lines · $6.00 a draw" after `shownLineCount` lines. */
export function formatFavouriteSummary({ lines, costCents }, shownLineCount) {
  const hiddenLineCount = lines.length - shownLineCount;
  const lineSummary =
    hiddenLineCount > 0
      ? formatCount(hiddenLineCount, 'more line')
      : formatCount(lines.length, 'line');
  return `${lineSummary} · ${formatCents(costCents)} a draw`;
}
