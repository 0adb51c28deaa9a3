export const favouritesRoutes = [
  {
    name: 'EditFavourite',
    path: 'favourites/edit/:favouriteId?',
    parse: { lines: JSON.parse, withBonus: JSON.parse },
    stringify: { lines: JSON.stringify },
    getComponent: () => require('../../screens/favourites/EditFavouriteScreen').default,
  },
  {
    name: 'ShowInStore',
    path: 'favourites/show/:favouriteId',
    getComponent: () => require('../../screens/favourites/ShowInStoreScreen').default,
  },
];
