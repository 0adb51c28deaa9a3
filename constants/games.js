import { gameColors } from '../styles/theme';

/** Presentation of each game. Rules, prices and prizes come from GET /games. */
export const GAMES = {
  main: { name: 'Big Six', color: gameColors.main, icon: 'numeric-6-circle' },
  bonus: { name: 'Bonus Ball', color: gameColors.bonus, icon: 'star-circle' },
  order: { name: 'Exact Four', color: gameColors.order, icon: 'format-list-numbered' },
  keno: { name: 'Keno', color: gameColors.keno, icon: 'dots-grid' },
  target: { name: 'Target', color: gameColors.target, icon: 'bullseye-arrow' },
};

export const GAME_CODES = Object.keys(GAMES);

/** Bonus Ball is an add-on to a `main` ticket and has no ticket of its own. */
export const TICKET_GAME_CODES = GAME_CODES.filter((code) => code !== 'bonus');
