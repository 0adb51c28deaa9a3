export const subscriptionsRoutes = [
  {
    name: 'Subscriptions',
    path: 'subscriptions',
    getComponent: () => require('../../screens/subscriptions/SubscriptionsScreen').default,
  },
  {
    name: 'NewSubscription',
    path: 'subscribe/:game?',
    // A link names a game and never carries numbers.
    parse: { lines: () => undefined, withBonus: (value) => value === 'true' },
    stringify: { lines: () => '' },
    getComponent: () => require('../../screens/subscriptions/NewSubscriptionScreen').default,
  },
  {
    name: 'SubscriptionDetail',
    path: 'subscriptions/:subscriptionId',
    getComponent: () => require('../../screens/subscriptions/SubscriptionDetailScreen').default,
  },
];
