export const scanRoutes = [
  {
    name: 'ScanResult',
    path: 'scans/:serial',
    getComponent: () => require('../../screens/scan/ScanResultScreen').default,
  },
  {
    name: 'ScanHistory',
    path: 'scans',
    getComponent: () => require('../../screens/scan/ScanHistoryScreen').default,
  },
  {
    name: 'EnterSerial',
    path: 'scan/enter',
    getComponent: () => require('../../screens/scan/EnterSerialScreen').default,
  },
];
