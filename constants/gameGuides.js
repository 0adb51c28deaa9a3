/** The explanation of each ticket game, in the player's words. */
export const GAME_GUIDES = {
  main: {
    summary: 'Pick 6 numbers from 1 to 40',
    steps: [
      'Pick 6 numbers from 1 to 40 on each line.',
      'We draw 6 numbers and an Extra. Match 3 or more on a line to win.',
      'Add a Bonus Ball from 1 to 10. If it matches on a winning line, you get a second prize on top.',
    ],
  },
  order: {
    summary: 'Pick 4 numbers in drawn order',
    steps: [
      'Pick 4 numbers from 1 to 40, in order.',
      'The result is the first 4 balls of the Big Six draw.',
      'Win when at least one of your numbers is in the right position.',
    ],
  },
  keno: {
    summary: 'Pick 1 to 10 spots from 80 numbers',
    steps: [
      'Pick from 1 to 10 numbers out of 80. Each one is a spot.',
      'We draw 20 numbers.',
      'Your prize depends on how many spots you play and how many of them match.',
    ],
  },
  target: {
    summary: 'Get close to a 6-digit number',
    steps: [
      'Pick any 6-digit number. It can repeat digits and start with 0.',
      'We draw one 6-digit number.',
      'The closer you are, the more you win. The numbers wrap around, so 999999 and 000000 are 1 apart.',
    ],
  },
};
