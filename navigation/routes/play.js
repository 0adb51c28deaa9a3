export const playRoutes = [
  {
    name: 'ChooseGame',
    path: 'buy',
    getComponent: () => require('../../screens/play/ChooseGameScreen').default,
  },
  {
    name: 'Buy',
    path: 'buy/:game',
    // A link names a game and never carries numbers.
    parse: { lines: () => undefined, withBonus: (value) => value === 'true' },
    stringify: { lines: () => '' },
    getComponent: () => require('../../screens/play/BuyScreen').default,
  },
  { name: 'Confirm', getComponent: () => require('../../screens/play/ConfirmScreen').default },
];
