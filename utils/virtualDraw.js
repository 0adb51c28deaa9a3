import { formatCount } from './text';

/** Returns the official balls of a Big Six `draw` in drawn order. `game` is the Ball prop. */
export function listDrawnBalls(draw) {
  return [
    ...draw.result.map((number) => ({ game: 'main', number })),
    { game: 'extra', number: draw.extraBall },
    { game: 'bonus', number: draw.bonusBall },
  ];
}

/** Restricts `match`, the LineRow prop of the full result, to the `shownBalls` drawn so far. */
export function restrictMatch(line, match, shownBalls) {
  const isShown = (game) => shownBalls.some((ball) => ball.game === game);
  const shownNumbers = shownBalls.filter((ball) => ball.game === 'main').map((ball) => ball.number);
  return {
    indexes: match.indexes.filter((index) => shownNumbers.includes(line.numbers[index])),
    extraIndex: isShown('extra') ? match.extraIndex : undefined,
    bonus: isShown('bonus') && match.bonus,
  };
}

export function countMatches({ indexes, extraIndex, bonus }) {
  return indexes.length + Number(extraIndex !== undefined) + Number(bonus);
}

/** Returns the caption for `ball`, which matches `matchedLineCount` of the ticket's lines. */
export function describeBall(ticket, ball, matchedLineCount) {
  if (ball.game === 'bonus' && !ticket.withBonus) return 'Bonus Ball isn’t on this ticket';

  const hasOneLine = ticket.lines.length === 1;
  const name = { extra: 'Extra', bonus: 'Bonus Ball' }[ball.game];
  if (matchedLineCount === 0) {
    const lines = hasOneLine ? 'your line' : 'your lines';
    return name ? `${name}: not on ${lines}` : `Not on ${lines}`;
  }
  if (hasOneLine) return name ? `${name}: on your line` : 'That’s on your line';
  return name
    ? `${name}: on ${formatCount(matchedLineCount, 'line')}`
    : `That’s on ${matchedLineCount} of your lines`;
}
