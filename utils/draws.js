import { formatJackpot } from './money';
import { formatCount } from './text';

/** These games share each draw's number and are published together. */
export const DRAW_NIGHT_GAMES = ['main', 'bonus', 'order'];

export function formatDrawId(game, number) {
  return `${game}-${number}`;
}

export function parseDrawId(drawId) {
  const [game, number] = drawId.split('-');
  return { game, number: Number(number) };
}

/** Keno's 20 numbers are sorted, which makes one easy to find. Other games keep the drawn order. */
export function getDisplayedNumbers(game, result) {
  return game === 'keno' ? [...result].sort((first, second) => first - second) : result;
}

export function countWinners({ dividends }) {
  return dividends.reduce((total, dividend) => total + dividend.winners, 0);
}

export function calculateTotalPrizeCents({ dividends }) {
  return dividends.reduce((total, dividend) => total + dividend.winners * dividend.amountCents, 0);
}

/** Returns one line on a published draw. `isJackpotWon` is false for keno, which has no jackpot. */
export function summariseDraw(draw) {
  if (draw.status !== 'settled') {
    return { text: 'Prizes are being calculated', isJackpotWon: false };
  }
  if (draw.jackpotCents === null) {
    const winnerCount = countWinners(draw);
    const text = winnerCount === 0 ? 'No winning lines' : formatCount(winnerCount, 'winning line');
    return { text, isJackpotWon: false };
  }

  const jackpot = `${formatJackpot(draw.jackpotCents)} jackpot`;
  const { winners } = draw.dividends.find((dividend) => dividend.division === 1);
  if (winners === 0) return { text: `${jackpot} not won`, isJackpotWon: false };
  const text =
    winners === 1 ? `${jackpot} won` : `${jackpot} shared by ${formatCount(winners, 'line')}`;
  return { text, isJackpotWon: true };
}
