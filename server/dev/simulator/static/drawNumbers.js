const MAIN_POOL_SIZE = 40;
const KENO_POOL_SIZE = 80;
const SMALL_PRIZE_MATCH_COUNTS = { main: 4, order: 2, keno: 5 };

/**
 * Returns the numbers for `POST /dev/draws/run` that give the ticket's first line the outcome.
 *
 * @param {'small' | 'top' | 'random'} outcome
 */
export function chooseDrawNumbers({ game, lines }, outcome) {
  if (outcome === 'random') {
    return {};
  }
  const [{ numbers, bonus }] = lines;
  if (game === 'target') {
    const hundredsDigit = outcome === 'top' ? numbers[3] : Math.abs(numbers[3] - 1);
    return { result: numbers.with(3, hundredsDigit) };
  }
  const matches = outcome === 'top' ? numbers : numbers.slice(0, SMALL_PRIZE_MATCH_COUNTS[game]);
  if (game === 'keno') {
    return { result: [...matches, ...listOtherNumbers(numbers, KENO_POOL_SIZE)].slice(0, 20) };
  }
  const balls = [...matches, ...listOtherNumbers(numbers, MAIN_POOL_SIZE)];
  return { result: balls.slice(0, 6), extraBall: balls[6], bonusBall: bonus ?? 1 };
}

function listOtherNumbers(numbers, poolSize) {
  const pool = Array.from({ length: poolSize }, (_, index) => index + 1);
  return pool.filter((number) => !numbers.includes(number));
}
