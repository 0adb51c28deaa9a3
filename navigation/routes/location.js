export const locationRoutes = [
  {
    name: 'LocationGate',
    path: 'location',
    getComponent: () => require('../../screens/location/LocationGateScreen').default,
  },
];
