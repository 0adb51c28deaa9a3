export const ticketsRoutes = [
  {
    name: 'TicketDetail',
    path: 'tickets/:ticketId',
    getComponent: () => require('../../screens/tickets/TicketDetailScreen').default,
  },
];
