import { colors, gameColors } from '../styles/theme';

export const LEAD_HOUR_CHOICES = [2, 6, 24];

const WALLET_ROUTE = ['Wallet'];

const getSubscriptionRoute = (subscriptionId) =>
  subscriptionId ? ['SubscriptionDetail', { subscriptionId }] : ['Subscriptions'];

/** `getRoute(ref)` returns the arguments of `navigate`. */
const NOTIFICATION_KINDS = {
  jackpot_reminder: {
    icon: 'alarm',
    color: gameColors.bonus,
    getRoute: () => ['Buy', { game: 'main', withBonus: true }],
  },
  results_ready: {
    icon: 'ticket-confirmation',
    color: colors.link,
    getRoute: (ticketId) =>
      ticketId ? ['TicketDetail', { ticketId }] : ['Tabs', { screen: 'Tickets' }, { pop: true }],
  },
  insufficient_funds: { icon: 'wallet', color: colors.warning, getRoute: getSubscriptionRoute },
  subscription_stopped: {
    icon: 'autorenew-off',
    color: colors.warning,
    getRoute: getSubscriptionRoute,
  },
  identity: { icon: 'shield-account', color: colors.info, getRoute: () => ['VerifyIdentity'] },
  bank_account: { icon: 'bank', color: colors.info, getRoute: () => ['Withdraw'] },
  topup: { icon: 'credit-card', color: colors.money, getRoute: () => WALLET_ROUTE },
  withdrawal: { icon: 'bank-transfer-out', color: colors.money, getRoute: () => WALLET_ROUTE },
  paper_ticket_drawn: { getRoute: (serial) => ['ScanResult', { serial }] },
};

// A newer server can send a kind that this release does not know.
const UNKNOWN_KIND = { icon: 'bell', color: colors.link, getRoute: () => ['Inbox'] };

export function getNotificationKind(kind) {
  return NOTIFICATION_KINDS[kind] ?? UNKNOWN_KIND;
}
