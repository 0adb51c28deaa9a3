export const resultsRoutes = [
  {
    name: 'Results',
    path: 'results',
    getComponent: () => require('../../screens/results/ResultsScreen').default,
  },
  {
    name: 'DrawDetail',
    path: 'results/:drawId',
    getComponent: () => require('../../screens/results/DrawDetailScreen').default,
  },
];
