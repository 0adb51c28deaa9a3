/**
 * The tabs in display order: Home, Tickets, Scan, Favourites, Menu.
 *
 * @type {import('./routes').Route[]}
 */
export const TAB_ROUTES = [
  { name: 'Home', path: '', getComponent: () => require('../screens/home/HomeScreen').default },
  {
    name: 'Tickets',
    path: 'tickets',
    getComponent: () => require('../screens/tickets/TicketsScreen').default,
  },
  { name: 'Scan', path: 'scan', getComponent: () => require('../screens/scan/ScanScreen').default },
  {
    name: 'Favourites',
    path: 'favourites',
    getComponent: () => require('../screens/favourites/FavouritesScreen').default,
  },
  {
    name: 'Menu',
    path: 'menu',
    getComponent: () => require('../screens/accounts/MenuScreen').default,
  },
];
