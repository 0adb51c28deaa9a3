export const notificationsRoutes = [
  {
    name: 'Inbox',
    path: 'inbox',
    getComponent: () => require('../../screens/notifications/InboxScreen').default,
  },
];
