export const favouritesRoutes = [
  {
    name: 'EditFavourite',
    path: 'favourites/edit/:favouriteId?',
    // A link names a game or a saved favourite, and never carries numbers.
    parse: { lines: () => undefined, withBonus: (value) => value === 'true' },
    stringify: { lines: () => '' },
    getComponent: () => require('../../screens/favourites/EditFavouriteScreen').default,
  },
  {
    name: 'ShowInStore',
    path: 'favourites/show/:favouriteId',
    getComponent: () => require('../../screens/favourites/ShowInStoreScreen').default,
  },
];
