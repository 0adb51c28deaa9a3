export const instantRoutes = [
  {
    name: 'InstantGames',
    path: 'instant',
    getComponent: () => require('../../screens/instant/InstantGamesScreen').default,
  },
  {
    name: 'InstantPlay',
    path: 'instant/plays/:playId',
    getComponent: () => require('../../screens/instant/InstantPlayScreen').default,
    // The back swipe would take over a scratch that starts at the left edge.
    options: { gestureEnabled: false },
  },
];
