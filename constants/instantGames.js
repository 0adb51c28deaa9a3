/** The player's wording for each `mechanic` of GET /instant/games. */
export const MECHANICS = {
  match: {
    icon: 'gesture-tap',
    goal: 'Match 3 amounts to win',
    instruction: 'Tap a shell to open it',
    rules: 'Open all nine shells. Find the same amount three times and you win that amount.',
    fairness:
      'The other amounts are filled in at random, so two alike doesn’t mean you came close.',
  },
  scratch: {
    icon: 'gesture-swipe',
    goal: 'Find a gold coin to win',
    instruction: 'Scratch the sand with your finger',
    rules: 'Scratch the sand off all nine spots. You win the amount on every gold coin you find.',
    fairness: 'Where and how you scratch doesn’t change the result.',
  },
  wheel: {
    icon: 'rotate-right',
    goal: 'Land on a prize to win',
    instruction: 'Tap the wheel to spin it',
    rules:
      'Spin the wheel and win the amount it stops on. Land on the star and you spin the star wheel, where every segment is a prize.',
    fairness: 'Every segment of a wheel is equally likely, so the wheel shows your real chances.',
  },
};

export const SYMBOL_NAMES = {
  jandal: 'Jandal',
  starfish: 'Starfish',
  scallop: 'Scallop',
  kina: 'Kina',
  crab: 'Crab',
};

export const GRID_COLUMN_COUNT = 3;
