export const ticketsRoutes = [
  {
    name: 'TicketDetail',
    path: 'tickets/:ticketId',
    getComponent: () => require('../../screens/tickets/TicketDetailScreen').default,
  },
  {
    name: 'VirtualDraw',
    path: 'tickets/:ticketId/draws/:drawId',
    getComponent: () => require('../../screens/tickets/VirtualDrawScreen').default,
  },
];
