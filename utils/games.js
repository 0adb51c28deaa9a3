import { GAMES } from '../constants/games';

/** Returns "Big Six", or "Big Six + Bonus Ball" when `withBonus` is true. */
export function formatGameName(game, withBonus = false) {
  return withBonus ? `${GAMES[game].name} + ${GAMES.bonus.name}` : GAMES[game].name;
}

/** Returns the letter that identifies the line at the zero-based `lineIndex`. */
export function getLineLetter(lineIndex) {
  return String.fromCharCode('A'.charCodeAt(0) + lineIndex);
}
