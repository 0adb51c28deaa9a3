export const storesRoutes = [
  {
    name: 'Stores',
    path: 'stores',
    getComponent: () => require('../../screens/stores/StoresScreen').default,
  },
  {
    name: 'StoreDetail',
    path: 'stores/:storeId',
    getComponent: () => require('../../screens/stores/StoreDetailScreen').default,
  },
];
