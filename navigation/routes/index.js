import { accountsRoutes } from './accounts';
import { favouritesRoutes } from './favourites';
import { instantRoutes } from './instant';
import { locationRoutes } from './location';
import { notificationsRoutes } from './notifications';
import { playRoutes } from './play';
import { resultsRoutes } from './results';
import { scanRoutes } from './scan';
import { storesRoutes } from './stores';
import { subscriptionsRoutes } from './subscriptions';
import { ticketsRoutes } from './tickets';
import { walletRoutes } from './wallet';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {() => import('react').ComponentType} getComponent Requires the screen on first visit.
 * @property {string} [path] The deep link, such as `tickets/:ticketId`.
 * @property {Record<string, (value: string) => unknown>} [parse] Converts a link's parameters.
 * @property {Record<string, (value: unknown) => string>} [stringify] The inverse of `parse`.
 * @property {object} [options] React Navigation screen options.
 */

/** @type {Route[]} */
export const STACK_ROUTES = [
  ...accountsRoutes,
  ...favouritesRoutes,
  ...instantRoutes,
  ...locationRoutes,
  ...notificationsRoutes,
  ...playRoutes,
  ...resultsRoutes,
  ...scanRoutes,
  ...storesRoutes,
  ...subscriptionsRoutes,
  ...ticketsRoutes,
  ...walletRoutes,
];
